import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FormRow } from '../tables';

export function readWordNetForms(sourceDirectory: string): FormRow[] {
  return (['verb', 'noun', 'adjective'] as const).flatMap((partOfSpeech) => {
    const script = readFileSync(join(sourceDirectory, `wn-${partOfSpeech}-exceptions.js`), 'utf8');
    // Each lemma is a constant of its own name, with the suffix 1 when that is a reserved word.
    return Array.from(
      script.matchAll(/^exceptions\.([a-z]+) = ([a-z]+)1?;/gm),
      ([, form = '', lemma = '']) => ({
        lemma,
        partOfSpeech,
        forms: [form],
      }),
    );
  });
}
