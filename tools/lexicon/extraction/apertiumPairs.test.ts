import { expect, it } from 'vitest';
import { formatRows } from '../test/formatRows';
import { parseBilingualTransducer } from './apertiumPairs';

/** Each transition is `<state> <next state> <input> <output>`. */
function parseTransitions(transitions: string[]): string[] {
  return formatRows(parseBilingualTransducer(transitions.join('\n').replaceAll(' ', '\t')));
}

it('lists the word pair of a path', () => {
  expect(parseTransitions(['0 1 a y', '1 2 n @0@', '2 3 d @0@', '3 4 <cnjcoo> <cnjcoo>', '4'])).toEqual([
    'and conjunction y 0',
  ]);
});

it('skips the loop of a regular expression', () => {
  expect(parseTransitions(['0 1 x x', '1 1 x x', '1 2 <n> <n>', '2'])).toEqual([]);
});
