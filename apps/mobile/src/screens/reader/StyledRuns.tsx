import type { Block } from '@glosa/book-parser';
import { applyEmphasis, type FontFace } from '@glosa/page-layout';
import type { TextRange } from '@glosa/text';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

interface StyledRunsProps {
  block: Block;
  /** In book offsets. It may extend past the block. */
  range: TextRange;
  baseFace: FontFace;
}

/** A part of a block with its italics and bold, as the children of a natively wrapped `Text`. */
export function StyledRuns({ block, range, baseFace }: StyledRunsProps): ReactNode {
  if (block.type === 'image' || block.type === 'separator') return null;
  let offset = Math.max(0, range.start - block.offset);
  const end = range.end - block.offset;
  const nodes: ReactNode[] =
    offset === 0 && block.type === 'listItem' && block.marker ? [`${block.marker} `] : [];
  for (const run of block.runs ?? []) {
    if (run.end <= offset || run.start >= end) continue;
    const runStart = Math.max(run.start, offset);
    nodes.push(block.text.slice(offset, runStart));
    offset = Math.min(run.end, end);
    nodes.push(
      <Text key={runStart} style={{ fontFamily: applyEmphasis(baseFace, run) }}>
        {block.text.slice(runStart, offset)}
      </Text>,
    );
  }
  return [...nodes, block.text.slice(offset, end)];
}
