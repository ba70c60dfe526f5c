import { expect, it } from 'vitest';
import { foldSearchText } from './foldSearchText';

it.each([
  ['Żółw', 'zolw'],
  ['Příliš', 'prilis'],
  ['Straße', 'strasse'],
  ['Cœur', 'coeur'],
  ['Alice’s', "alice's"],
])('folds %s to %s', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});
