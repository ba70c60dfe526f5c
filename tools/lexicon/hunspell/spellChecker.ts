import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '@glosa/domain';
import { loadModule } from 'hunspell-asm';
import { getHunspellDirectory } from './dictionary';

export type SpellChecker = (word: string) => boolean;

/** Runs Hunspell as WebAssembly. English accepts American and British spelling. */
export async function createSpellChecker(language: Language): Promise<SpellChecker> {
  const factory = await loadModule();
  const dictionaries = (language === 'en' ? (['en', 'en-gb'] as const) : [language]).map((locale) => {
    const mountFile = (name: string): string =>
      factory.mountBuffer(readFileSync(join(getHunspellDirectory(locale), name)), `${locale}-${name}`);
    return factory.create(mountFile('index.aff'), mountFile('index.dic'));
  });
  return (word) => dictionaries.some((dictionary) => dictionary.spell(word));
}
