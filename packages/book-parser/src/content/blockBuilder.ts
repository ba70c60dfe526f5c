import { type Block, OBJECT_REPLACEMENT_CHARACTER, type StyledRun, type TextBlock } from '../bookContent';
import { checkLimit } from '../limits';
import { normalizeText } from './normalizeText';

export type BlockFormat = Omit<TextBlock, 'offset' | 'text' | 'runs'>;
export type InlineStyle = Pick<StyledRun, 'isItalic' | 'isBold' | 'script'>;

/** A link whose target is resolved once the whole text is known. */
export interface PendingLink {
  /** An anchor key, or the URL of an external link. */
  target: string;
  type: 'internal' | 'note' | 'external';
  offset: number;
  label: string;
  runs: StyledRun[];
}

/** A longer block is split at a space, because a section cannot be shorter than one block. */
export const MAX_BLOCK_LENGTH = 20_000;

/** A longer line is a paragraph of prose. */
export const MAX_LINE_LENGTH = 200;

const MIN_VERSE_LINE_BREAK_COUNT = 2;
const MAX_WORD_LENGTH = 100;
const SCENE_BREAK = /^(?:(?:[*•·~=_–—-]\s*){3,}|⁂)$/;
const MAX_SCENE_BREAK_LENGTH = 200;
const STARTS_RIGHT_TO_LEFT = /^[^\p{L}]{0,20}[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Returns the end of the longest block from `startIndex` that ends with a sentence, or else with a word. */
export function findSplitIndex(text: string, startIndex: number): number {
  const slice = text.slice(startIndex, startIndex + MAX_BLOCK_LENGTH);
  return startIndex + (slice.lastIndexOf('. ') + 1 || slice.lastIndexOf(' ') + 1 || slice.length);
}

/** Markup often leaves verse unmarked, and sometimes marks prose as verse. */
function getTypeByShape({ type, align, text }: TextBlock, lineBreakCount: number): TextBlock['type'] {
  if (type === 'paragraph' && !align && lineBreakCount >= MIN_VERSE_LINE_BREAK_COUNT) return 'verse';
  return type === 'verse' && lineBreakCount === 0 && text.length > MAX_LINE_LENGTH ? 'paragraph' : type;
}

/** Turns a stream of styled text and breaks into blocks with book offsets. */
export class BlockBuilder {
  readonly blocks: Block[] = [];
  private blockOffset = 0;
  private text = '';
  private runs: StyledRun[] = [];
  private format: BlockFormat = { type: 'paragraph' };
  /** Whitespace that is written only if more text follows in the block. */
  private pendingSeparator: '' | ' ' | '\n' = '';
  private lineStartIndex = 0;
  private lineBreakCount = 0;
  private separatorEndOffset: number | undefined;

  /** The book offset of the next character. */
  get offset(): number {
    return this.blockOffset + this.text.length + this.pendingSeparator.length;
  }

  get lineLength(): number {
    return this.pendingSeparator === '\n' ? 0 : this.text.length - this.lineStartIndex;
  }

  /** A block takes the `format` of its first text; text of another block type starts a new block. */
  appendText(rawText: string, format: BlockFormat, style?: InlineStyle, link?: PendingLink): void {
    const text = normalizeText(rawText);
    let startIndex = 0;
    while (text.length - startIndex > MAX_BLOCK_LENGTH) {
      const splitIndex = findSplitIndex(text, startIndex);
      this.appendFragment(text.slice(startIndex, splitIndex), format, style, link);
      this.endBlock();
      startIndex = splitIndex;
    }
    this.appendFragment(text.slice(startIndex), format, style, link);
  }

  endLine(): void {
    if (this.text !== '') this.pendingSeparator = '\n';
  }

  endBlock(): void {
    if (this.text === '') return;
    const { text, runs, lineBreakCount } = this;
    this.text = '';
    this.runs = [];
    this.pendingSeparator = '';
    this.lineStartIndex = 0;
    this.lineBreakCount = 0;
    if (text.length <= MAX_SCENE_BREAK_LENGTH && SCENE_BREAK.test(text)) {
      this.addSeparator();
      return;
    }
    const block: TextBlock = { offset: this.blockOffset, text, ...this.format };
    block.type = getTypeByShape(block, lineBreakCount);
    // The copy has none of the spare capacity that `push` allocates.
    if (runs.length > 0) block.runs = runs.slice();
    if (STARTS_RIGHT_TO_LEFT.test(text)) block.isRightToLeft = true;
    this.addBlock(block);
  }

  /** Consecutive separators collapse into one. */
  addSeparator(): void {
    this.endBlock();
    if (this.blockOffset === this.separatorEndOffset) return;
    this.addPlaceholder();
    this.separatorEndOffset = this.blockOffset;
  }

  /** Adds a separator block that the caller can replace later. Returns its index. */
  addPlaceholder(): number {
    this.endBlock();
    this.addBlock({ type: 'separator', offset: this.blockOffset, text: OBJECT_REPLACEMENT_CHARACTER });
    return this.blocks.length - 1;
  }

  /** Call `endBlock` first. `block.offset` must equal `offset`. */
  addBlock(block: Block): void {
    checkLimit('blockCount', this.blocks.push(block));
    this.blockOffset += block.text.length + 1;
  }

  removeBlocksFrom(startIndex: number): void {
    this.blockOffset = this.blocks[startIndex]?.offset ?? this.blockOffset;
    this.blocks.length = startIndex;
  }

  private appendFragment(
    fragment: string,
    format: BlockFormat,
    style?: InlineStyle,
    link?: PendingLink,
  ): void {
    let content = fragment;
    if (this.lineLength === 0) {
      content = content.trimStart();
    } else if (content[0] === ' ') {
      this.pendingSeparator = ' ';
      content = content.slice(1);
    }
    if (content === '') return;
    const hasTrailingSpace = content[content.length - 1] === ' ';
    if (hasTrailingSpace) content = content.slice(0, -1);

    const isBlockFull =
      this.text.length >= MAX_BLOCK_LENGTH + (this.pendingSeparator === '' ? MAX_WORD_LENGTH : 0);
    if (isBlockFull || format.type !== this.format.type) this.endBlock();
    if (this.text === '') this.format = format;
    if (this.pendingSeparator === '\n') {
      this.lineStartIndex = this.text.length + 1;
      this.lineBreakCount++;
    }
    this.text += this.pendingSeparator + content;
    this.pendingSeparator = hasTrailingSpace ? ' ' : '';
    if (style || link) this.addRun(content, style, link);
  }

  private addRun(content: string, style?: InlineStyle, link?: PendingLink): void {
    const run: StyledRun = { start: this.text.length - content.length, end: this.text.length, ...style };
    this.runs.push(run);
    if (!link) return;
    link.runs.push(run);
    link.label += content;
  }
}
