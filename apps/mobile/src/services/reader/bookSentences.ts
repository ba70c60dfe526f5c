import type { Block } from '@glosa/book-parser';
import { splitSentences, type TextRange } from '@glosa/text';
import type { BookSource } from './bookSource';
import { shiftRange } from './selectWords';

/** The range is in book offsets. */
export interface Sentence extends TextRange {
  text: string;
}

function getSentences(block: Block): Sentence[] {
  return splitSentences(block.text)
    .map((range) => ({ ...shiftRange(range, block.offset), text: block.text.slice(range.start, range.end) }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

/** Returns the sentence that holds the book offset, or else the next one; null at the end of the book. */
export async function findSentenceFrom(source: BookSource, offset: number): Promise<Sentence | null> {
  let blockEnd = offset;
  while (blockEnd < source.charCount) {
    for (const block of (await source.loadSectionAt(blockEnd)).blocks) {
      blockEnd = block.offset + block.text.length + 1;
      const sentence = blockEnd > offset && getSentences(block).find(({ end }) => end > offset);
      if (sentence) return sentence;
    }
  }
  return null;
}

/** Returns the last sentence that ends by the book offset; null at the start of the book. */
export async function findSentenceBefore(source: BookSource, offset: number): Promise<Sentence | null> {
  let sectionStart = offset;
  while (sectionStart > 0) {
    const section = await source.loadSectionAt(sectionStart - 1);
    for (const block of [...section.blocks].reverse()) {
      const sentence = block.offset < offset && getSentences(block).findLast(({ end }) => end <= offset);
      if (sentence) return sentence;
    }
    sectionStart = section.offset;
  }
  return null;
}
