import type { PairRow } from '../tables';
import { cleanTerm, findTags, parseGender, parseHeading, parsePartOfSpeech } from './articleParts';

const OBJECT_PLACEHOLDERS = /\b(?:sth|sb|etw|jdn|jdm|jds|jd)\.(?:'s)?\/?/g;
const RANK_WITHOUT_EXAMPLES = 3;
const RANK_PER_LABEL = 2;
const STRESSED_ONSET =
  /(s[ptk][ɹlwj]?|s[mnlw]|[pbkɡf][ɹl]|[tdθʃ]ɹ|[tdkɡ]w|[pbtdkɡfvmnh]j|tʃ|dʒ|[pbtdkɡfvθðszʃʒhmnlɹwj])([ˈˌ])/g;

/** eSpeak puts the stress mark before the vowel; IPA puts it before the syllable. */
function convertEspeakPronunciation(pronunciation: string): string {
  return pronunciation
    .replace(STRESSED_ONSET, '$2$1')
    .replaceAll('ɐ', 'ə')
    .replaceAll('ɹ', 'r')
    .replaceAll('ɛ', 'e')
    .replace(/a(?![ɪʊ])/g, 'æ');
}

/**
 * One article is one sense, in no order, so usage examples raise its rank and subject labels lower it.
 * Plurals, participles, sentences and English compound nouns are left out.
 */
export function parseDingArticle(article: string): PairRow[] {
  const [rawHeadingLine = '', translationLine = '', ...lines] = article.split('\n');
  const headingLine = rawHeadingLine.replace(OBJECT_PLACEHOLDERS, '');
  const heading = parseHeading(headingLine);
  const pronunciation =
    heading.pronunciation && headingLine === rawHeadingLine
      ? convertEspeakPronunciation(heading.pronunciation)
      : null;
  const partOfSpeech = heading.partOfSpeech ?? parsePartOfSpeech(findTags(translationLine));
  if (!partOfSpeech || (partOfSpeech === 'noun' && heading.headword.includes(' '))) return [];

  const exampleCount = lines.filter((line) => /^\s+"/.test(line)).length;
  const senseRank = Math.max(0, RANK_WITHOUT_EXAMPLES - exampleCount);
  return translationLine
    .replace(OBJECT_PLACEHOLDERS, '')
    .split(/,(?![^<([]*[>)\]])/)
    .filter((term) => findTags(term) !== 'pl')
    .map((term, index) => ({
      ...heading,
      partOfSpeech,
      pronunciation,
      translation: cleanTerm(term),
      translationGender: parseGender(findTags(term)),
      rank: senseRank + index + (term.includes('[') ? RANK_PER_LABEL : 0),
    }));
}
