import { expect, it } from 'vitest';
import {
  createParagraph,
  layOutPages,
  type BlockContent,
} from '../../../../../packages/page-layout/test/sections';
import { createBookRecord } from '../../../test/bookImport';
import { createTestSession } from '../../../test/testDependencies';
import { addBookmark } from './bookmarks';

const HEADING: BlockContent = { type: 'heading', level: 1, text: 'The Harbour' };

it.each([
  ['omits a heading from the excerpt', [HEADING, createParagraph('The ferry left.')], 'The ferry left.'],
  ['uses the heading of a page without other text', [HEADING], 'The Harbour'],
])('%s', async (_title, blocks, expectedExcerpt) => {
  const session = await createTestSession();

  await addBookmark(session, createBookRecord('Emma').id, layOutPages(blocks)[0], 2000);

  expect(session.tables.bookmark.listRecords()).toMatchObject([{ excerpt: expectedExcerpt }]);
});
