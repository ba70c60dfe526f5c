import { formatLocalDate, getWordTranslation, type SavedWord } from '@glosa/domain';
import Papa from 'papaparse';
import type { Localization } from '../../locales/localization';
import type { MessageKey } from '../../locales/messages';
import { mapInChunks } from './mapInChunks';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROW_SEPARATOR = '\r\n';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export async function formatCsv(
  words: SavedWord[],
  getBookTitle: (bookId: string) => string,
  { language, getText }: Localization,
): Promise<string> {
  const columns: [MessageKey, (word: SavedWord) => string | number][] = [
    ['dictionary.export.columns.word', (word) => word.text],
    ['dictionary.detail.translation', getWordTranslation],
    ['dictionary.export.columns.source', (word) => word.sourceLang],
    ['dictionary.export.columns.target', (word) => word.targetLang],
    ['dictionary.detail.context', (word) => word.context],
    ['dictionary.detail.note', (word) => word.note],
    ['dictionary.filters.book', (word) => (word.bookId === null ? '' : getBookTitle(word.bookId))],
    ['dictionary.export.columns.savedAt', (word) => formatLocalDate(word.createdAt)],
    ['dictionary.export.columns.reviewCount', (word) => word.reviewCount],
  ];
  const config: Papa.UnparseConfig = {
    // Excel splits on the region's list separator, which is a semicolon where the decimal mark is a comma.
    delimiter: language === 'en' ? ',' : ';',
    newline: ROW_SEPARATOR,
    quotes: (value) => typeof value === 'string',
    escapeFormulae: FORMULA_PATTERN,
  };

  const header = Papa.unparse([columns.map(([labelKey]) => getText(labelKey))], config);
  const rowChunks = await mapInChunks(words, (chunk) =>
    Papa.unparse(
      chunk.map((word) => columns.map(([, getValue]) => getValue(word))),
      config,
    ),
  );
  return BYTE_ORDER_MARK + [header, ...rowChunks].join(ROW_SEPARATOR);
}
