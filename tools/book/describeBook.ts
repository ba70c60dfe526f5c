import type { Block, BookContent } from '@glosa/book-parser';

/** The optional fields of a description. */
export interface DetailOptions {
  text?: boolean;
  toc?: boolean;
  blocks?: boolean;
}

function listBlocks(book: BookContent): Block[] {
  return book.sections.flatMap((section) => section.blocks);
}

/** Returns one line feed between blocks, and nothing for images and separators. */
export function getPlainText(book: BookContent): string {
  return listBlocks(book)
    .filter((block) => block.type !== 'image' && block.type !== 'separator')
    .map((block) => block.text)
    .join('\n');
}

export function describeBook(book: BookContent, options: DetailOptions): object {
  const { title, author, language } = book.metadata;
  return {
    format: book.format,
    title,
    author,
    language,
    hasCover: book.cover !== null,
    tocEntryCount: book.toc.length,
    charCount: book.charCount,
    ...(book.missingPartCount > 0 && { missingPartCount: book.missingPartCount }),
    ...(options.text && { text: getPlainText(book) }),
    ...(options.toc && { toc: book.toc }),
    ...(options.blocks && { blocks: listBlocks(book) }),
  };
}
