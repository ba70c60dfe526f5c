import { getWordTranslation, type SavedWord } from '@glosa/domain';
import { foldSearchText } from '@glosa/text';
import { mapInChunks } from './mapInChunks';

/** Folding is the main cost of a search. A change replaces the record, which invalidates its entry. */
const searchTextsByWord = new WeakMap<SavedWord, string>();

/** Returns the folded fields, each between line breaks. A query has none, so it cannot match across fields. */
function getSearchText(word: SavedWord): string {
  const cachedText = searchTextsByWord.get(word);
  if (cachedText !== undefined) return cachedText;
  const searchText = foldSearchText(
    `\n${word.text}\n${word.grammar?.lemma ?? ''}\n${getWordTranslation(word)}\n${word.note}\n`,
  );
  searchTextsByWord.set(word, searchText);
  return searchText;
}

/** Folds `words` in the background, so that the first keystroke costs no more than a later one. */
export async function warmSearchCache(words: SavedWord[]): Promise<void> {
  const uncachedWords = words.filter((word) => !searchTextsByWord.has(word));
  await mapInChunks(uncachedWords, (chunk) => chunk.forEach(getSearchText));
}

/** Ignores case and accents. Whole-field matches come first, then prefix matches; ties keep their order. */
export function searchWords(words: SavedWord[], query: string): SavedWord[] {
  const substring = foldSearchText(query).trim().replace(/\s+/g, ' ');
  if (substring === '') return words;
  const fieldPrefix = `\n${substring}`;
  const wholeField = `${fieldPrefix}\n`;
  const exactMatches: SavedWord[] = [];
  const prefixMatches: SavedWord[] = [];
  const substringMatches: SavedWord[] = [];
  words.forEach((word) => {
    const searchText = getSearchText(word);
    if (!searchText.includes(substring)) return;
    if (!searchText.includes(fieldPrefix)) substringMatches.push(word);
    else if (searchText.includes(wholeField)) exactMatches.push(word);
    else prefixMatches.push(word);
  });
  return exactMatches.concat(prefixMatches, substringMatches);
}
