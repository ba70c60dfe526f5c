import { expect, it } from 'vitest';
import { replacePairLanguage } from './languages';

it.each([
  ['target', 'cs', { source: 'en', target: 'cs' }],
  ['source', 'de', { source: 'de', target: 'pl' }],
  ['target', 'en', { source: 'pl', target: 'en' }],
  ['source', 'pl', { source: 'pl', target: 'en' }],
] as const)('setting the %s of en-pl to %s gives %j', (side, language, expectedPair) => {
  expect(replacePairLanguage({ source: 'en', target: 'pl' }, side, language)).toEqual(expectedPair);
});
