import { expect, it } from 'vitest';
import { createBookRecord } from '../../../../test/bookImport';
import { createLocalization } from '../../../locales/localization';
import type { BookErrorCode } from '../../../services/books/BookFileError';
import type { ImportOutcome } from '../../../services/books/importPickedFile';
import { getImportFeedback, type ImportFeedback } from './getImportFeedback';

const { getText } = createLocalization('en');
const BOOK = createBookRecord('Emma');
const ADDED: ImportOutcome = { status: 'added', fileName: 'Emma.txt', book: BOOK };
const DUPLICATE: ImportOutcome = { status: 'duplicate', fileName: 'Emma.txt', book: BOOK };
const INCOMPLETE: ImportOutcome = {
  status: 'incomplete',
  fileName: 'Emma.epub',
  book: BOOK,
  missingPartCount: 2,
};

it.each<[BookErrorCode, string]>([
  ['unsupported_format', 'Format not supported'],
  ['pdf_not_supported', 'PDF support is coming soon'],
  ['no_book_in_archive', 'No readable book in archive'],
  ['corrupt_book', 'Could not open this book'],
  ['file_too_large', 'This file is larger than 100 MB'],
  ['drm_protected', 'This book is copy-protected (DRM), so Glosa cannot open it'],
  ['write_failed', 'Could not save. Check the free space on this device.'],
])('shows the message of %s', (errorCode, message) => {
  const outcomes: ImportOutcome[] = [{ status: 'failed', fileName: 'book', errorCode }];
  expect(getImportFeedback({ outcomes, isCanceled: false }, getText)).toEqual({
    toast: { message, isError: true },
  });
});

it.each<[string, ImportOutcome[], boolean, ImportFeedback]>([
  ['counts a batch of added books', [ADDED, ADDED], false, { toast: { message: '2 books added' } }],
  ['summarizes a mixed batch', [ADDED, DUPLICATE], false, { showsSummary: true }],
  [
    'names what an incomplete book lacks',
    [INCOMPLETE],
    false,
    { toast: { message: 'Added, but incomplete: 2 parts are missing from the file', isError: true } },
  ],
  ['summarizes a batch with an incomplete book', [ADDED, INCOMPLETE], false, { showsSummary: true }],
  ['confirms a cancellation before the first book', [], true, { toast: { message: 'Import canceled' } }],
  ['does not open a duplicate after a cancellation', [DUPLICATE], true, { showsSummary: true }],
])('%s', (_description, outcomes, isCanceled, expectedFeedback) => {
  expect(getImportFeedback({ outcomes, isCanceled }, getText)).toEqual(expectedFeedback);
});

it('explains that a file other than the requested one became a separate book', () => {
  expect(getImportFeedback({ outcomes: [ADDED], isCanceled: false }, getText, 'another-book-id')).toEqual({
    toast: { message: 'That is a different file, so it was added as a separate book' },
  });
});
