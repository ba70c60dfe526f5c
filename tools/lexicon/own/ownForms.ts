import { join } from 'node:path';
import type { Language, PartOfSpeech } from '@glosa/domain';
import { normalizeLookupKey } from '@glosa/text';
import type { FormRow } from '../tables';
import { listTables, readRows, type OwnRow } from './ownTables';

// Format: data/lexicon/glosa/README.md

/** A forms file is named `<language>-<kind>.tsv`. */
const FORM_KINDS = ['irregular', 'homographs', 'archaic', 'aspects'] as const;
/** Starts a lemma that occurs only after one of the row's prefixes. */
const BOUND_LEMMA_MARK = '-';

export interface OwnFormRow extends FormRow {
  location: string;
  kind: (typeof FORM_KINDS)[number];
  partOfSpeech: PartOfSpeech;
}

function applyRowPrefixes({ cells }: OwnRow): Pick<FormRow, 'lemma' | 'forms'>[] {
  const lemma = cells.get('lemma') ?? '';
  const forms = normalizeLookupKey(cells.get('forms') ?? '').split(' ');
  const prefixes = cells.get('prefixes')?.match(/\S+/g) ?? [];
  return (lemma.startsWith(BOUND_LEMMA_MARK) ? prefixes : ['', ...prefixes]).map((prefix) => ({
    lemma: prefix + normalizeLookupKey(lemma),
    forms: forms.map((form) => prefix + form),
  }));
}

export function readOwnForms(ownDirectory: string, language: Language): OwnFormRow[] {
  const directory = join(ownDirectory, 'forms');
  return listTables(directory)
    .filter((fileName) => fileName.startsWith(language))
    .flatMap((fileName) => {
      const kind = FORM_KINDS.find((formKind) => fileName === `${language}-${formKind}.tsv`);
      if (!kind)
        throw new Error(
          `${fileName}: the name must be ${language}-<kind>.tsv, where kind is one of ${FORM_KINDS.join(', ')}`,
        );
      return readRows(join(directory, fileName)).flatMap((row) =>
        applyRowPrefixes(row).map((paradigm) => ({
          ...paradigm,
          location: row.location,
          kind,
          partOfSpeech: row.partOfSpeech,
        })),
      );
    });
}
