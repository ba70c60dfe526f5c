import type { Block } from '../bookContent';

/** Returns the index of the block that contains `offset`, or of the last block if `offset` is past the end. */
export function findBlockIndex(blocks: readonly Block[], offset: number): number {
  let lowIndex = 0;
  let highIndex = blocks.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((blocks[middleIndex]?.offset ?? Infinity) <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Like `findBlockIndex`, but an anchor after a block's last character belongs to the next block. */
export function findAnchorBlockIndex(blocks: readonly Block[], anchorOffset: number): number {
  return findBlockIndex(blocks, anchorOffset + 1);
}
