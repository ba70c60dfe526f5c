import { findFloorIndex } from '@glosa/text';
import type { Block } from '../bookContent';

/** Returns the index of the block that contains `offset`, or of the last block if `offset` is past the end. */
export function findBlockIndex(blocks: readonly Block[], offset: number): number {
  return Math.max(
    0,
    findFloorIndex(blocks, offset, (block) => block.offset),
  );
}

/** Like `findBlockIndex`, but an anchor after a block's last character belongs to the next block. */
export function findAnchorBlockIndex(blocks: readonly Block[], anchorOffset: number): number {
  return findBlockIndex(blocks, anchorOffset + 1);
}
