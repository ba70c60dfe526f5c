const WORD = /[A-Za-z]+/g;
const MID_SENTENCE_WORD = /(?<=[a-z,;][ '-])[A-Za-z][a-z]*\b/g;
/** Words in capitals, without an "I" before or after them. */
const CAPITALIZED_PHRASE = /\b(?:A |[IO]')?[A-Z]{2,}(?:(?:[,;.]? |['-])[A-Z]+)*(?<! [A-Z])\b/g;
/** A signature, an inscription or a stage direction. */
const CAPITALIZED_LINE = /^[^a-z\n]+$/gm;
const ROMAN_NUMERAL = /^[IVX]+$/;
const SENTENCE_START = /(?:^|[.!?]["')]* |(?:^|[ -])["'([]+)$/;
const SENTENCE_START_LOOKBEHIND_LENGTH = 6;

/** By lower-case word, how many more times `text` has it in lower case than capitalized, inside a sentence. */
export function countLowerCaseUses(text: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const [word] of text.replace(/\s+/g, ' ').matchAll(MID_SENTENCE_WORD)) {
    const key = word.toLowerCase();
    counts.set(key, (counts.get(key) ?? 0) + (word === key ? 1 : -1));
  }
  return counts;
}

function startsSentence(text: string, offset: number): boolean {
  return SENTENCE_START.test(text.slice(Math.max(0, offset - SENTENCE_START_LOOKBEHIND_LENGTH), offset));
}

/** Converts `so VERY late` to `so <em>very</em> late`. Names and first words keep their initial capital. */
export function convertCapitalsToItalics(
  html: string,
  lowerCaseUses: Map<string, number>,
  exceptPattern?: RegExp,
): string {
  const exceptions = [CAPITALIZED_LINE, exceptPattern].flatMap((pattern) =>
    pattern ? [...html.matchAll(pattern)] : [],
  );
  return html.replace(CAPITALIZED_PHRASE, (phrase: string, phraseOffset: number) => {
    const isException = exceptions.some(
      (match) => match.index < phraseOffset + phrase.length && phraseOffset < match.index + match[0].length,
    );
    if (isException || ROMAN_NUMERAL.test(phrase)) return phrase;

    const text = phrase.replace(WORD, (word: string, wordOffset: number) => {
      const lowerCaseWord = word.toLowerCase();
      const isName = (lowerCaseUses.get(lowerCaseWord) ?? 0) < 0;
      const hasInitialCapital = isName || startsSentence(html, phraseOffset + wordOffset);
      return hasInitialCapital ? word.charAt(0) + lowerCaseWord.slice(1) : lowerCaseWord;
    });
    return `<em>${text}</em>`;
  });
}
