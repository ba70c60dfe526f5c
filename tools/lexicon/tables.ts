import { transcode } from 'node:buffer';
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

function readText(name: string): string {
  // `transcode` decodes UTF-8 twice as fast as `toString`.
  return transcode(gunzipSync(readFileSync(getTablePath(name))), 'utf8', 'utf16le').toString('utf16le');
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
  const text = readText(`pairs/${sourceId}`);
  let offset = text.indexOf('\n') + 1;
  const readCell = (terminator = '\t'): string => {
    const start = offset;
    const end = text.indexOf(terminator, start);
    if (end === -1) throw new Error(`Table ${sourceId} has an incomplete row at offset ${start}`);
    offset = end + 1;
    return text.slice(start, end);
  };

  while (offset < text.length) {
    // The properties are in the order of `PAIR_COLUMNS`.
    yield {
      headword: readCell(),
      partOfSpeech: parseOption(partOfSpeechSchema.options, readCell()),
      gender: parseOption(genderSchema.options, readCell()),
      pronunciation: readCell() || null,
      translation: readCell(),
      translationGender: parseOption(genderSchema.options, readCell()),
      rank: Number(readCell('\n')),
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
