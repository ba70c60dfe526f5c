import { isMidClauseBreak } from '../txt/lineFeatures';

const MIN_WRAPPED_LENGTH = 50;
const MIN_WRAPPED_LINE_RATIO = 0.25;

/** Returns the lines of preformatted text. Old editions put hard-wrapped prose in `<pre>`: its lines are joined. */
export function splitPreformattedText(text: string): string[] {
  const lines = text.split(/\r\n?|\n/);
  const isWrapped = (line: string, index: number): boolean =>
    line.length >= MIN_WRAPPED_LENGTH && (lines[index + 1] ?? '').trim() !== '';
  const proseLines = lines.filter(
    (line, index) => isWrapped(line, index) && isMidClauseBreak(line, lines[index + 1] ?? ''),
  );
  if (proseLines.length < lines.length * MIN_WRAPPED_LINE_RATIO) return lines;
  return lines
    .map((line, index) => line + (isWrapped(line, index) ? ' ' : '\n'))
    .join('')
    .split('\n')
    .slice(0, -1);
}
