import type { BookContent, BookFormat } from '../bookContent';
import { BookParseError } from '../bookParseError';
import type { ImportTask } from '../importTask';
import type { BookDraft } from './bookDraft';
import { loadCover, resolveImages } from './resolveImages';
import { resolveLinks } from './resolveLinks';
import { resolveMetadata } from './resolveMetadata';
import { resolveToc } from './resolveToc';
import { splitSections } from './splitSections';

export async function assembleBook(
  draft: BookDraft,
  format: BookFormat,
  fileName: string,
  task: ImportTask,
): Promise<BookContent> {
  draft.builder.endBlock();
  const { blocks, offset: charCount } = draft.builder;
  const images = await resolveImages(draft, task);
  if (blocks.every((block) => block.type === 'separator')) {
    throw new BookParseError('corrupt_book', `"${fileName}" contains no text and no images`);
  }
  const cover = await loadCover(draft, task);
  await resolveLinks(draft, task);
  const metadata = resolveMetadata(draft.metadata, blocks, fileName);
  await task.yieldIfDue();
  const toc = await resolveToc(draft.toc, blocks, task);
  await task.yieldIfDue();
  const breakOffsets = draft.pageBreakOffsets.concat(toc.map((entry) => entry.offset));
  const sections = splitSections(blocks, breakOffsets, charCount);
  const { missingPartCount } = draft;
  return { format, metadata, cover, toc, sections, images, charCount, missingPartCount };
}
