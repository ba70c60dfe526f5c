import { join } from 'node:path';
import { normalizeLookupKey } from '@glosa/text';
import { appendValue } from '../collections';
import { applySuffixes, listForms } from '../hunspell/affixes';
import { readHunspellDictionary, type HunspellStem } from '../hunspell/dictionary';
import type { FormSource } from '../sources';
import type { FormRow } from '../tables';
import { readApertiumForms } from './apertiumForms';
import { readGermanForms } from './germanForms';
import { readWordNetForms } from './wordNetForms';

const FORM_READERS = {
  apertium: readApertiumForms,
  germanPosDict: readGermanForms,
  wordNet: readWordNetForms,
};

/** Returns the source's inflected forms that Hunspell's suffix rules do not generate from the lemma. */
export function extractForms({ format, inputPath, language }: FormSource, inputDirectory: string): FormRow[] {
  const dictionary = readHunspellDictionary(language);
  const stemsByWord = new Map<string, HunspellStem[]>();
  for (const stem of dictionary.generateStems()) appendValue(stemsByWord, stem.word, stem);

  return FORM_READERS[format](join(inputDirectory, inputPath)).flatMap(({ lemma, partOfSpeech, forms }) => {
    const regularForms = new Set(
      stemsByWord.get(lemma)?.flatMap((stem) => listForms(applySuffixes(dictionary, stem))),
    ).add(lemma);
    const missingForms = [...new Set(forms)].filter(
      (form) => !regularForms.has(form) && /^[\p{L}'’-]+$/u.test(form),
    );
    if (missingForms.length === 0) return [];
    return {
      lemma: normalizeLookupKey(lemma),
      partOfSpeech,
      forms: missingForms.map(normalizeLookupKey).sort(),
    };
  });
}
