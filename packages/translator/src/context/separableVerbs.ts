import { getKey, listIndexes, type Clause } from './clause';
import { isVerb, type ClauseMatch, type ExpressionMatcher, type ResponsesByKey } from './expressionMatcher';
import { createWordSet } from './wordSet';

const SEPARABLE_PREFIXES =
  createWordSet(`ab an auf aus auseinander bei bereit bevor da dabei dahin dar davon dazu
  durch ein empor entgegen entlang fern fertig fest fort frei gegenüber heim her herab heran herauf heraus herbei
  herein herüber herum herunter hervor hin hinab hinauf hinaus hindurch hinein hinüber hinunter hinweg hinzu hoch
  inne kennen los mit nach nahe nieder raus rein statt still teil über überein um umher unter vor voran voraus vorbei
  vorüber vorwärts wahr weg weiter zu zurecht zurück zusammen`);
const COORDINATORS = createWordSet('und oder sondern');
/** A comparison can follow the prefix: `sieht aus wie`. */
const COMPARISON_WORDS = createWordSet('wie als');
/** Pronouns, determiners and the most common adverbs, which are not worth a look-up as the verb. */
const NON_VERB =
  /^(?:ich|du|er|sie|es|wir|man|[mds]ich|[md]ir|ih[mn]|ihnen|uns|euch|d(?:e[mnrs]|ie|as)|(?:[dkms]?ein|ihr|unser|dies|jed|all)(?:e[mnrs]?)?|in|im|am|von|vom|zum|zur|für|nicht|nun|nur|noch|schon|auch|aber|denn|doch|dann|so|jetzt)$/;

/** `Anna und Peter` joins two nouns. Any other coordinator can start a clause with its own verb. */
function startsMainClause({ words }: Clause, index: number): boolean {
  return (
    COORDINATORS.has(words[index]?.key ?? '') &&
    !(words[index - 1]?.isCapitalized && words[index + 1]?.isCapitalized)
  );
}

/** `von Anfang an`, `auf und ab` */
function isAdverbial(clause: Clause, index: number): boolean {
  const isPostposition =
    /^(?:an|aus|her)$/.test(getKey(clause, index)) &&
    [index - 3, index - 2].some((prepositionIndex) => /^vo[mn]$/.test(getKey(clause, prepositionIndex)));
  return (
    isPostposition ||
    (getKey(clause, index + 1) === 'und' &&
      /^(?:auf ab|auf nieder|ab zu|hin her|hin wieder|nach nach)$/.test(
        `${getKey(clause, index)} ${getKey(clause, index + 2)}`,
      ))
  );
}

/** Returns the prefix that ends the tapped word's main clause, and the words that can be its verb. */
function findVerbBracket(clause: Clause): { prefixIndex: number; verbIndexes: number[] } | null {
  const { words, tappedIndex } = clause;
  const coordinatorIndexes = listIndexes(0, words.length).filter((index) => startsMainClause(clause, index));
  const startIndex = (coordinatorIndexes.findLast((index) => index < tappedIndex) ?? -1) + 1;
  const endIndex = coordinatorIndexes.find((index) => index >= tappedIndex) ?? words.length;
  const prefixIndex = listIndexes(tappedIndex, endIndex).find(
    (index) =>
      SEPARABLE_PREFIXES.has(getKey(clause, index)) &&
      !words[index]?.isCapitalized &&
      (index === endIndex - 1 || COMPARISON_WORDS.has(getKey(clause, index + 1))),
  );
  if (prefixIndex === undefined || isAdverbial(clause, prefixIndex)) return null;
  const verbIndexes = listIndexes(startIndex, prefixIndex).filter((index) => {
    const key = getKey(clause, index);
    const isNoun = index > 0 && words[index]?.isCapitalized;
    return (
      !isNoun && !NON_VERB.test(key) && !SEPARABLE_PREFIXES.has(key) && getKey(clause, index - 1) !== 'zu'
    );
  });
  return { prefixIndex, verbIndexes };
}

function isParticiple(key: string, lemma: string): boolean {
  return key.startsWith(`${lemma}d`) || (key.startsWith('ge') && !lemma.startsWith('ge'));
}

function listHeadIndexes(clause: Clause): number[] {
  const bracket = findVerbBracket(clause);
  return bracket?.prefixIndex === clause.tappedIndex ? bracket.verbIndexes : [];
}

function findMatches(clause: Clause, responses: ResponsesByKey): ClauseMatch[] {
  const bracket = findVerbBracket(clause);
  if (!bracket) return [];
  const prefix = getKey(clause, bracket.prefixIndex);
  return bracket.verbIndexes.flatMap((verbIndex) => {
    const verbKey = getKey(clause, verbIndex);
    const response = responses.get(verbKey);
    if (!response) return [];
    return response.lexicalEntries
      .filter((entry) => isVerb(entry) && !isParticiple(verbKey, entry.lemma))
      .flatMap(({ lemma }) =>
        response.expressions.filter((expression) => expression.lemma === prefix + lemma),
      )
      .map((entry) => ({ entry, wordIndexes: [verbIndex, bracket.prefixIndex] }));
  });
}

export const GERMAN_MATCHER: ExpressionMatcher = { listHeadIndexes, findMatches };

/** Returns what remains of a German infinitive without each separable prefix: `laden` for `einladen`. */
export function listGermanBaseVerbs(infinitive: string): string[] {
  return [...SEPARABLE_PREFIXES]
    .filter((prefix) => infinitive.startsWith(prefix))
    .map((prefix) => infinitive.slice(prefix.length));
}
