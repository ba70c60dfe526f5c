import { join } from 'node:path';
import { isLanguage, type Language, type PartOfSpeech } from '@glosa/domain';
import { cleanLookupText } from '@glosa/text';
import { listTables, readRows } from './ownTables';

// Format: data/lexicon/glosa/README.md

export interface OwnSense {
  location: string;
  language: Language;
  headword: string;
  /** The dictionary form of an inflected headword. */
  lemma: string | null;
  partOfSpeech: PartOfSpeech;
  isPinned: boolean;
  isSeparable: boolean;
  /** False when the row must not offer its headword as a translation: it is inflected, archaic or source-only. */
  isInvertible: boolean;
  /** True for a dialect or offensive headword, which no source may offer as a translation. */
  isSourceOnly: boolean;
  /** True outside a language's core vocabulary: `slay` and `cease`, but not `kill` and `stop`. */
  isRare: boolean;
  cells: { language: Language; translations: string[] }[];
}

const PINNED_FILE_NAME = /-(?:function|archaic)\b/;
const SOURCE_ONLY_FILE_NAME = /-(?:dialect|offensive)\b/;
const RARE_WORD_FILE_NAME = /-(?:fiction|modern|english)\b/;

/** Returns the senses in rank order: pinned files first, then by file name and line. */
export function readOwnSenses(ownDirectory: string): OwnSense[] {
  const directory = join(ownDirectory, 'entries');
  const senses = listTables(directory).flatMap((fileName) =>
    readRows(join(directory, fileName)).map(({ location, cells, partOfSpeech }): OwnSense => {
      const [[language, headword] = ['', ''], ...otherCells] = cells;
      if (!isLanguage(language))
        throw new Error(`${fileName}: the first column must be a language, received "${language}"`);
      const isSourceOnly = SOURCE_ONLY_FILE_NAME.test(fileName);
      return {
        location,
        language,
        headword: cleanLookupText(headword),
        lemma: cells.get('lemma') || null,
        partOfSpeech,
        isPinned: PINNED_FILE_NAME.test(fileName),
        isSeparable: cells.get('pos') === 'phrv-sep',
        isInvertible: !cells.get('lemma') && !fileName.includes('-archaic') && !isSourceOnly,
        isSourceOnly,
        isRare: RARE_WORD_FILE_NAME.test(fileName),
        cells: otherCells.flatMap(([column, text]) =>
          isLanguage(column) && text ? { language: column, translations: text.split('|') } : [],
        ),
      };
    }),
  );
  return senses.sort((left, right) => Number(right.isPinned) - Number(left.isPinned));
}
