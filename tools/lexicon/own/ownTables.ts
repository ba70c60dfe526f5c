import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { PartOfSpeech } from '@glosa/domain';

// Format: data/lexicon/glosa/README.md

// prettier-ignore
const PARTS_OF_SPEECH: Partial<Record<string, PartOfSpeech>> = {
  n: 'noun', v: 'verb', adj: 'adjective', adv: 'adverb', pron: 'pronoun', det: 'determiner', art: 'article',
  num: 'numeral', prep: 'preposition', conj: 'conjunction', part: 'particle', intj: 'interjection',
  phrv: 'phrasalVerb', 'phrv-sep': 'phrasalVerb', idiom: 'idiom',
};

export interface OwnRow {
  /** `<file name>:<line number>` */
  location: string;
  cells: Map<string, string>;
  partOfSpeech: PartOfSpeech;
}

export function listTables(directory: string): string[] {
  return existsSync(directory)
    ? readdirSync(directory)
        .filter((name) => name.endsWith('.tsv'))
        .sort()
    : [];
}

export function readRows(path: string): OwnRow[] {
  const [header = '', ...lines] = readFileSync(path, 'utf8').normalize('NFC').split(/\r?\n/);
  const columns = header.trim().split('\t');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    const location = `${basename(path)}:${index + 2}`;
    const values = line.split('\t');
    if (values.length !== columns.length)
      throw new Error(`${location}: expected ${columns.length} cells, received ${values.length}`);
    const cells = new Map(columns.map((column, columnIndex) => [column, values[columnIndex]?.trim() ?? '']));
    const partOfSpeech = PARTS_OF_SPEECH[cells.get('pos') ?? ''];
    if (!partOfSpeech) throw new Error(`${location}: unknown pos "${cells.get('pos')}"`);
    return { location, cells, partOfSpeech };
  });
}
