import { execFileSync } from 'node:child_process';
import { getOrCreate } from '../collections';
import type { FormRow, PairRow } from '../tables';
import { cleanTerm, findTags, parsePartOfSpeech } from './articleParts';

interface State {
  transitions: { nextState: State; input: string; output: string }[];
}

const MAX_OUTPUT_BYTES = 500_000_000;
/** `lemma¹<tag><tag>:form`, where the superscript numbers a homograph. */
const ANALYSIS_LINE = /^([\p{Ll}'’ʼ-]+)[¹²³⁰-⁹⁻]*<(\w+)>(?:<\w+>)*:([\p{Ll}'’ʼ-]+)$/gmu;
const INFLECTED_TAGS = ['n', 'adj', 'vblex', 'vbser', 'vbhaver', 'vbmod', 'vbdo', 'adv', 'det'];

function runLttoolbox(command: string, commandArguments: string[], input = ''): string {
  return execFileSync(command, commandArguments, {
    input,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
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

export function readApertiumForms(analyserPath: string): FormRow[] {
  return INFLECTED_TAGS.flatMap((tag) => {
    const listing = runLttoolbox('lt-paradigm', ['-a', '-e', 'enc', analyserPath], `*<${tag}><*>\n`);
    const formsByLemma = new Map<string, Set<string>>();
    for (const [, lemma = '', firstTag, form = ''] of listing.matchAll(ANALYSIS_LINE)) {
      // A tag that the analyser does not define matches every line.
      if (firstTag === tag) getOrCreate(formsByLemma, lemma, () => new Set()).add(form);
    }
    return Array.from(formsByLemma, ([lemma, forms]) => ({
      lemma,
      partOfSpeech: parsePartOfSpeech(tag),
      forms: [...forms],
    }));
  });
}
