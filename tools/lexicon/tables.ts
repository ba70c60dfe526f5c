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
const PAIR_ROW_PATTERN = new RegExp(`\\n${PAIR_COLUMNS.map(() => '([^\\t\\n]*)').join('\\t')}`, 'g');

function getTablePath(name: string): string {
  return join(DATA_DIRECTORY, `${name}.tsv.gz`);
}

function writeTable(name: string, header: readonly string[], rows: (string | number | null)[][]): void {
  const text = [header, ...rows].map((cells) => `${cells.join('\t')}\n`).join('');
  mkdirSync(dirname(getTablePath(name)), { recursive: true });
  writeFileSync(getTablePath(name), gzipSync(text, { level: constants.Z_BEST_COMPRESSION }));
}

function readText(name: string): string {
  return gunzipSync(readFileSync(getTablePath(name))).toString();
}

function readLines(name: string): string[] {
  return readText(name).split('\n').slice(1, -1);
}

/** Returns the element of `options`, not a copy of it, so that millions of rows share one string. */
function parseOption<Option extends string>(options: Option[], cell: string | undefined): Option | null {
  if (!cell) return null;
  for (const option of options) if (option === cell) return option;
  throw new Error(`cell must be one of ${options.join(', ')}, received "${cell}"`);
}

export function writePairTable(sourceId: string, rows: PairRow[]): void {
  writeTable(
    `pairs/${sourceId}`,
    PAIR_COLUMNS,
    rows.map((row) => PAIR_COLUMNS.map((column) => row[column])),
  );
}

/** Yields the rows one by one, so that the garbage collector need not copy a whole table. */
export function* readPairTable(sourceId: string): Generator<PairRow> {
  for (const cells of readText(`pairs/${sourceId}`).matchAll(PAIR_ROW_PATTERN)) {
    yield {
      headword: cells[1] ?? '',
      partOfSpeech: parseOption(partOfSpeechSchema.options, cells[2]),
      gender: parseOption(genderSchema.options, cells[3]),
      pronunciation: cells[4] || null,
      translation: cells[5] ?? '',
      translationGender: parseOption(genderSchema.options, cells[6]),
      rank: Number(cells[7]),
    };
  }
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
      partOfSpeech: parseOption(partOfSpeechSchema.options, partOfSpeech),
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
