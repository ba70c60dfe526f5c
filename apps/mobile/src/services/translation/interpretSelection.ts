import type { LanguagePair, TranslateResponse } from '@glosa/domain';
import { normalizeLookupKey, tokenizeText, type TextRange } from '@glosa/text';
import {
  findClause,
  findExpression,
  listHeadKeys,
  selectFittingEntries,
  type ResponsesByKey,
} from '@glosa/translator';
import { logUnexpectedError } from '../logError';
import type { UserSession } from '../session/userSession';
import { createInterpretation, type Interpretation, type TextSelection } from './interpretation';
import { lookUpText } from './lookUpText';

/** How long the selection's own answer waits for the look-ups of other words. */
export const SECONDARY_LOOKUP_TIMEOUT_MS = 1500;
const MAX_COMPOUND_PART_COUNT = 4;
const HYPHENS = /[-‐‑]/g;

/** Starts the look-ups of `keys`. The returned function waits for them, and leaves out the failed and the late. */
function startLookups(
  session: UserSession,
  pair: LanguagePair,
  keys: string[],
): () => Promise<ResponsesByKey> {
  const responses = new Map<string, TranslateResponse | null>();
  const lookups = Promise.all(
    keys.map((key) =>
      lookUpText(session, pair, key).then((response) => responses.set(key, response), logUnexpectedError),
    ),
  );
  return async () => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      lookups,
      new Promise<void>((resolve) => (timeoutId = setTimeout(resolve, SECONDARY_LOOKUP_TIMEOUT_MS))),
    ]);
    clearTimeout(timeoutId);
    return responses;
  };
}

/** Returns what `response` offers for the text in `range`, the likeliest first. */
export function interpretResponse(
  response: TranslateResponse | null | undefined,
  { blockText, range }: Pick<TextSelection, 'blockText' | 'range'>,
  { source }: LanguagePair,
): Interpretation[] {
  if (!response) return [];
  if (response.isWordByWord)
    return [{ ...createInterpretation(blockText, [range]), translations: [response.translation] }];
  const fittingEntries = selectFittingEntries(
    response.lexicalEntries,
    findClause(blockText, range.start),
    source,
  );
  return [...new Set([...fittingEntries, ...response.lexicalEntries])].map((entry) => ({
    ...createInterpretation(blockText, [range], entry),
    fitsContext: fittingEntries.includes(entry),
  }));
}

/** Joins `groups`, which are ordered by likelihood. Only the first non-empty one can fit the context. */
function joinGroups(groups: Interpretation[][]): Interpretation[] {
  const [firstGroup = [], ...otherGroups] = groups.filter((group) => group.length > 0);
  return [
    ...firstGroup,
    ...otherGroups.flat().map((interpretation) => ({ ...interpretation, fitsContext: false })),
  ];
}

/** Returns the interpretations of each part of a hyphenated compound, those of the tapped part first. */
async function interpretParts(
  session: UserSession,
  pair: LanguagePair,
  { blockText, range, tappedOffset }: TextSelection,
): Promise<Interpretation[][]> {
  const getDistance = ({ start, end }: TextRange): number =>
    Math.max(start - tappedOffset, tappedOffset - end, 0);
  const parts = tokenizeText(blockText.slice(range.start, range.end).replace(HYPHENS, ' '))
    .map(({ text, start, end }) => ({
      key: normalizeLookupKey(text),
      range: { start: range.start + start, end: range.start + end },
    }))
    .sort((left, right) => getDistance(left.range) - getDistance(right.range))
    .slice(0, MAX_COMPOUND_PART_COUNT);
  const waitForResponses = startLookups(
    session,
    pair,
    parts.map(({ key }) => key),
  );
  const responses = await waitForResponses();
  return parts.map((part) =>
    interpretResponse(responses.get(part.key), { blockText, range: part.range }, pair),
  );
}

/** Returns the interpretations of `selection`, the likeliest first, or none when it has no entry. */
export async function interpretSelection(
  session: UserSession,
  pair: LanguagePair,
  selection: TextSelection,
): Promise<Interpretation[]> {
  const { blockText, range } = selection;
  const key = normalizeLookupKey(blockText.slice(range.start, range.end));
  if (key.includes(' ')) return interpretResponse(await lookUpText(session, pair, key), selection, pair);

  const clause = findClause(blockText, range.start);
  const lookup = lookUpText(session, pair, key);
  const waitForHeadResponses = startLookups(session, pair, listHeadKeys(clause, pair.source));
  const response = await lookup;
  const wordInterpretations = interpretResponse(response, selection, pair);
  if (response?.isWordByWord && key.includes('-')) {
    return joinGroups([...(await interpretParts(session, pair, selection)), wordInterpretations]);
  }

  const expression = findExpression(
    clause,
    pair.source,
    new Map([[key, response], ...(await waitForHeadResponses())]),
  );
  return joinGroups([
    expression ? [createInterpretation(blockText, expression.ranges, expression.entry)] : [],
    wordInterpretations,
  ]);
}
