/** `words` are separated by whitespace. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** `phrases` are separated by commas. */
export function createPhraseSet(phrases: string): ReadonlySet<string> {
  return new Set(phrases.trim().split(/,\s+/));
}
