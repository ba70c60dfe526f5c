import { expect, it } from 'vitest';
import { cleanLookupText, normalizeLookupKey } from './lookupText';

it.each([
  ["п'ять", "п'ять"],
  ['п’ять', "п'ять"],
  ['пʼять', "п'ять"],
  ['доро́га', 'дорога'],
  ['Украї́на', 'україна'],
  ['їжак', 'їжак'],
  ['być', 'być'],
  ['cafe\u0301', 'café'],
  ['„Dom”,', 'dom'],
  ['hou\u00ADse', 'house'],
  ['  Gave,\n up! ', 'gave up'],
  ['…', ''],
])('normalizes %j to the key %j', (text, expected) => {
  expect(normalizeLookupKey(text)).toBe(expected);
});

it('keeps the letter case of cleaned text', () => {
  expect(cleanLookupText('»Essen!«')).toBe('Essen');
});
