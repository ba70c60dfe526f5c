import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isLanguage, type Language, type PartOfSpeech } from '@glosa/domain';
import { cleanLookupText, normalizeLookupKey } from '@glosa/text';
import type { FormRow } from '../tables';

// Format: data/lexicon/glosa/README.md

export interface OwnSense {
  language: Language;
  headword: string;
  /** The dictionary form of an inflected headword. */
  lemma: string | null;
  partOfSpeech: PartOfSpeech;
  isPinned: boolean;
  isSeparable: boolean;
  /** False for an inflected or archaic headword, which must not be offered as a translation. */
  isInvertible: boolean;
  cells: { language: Language; translations: string[] }[];
}

const PINNED_FILE_NAME = /-(?:function|archaic)\b/;

// prettier-ignore
const PARTS_OF_SPEECH: Partial<Record<string, PartOfSpeech>> = {
  n: 'noun', v: 'verb', adj: 'adjective', adv: 'adverb', pron: 'pronoun', det: 'determiner', art: 'article',
  num: 'numeral', prep: 'preposition', conj: 'conjunction', part: 'particle', intj: 'interjection',
  phrv: 'phrasalVerb', 'phrv-sep': 'phrasalVerb', idiom: 'idiom',
};

interface Row {
  cells: Map<string, string>;
  partOfSpeech: PartOfSpeech;
}

function listTables(directory: string): string[] {
  return existsSync(directory)
    ? readdirSync(directory)
        .filter((name) => name.endsWith('.tsv'))
        .sort()
    : [];
}

function readRows(path: string): Row[] {
  const [header = '', ...lines] = readFileSync(path, 'utf8').normalize('NFC').split(/\r?\n/);
  const columns = header.trim().split('\t');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    const location = `${path}:${index + 2}`;
    const values = line.split('\t');
    if (values.length !== columns.length)
      throw new Error(`${location}: expected ${columns.length} cells, received ${values.length}`);
    const cells = new Map(columns.map((column, columnIndex) => [column, values[columnIndex]?.trim() ?? '']));
    const partOfSpeech = PARTS_OF_SPEECH[cells.get('pos') ?? ''];
    if (!partOfSpeech) throw new Error(`${location}: unknown pos "${cells.get('pos')}"`);
    return { cells, partOfSpeech };
  });
}

/** Returns the senses in rank order: pinned files first, then by file name and line. */
export function readOwnSenses(ownDirectory: string): OwnSense[] {
  const directory = join(ownDirectory, 'entries');
  const senses = listTables(directory).flatMap((fileName) =>
    readRows(join(directory, fileName)).map(({ cells, partOfSpeech }): OwnSense => {
      const [[language, headword] = ['', ''], ...otherCells] = cells;
      if (!isLanguage(language))
        throw new Error(`${fileName}: the first column must be a language, received "${language}"`);
      return {
        language,
        headword: cleanLookupText(headword),
        lemma: cells.get('lemma') || null,
        partOfSpeech,
        isPinned: PINNED_FILE_NAME.test(fileName),
        isSeparable: cells.get('pos') === 'phrv-sep',
        isInvertible: !cells.get('lemma') && !fileName.includes('-archaic'),
        cells: otherCells.flatMap(([column, text]) =>
          isLanguage(column) && text ? { language: column, translations: text.split('|') } : [],
        ),
      };
    }),
  );
  return senses.sort((left, right) => Number(right.isPinned) - Number(left.isPinned));
}

export function readOwnForms(ownDirectory: string, language: Language): FormRow[] {
  const directory = join(ownDirectory, 'forms');
  return listTables(directory)
    .filter((fileName) => fileName.startsWith(language))
    .flatMap((fileName) => readRows(join(directory, fileName)))
    .map(({ cells, partOfSpeech }) => ({
      lemma: normalizeLookupKey(cells.get('lemma') ?? ''),
      partOfSpeech,
      forms: normalizeLookupKey(cells.get('forms') ?? '').split(' '),
    }));
}
