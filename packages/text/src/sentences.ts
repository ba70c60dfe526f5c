import type { TextRange } from './textRange';

/** Terminal punctuation with its closing quotes, before a word that does not start in lower case. */
const SENTENCE_END = /[.!?…](?:["'”’“»«)\]]|\s»(?=\s)){0,3}(?=\s[^\p{L}\p{N}]{0,6}[\p{Lu}\p{Lo}\p{N}])/gu;

/** A title or an initial. `I.` is excluded, because it usually ends an English sentence. */
const ABBREVIATION =
  /(?:^|[^\p{L}’'])(?:Mrs?|Ms|Messrs|[Dd]r|St|[Pp]rof|Capt|Col|Gen|Rev|Mme|Mlle|Sra?|Sig|Hr|Fr|św|sv|ul|np|(?!I)\p{Lu})\.$/u;
const ABBREVIATION_LOOKBEHIND_LENGTH = 9;

function trimRange(text: string, { start, end }: TextRange): TextRange {
  const slice = text.slice(start, end);
  const trimmedStart = end - slice.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + slice.trim().length };
}

export function splitSentences(text: string): TextRange[] {
  const endOffsets = Array.from(text.matchAll(SENTENCE_END), (match) => match.index + match[0].length).filter(
    (end) => !ABBREVIATION.test(text.slice(Math.max(0, end - ABBREVIATION_LOOKBEHIND_LENGTH), end)),
  );
  return [...endOffsets, text.length]
    .map((end, index) => trimRange(text, { start: endOffsets[index - 1] ?? 0, end }))
    .filter(({ start, end }) => start < end);
}

/** Shrinks `sentence` to at most `maxLength` characters around `selection`, at spaces. */
function truncateAround(
  text: string,
  sentence: TextRange,
  selection: TextRange,
  maxLength: number,
): TextRange {
  const margin = Math.max(0, Math.floor((maxLength - (selection.end - selection.start)) / 2));
  let start = Math.max(sentence.start, Math.min(selection.start - margin, sentence.end - maxLength));
  let end = start + maxLength;
  while (start > sentence.start && start < selection.start && /\S/.test(text.charAt(start - 1))) start += 1;
  while (end < sentence.end && end > selection.end && /\S/.test(text.charAt(end))) end -= 1;
  return trimRange(text, { start, end });
}

/** Returns the sentences that `selection` overlaps, cut to `maxLength` characters that include it. */
export function findSentence(text: string, selection: TextRange, maxLength: number): TextRange {
  const sentences = splitSentences(text).filter(
    ({ start, end }) => start < selection.end && selection.start < end,
  );
  const sentence = { start: (sentences[0] ?? selection).start, end: (sentences.at(-1) ?? selection).end };
  return sentence.end - sentence.start <= maxLength
    ? sentence
    : truncateAround(text, sentence, selection, maxLength);
}
