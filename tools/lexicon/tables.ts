import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { constants, gunzipSync, gzipSync } from 'node:zlib';
import {
  genderSchema,
  partOfSpeechSchema,
  type Gender,
  type Language,
  type PartOfSpeech,
} from '@glosa/domain';
import { DATA_DIRECTORY } from './paths';

export interface PairRow {
  headword: string;
  partOfSpeech: PartOfSpeech | null;
  gender: Gender | null;
  pronunciation: string | null;
  translation: string;
  translationGender: Gender | null;
  /** 0 is best. Translations that the source does not order share a rank. */
  rank: number;
}

export interface FormRow {
  lemma: string;
  partOfSpeech: PartOfSpeech | null;
  forms: string[];
}

const PAIR_COLUMNS = [
  'headword',
  'partOfSpeech',
  'gender',
  'pronunciation',
  'translation',
  'translationGender',
  'rank',
] as const;

function getTablePath(name: string): string {
  return join(DATA_DIRECTORY, `${name}.tsv.gz`);
}

function writeTable(name: string, header: readonly string[], rows: (string | number | null)[][]): void {
  const text = [header, ...rows].map((cells) => `${cells.join('\t')}\n`).join('');
  mkdirSync(dirname(getTablePath(name)), { recursive: true });
  writeFileSync(getTablePath(name), gzipSync(text, { level: constants.Z_BEST_COMPRESSION }));
}

function readLines(name: string): string[] {
  return gunzipSync(readFileSync(getTablePath(name)))
    .toString()
    .split('\n')
    .slice(1, -1);
}

export function writePairTable(sourceId: string, rows: PairRow[]): void {
  writeTable(
    `pairs/${sourceId}`,
    PAIR_COLUMNS,
    rows.map((row) => PAIR_COLUMNS.map((column) => row[column])),
  );
}

export function readPairTable(sourceId: string): PairRow[] {
  return readLines(`pairs/${sourceId}`).map((line) => {
    const [headword = '', partOfSpeech, gender, pronunciation, translation = '', translationGender, rank] =
      line.split('\t');
    return {
      headword,
      partOfSpeech: partOfSpeech ? partOfSpeechSchema.parse(partOfSpeech) : null,
      gender: gender ? genderSchema.parse(gender) : null,
      pronunciation: pronunciation || null,
      translation,
      translationGender: translationGender ? genderSchema.parse(translationGender) : null,
      rank: Number(rank),
    };
  });
}

export function writeFormTable(sourceId: string, rows: FormRow[]): void {
  const cells = rows.map(({ lemma, partOfSpeech, forms }) => [lemma, partOfSpeech, forms.join(' ')]);
  writeTable(`forms/${sourceId}`, ['lemma', 'partOfSpeech', 'forms'], cells);
}

export function readFormTable(sourceId: string): FormRow[] {
  return readLines(`forms/${sourceId}`).map((line) => {
    const [lemma = '', partOfSpeech, forms = ''] = line.split('\t');
    return {
      lemma,
      partOfSpeech: partOfSpeech ? partOfSpeechSchema.parse(partOfSpeech) : null,
      forms: forms.split(' '),
    };
  });
}

/** `forms` is ordered from the most frequent down. */
export function writeFrequencyTable(language: Language, forms: string[]): void {
  writeTable(
    `frequencies/${language}`,
    ['form'],
    forms.map((form) => [form]),
  );
}

export function readFrequencyTable(language: Language): string[] {
  return readLines(`frequencies/${language}`);
}
