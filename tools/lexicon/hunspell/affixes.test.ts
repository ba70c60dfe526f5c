import { expect, it } from 'vitest';
import { applyPrefixes, applySuffixes, listForms } from './affixes';
import { parseHunspellDictionary } from './dictionary';

const AFFIXES = `
FORBIDDENWORD !
PFX U Y 1
PFX U 0 un .
SFX S Y 3
SFX S y ies [^aeiou]y
SFX S 0 s [aeiou]y
SFX S 0 s [^y]
SFX R Y 1
SFX R 0 er/S .
`;

function expandStems(...stemLines: string[]): string[] {
  const dictionary = parseHunspellDictionary(AFFIXES, [stemLines.length, ...stemLines].join('\n'));
  return [...dictionary.generateStems()].flatMap((stem) => listForms(applySuffixes(dictionary, stem)));
}

it('applies only the suffix rules whose condition matches', () => {
  expect(expandStems('city/S', 'day/S', 'lady/S')).toEqual(['cities', 'days', 'ladies']);
});

it('applies a second suffix through continuation flags', () => {
  expect(expandStems('work/R')).toEqual(['worker', 'workers']);
});

it('leaves out a forbidden word', () => {
  expect(expandStems('child/S!')).toEqual([]);
});

it('returns a prefixed word as a stem with the same flags', () => {
  const dictionary = parseHunspellDictionary(AFFIXES, '');
  expect(applyPrefixes(dictionary, { word: 'lock', flags: ['U', 'S'] })).toEqual([
    { word: 'unlock', flags: ['U', 'S'] },
  ]);
});
