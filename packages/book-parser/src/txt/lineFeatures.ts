const OPENING_PUNCTUATION = '"“„«»(_';
const CLOSING_PUNCTUATION_LENGTH = 4;
const SENTENCE_END = /[.!?…:]["'”’»«“)\]_]*$/;

function isLowerCase(character: string): boolean {
  return character !== character.toUpperCase();
}

export function startsInLowerCase(text: string): boolean {
  const firstCharacter = text.charAt(0);
  return isLowerCase(OPENING_PUNCTUATION.includes(firstCharacter) ? text.charAt(1) : firstCharacter);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-CLOSING_PUNCTUATION_LENGTH));
}

export function endsWithHyphen(text: string): boolean {
  return text.endsWith('-') && isLowerCase(text.charAt(text.length - 2));
}

/** A line break between two lower-case letters is the usual sign of hard wrapping. */
export function isMidClauseBreak(text: string, nextText: string): boolean {
  return startsInLowerCase(nextText) && (isLowerCase(text.slice(-1)) || endsWithHyphen(text));
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && /\p{Lu}{2}/u.test(text);
}

/** Returns the fraction of `items` that match, or 0 for no items. */
export function getMatchRatio<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(isMatch).length / items.length;
}
