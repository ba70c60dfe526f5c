import { getOrCreate } from '../collections';
import type { PairRow } from '../tables';
import { cleanTerm, findTags, parsePartOfSpeech } from './articleParts';
import { runLttoolbox } from './runLttoolbox';

interface State {
  transitions: { nextState: State; input: string; output: string }[];
}

function decodeSymbol(symbol: string): string {
  // `#` marks where the invariable part of a multi-word lemma starts.
  return symbol.replace(/^(?:@0@|#)$/, '').replace('@_SPACE_@', ' ');
}

/** Returns the initial state of the largest section. The other sections match numbers and punctuation. */
function parseTransducer(attText: string): State {
  const section = attText.split(/^--$/m).reduce((left, right) => (right.length > left.length ? right : left));
  const states = new Map<string, State>();
  const getState = (id: string): State => getOrCreate(states, id, () => ({ transitions: [] }));
  for (const line of section.trim().split('\n')) {
    const [stateId = '', nextStateId = '', input, output] = line.split('\t');
    if (input && output) {
      getState(stateId).transitions.push({
        nextState: getState(nextStateId),
        input: decodeSymbol(input),
        output: decodeSymbol(output),
      });
    }
  }
  return getState('0');
}

/** A loop belongs to a regular expression, not to a word. */
function findLoopStates(initialState: State): Set<State> {
  const loopStates = new Set<State>();
  const isOnPath = new Map<State, boolean>();
  const visitState = (state: State): void => {
    if (isOnPath.get(state)) loopStates.add(state);
    if (isOnPath.has(state)) return;
    isOnPath.set(state, true);
    for (const { nextState } of state.transitions) visitState(nextState);
    isOnPath.set(state, false);
  };
  visitState(initialState);
  return loopStates;
}

/** Lists the lower-case lemma pairs of a bilingual transducer in AT&T text format. */
export function parseBilingualTransducer(attText: string): PairRow[] {
  const rows: PairRow[] = [];
  const initialState = parseTransducer(attText);
  const loopStates = findLoopStates(initialState);
  const visitState = (state: State, input: string, output: string): void => {
    if (input.includes('<') && output.includes('<')) {
      rows.push({
        headword: cleanTerm(input),
        partOfSpeech: parsePartOfSpeech(findTags(input)),
        gender: null,
        pronunciation: null,
        translation: cleanTerm(output),
        translationGender: null,
        rank: 0,
      });
      return;
    }
    if (loopStates.has(state)) return;
    for (const transition of state.transitions) {
      if (!/^(?:[\p{Ll}' -]|<.+>)?$/u.test(transition.input)) continue;
      visitState(transition.nextState, input + transition.input, output + transition.output);
    }
  };
  visitState(initialState, '', '');
  // `prpers` is the placeholder lemma of all personal pronouns.
  return rows.filter(({ headword, translation }) => headword !== 'prpers' && translation !== 'prpers');
}

export function readApertiumPairs(transducerPath: string): PairRow[] {
  return parseBilingualTransducer(runLttoolbox('lt-print', ['-H', transducerPath]));
}
