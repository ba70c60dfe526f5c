import type { Block, Section } from '../bookContent';

const TARGET_SECTION_LENGTH = 50_000;
/** A chapter is not split if less than this would remain of it. */
const MIN_REMAINDER_LENGTH = 5_000;

/** Starts a section at each of `breakOffsets`, and splits longer ones between blocks. */
export function splitSections(
  blocks: readonly Block[],
  breakOffsets: readonly number[],
  charCount: number,
): Section[] {
  const remainingBreaks = [...breakOffsets].sort((first, second) => second - first);
  const sections: Section[] = [];
  let section: Section | undefined;
  let nextBreakOffset = 0;
  for (const block of blocks) {
    const { offset } = block;
    const isAtBreak = offset >= nextBreakOffset;
    while (offset >= nextBreakOffset) nextBreakOffset = remainingBreaks.pop() ?? charCount;
    if (
      !section ||
      isAtBreak ||
      (offset - section.offset >= TARGET_SECTION_LENGTH && nextBreakOffset - offset >= MIN_REMAINDER_LENGTH)
    ) {
      section = { offset, blocks: [] };
      sections.push(section);
    }
    section.blocks.push(block);
  }
  return sections;
}
