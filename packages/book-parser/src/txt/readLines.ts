import { BookParseError } from '../bookParseError';
import { findSplitIndex, MAX_BLOCK_LENGTH } from '../content/blockBuilder';
import { decodeChunks } from '../encoding/decodeChunks';
import { checkLimit } from '../limits';

/** A line that is not blank. */
export interface Line {
  /** Trimmed. */
  text: string;
  indent: number;
  precedingBlankCount: number;
}

/** CR CR LF is what a text-mode transfer makes of CR LF, and a vertical tab is Word's manual line break. */
const LINE_ENDING = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;
const CONTROL_CHARACTER = /[\0-\x08\x0E-\x19]/g;
const MAX_CONTROL_CHARACTER_RATIO = 0.03;
const TAB_WIDTH = 4;

function checkIsText(sample: string): void {
  const controlCount = sample.match(CONTROL_CHARACTER)?.length ?? 0;
  if (controlCount > sample.length * MAX_CONTROL_CHARACTER_RATIO + 1) {
    throw new BookParseError(
      'corrupt_book',
      `The file is binary: ${controlCount} of its first ${sample.length} characters are control characters`,
    );
  }
}

/** Decodes lazily. `fraction` is the share of `bytes` that has been read, which is 1 in the last chunk. */
export function* readLines(bytes: Uint8Array): Generator<{ lines: Line[]; fraction: number }> {
  let lines: Line[] = [];
  let lineCount = 0;
  let precedingBlankCount = 0;
  const addLine = (rawLine: string): void => {
    const text = rawLine.trim();
    if (text === '') {
      precedingBlankCount++;
      return;
    }
    const indent = rawLine.indexOf(text.charAt(0)) * (rawLine[0] === '\t' ? TAB_WIDTH : 1);
    lines.push({ text, indent, precedingBlankCount });
    precedingBlankCount = 0;
  };

  let remainder = '';
  for (const { text, fraction } of decodeChunks(bytes)) {
    if (lineCount === 0) checkIsText(text);
    // The LF that completes a line ending can be in the next chunk.
    const trailingReturns = /\r*$/.exec(text.slice(-2))?.[0] ?? '';
    const rawLines = (remainder + text.slice(0, text.length - trailingReturns.length)).split(LINE_ENDING);
    remainder = (rawLines.pop() ?? '') + trailingReturns;
    rawLines.forEach(addLine);
    while (remainder.length > MAX_BLOCK_LENGTH) {
      const splitIndex = findSplitIndex(remainder, 0);
      addLine(remainder.slice(0, splitIndex));
      remainder = remainder.slice(splitIndex);
    }
    if (fraction === 1) addLine(remainder);
    lineCount += lines.length;
    checkLimit('textLineCount', lineCount);
    yield { lines, fraction };
    lines = [];
  }
}
