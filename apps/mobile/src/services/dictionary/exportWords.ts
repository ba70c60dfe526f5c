import type { SavedWord } from '@glosa/domain';
import type { Localization } from '../../locales/localization';
import type { UserSession } from '../session/userSession';
import { getUserDirectory } from '../storageKeys';
import { formatAnkiNotes } from './formatAnkiNotes';
import { formatCsv } from './formatCsv';

const FILES_BY_FORMAT = {
  csv: { fileName: 'glosa-words.csv', mimeType: 'text/csv' },
  anki: { fileName: 'glosa-anki.txt', mimeType: 'text/plain' },
};
export type ExportFormat = keyof typeof FILES_BY_FORMAT;

/**
 * Writes `words` to a file and opens the share sheet. On Android the receiving app can read the file after the
 * sheet has closed, so it stays in the user's directory until the next export or the account's deletion.
 */
export async function exportWords(
  { user, tables, dependencies }: UserSession,
  words: SavedWord[],
  format: ExportFormat,
  localization: Localization,
): Promise<void> {
  const content = await (format === 'csv'
    ? formatCsv(words, (bookId) => tables.book.getRecord(bookId)?.title ?? '', localization)
    : formatAnkiNotes(words));
  const file = FILES_BY_FORMAT[format];
  const path = `${getUserDirectory(user.id)}/exports/${file.fileName}`;
  await dependencies.fileStorage.writeFile(path, content);
  await dependencies.shareFile({ ...file, uri: dependencies.fileStorage.getUri(path) });
}
