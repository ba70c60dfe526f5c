import { LANGUAGES } from '@glosa/domain';
import { expect, it } from 'vitest';
import { decodeLexemes, decodeLinks, encodeWordRecord, type Lexeme, type Link } from './wordRecord';

const LEXEMES: Lexeme[] = [
  {
    lemma: 'Essen',
    partOfSpeech: 'noun',
    gender: 'neuter',
    pronunciation: 'ˈɛsn̩',
    isReference: false,
    commonness: 6.5,
    exactMatchBonus: -1,
  },
  {
    lemma: 'essen',
    partOfSpeech: null,
    gender: null,
    pronunciation: null,
    isReference: true,
    commonness: 0,
    exactMatchBonus: 20,
  },
];
const LINKS: Link[] = [
  { text: 'їжа', partOfSpeech: 'noun', weight: 1.25, ownRank: 1 },
  { text: 'прийом їжі', partOfSpeech: null, weight: 0, ownRank: 0 },
];

function encodeUkrainianLinks(links: Link[]): string {
  return encodeWordRecord(
    LEXEMES,
    LANGUAGES.map((language) => (language === 'uk' ? links : [])),
  );
}

it('decodes the encoded lexemes', () => {
  expect(decodeLexemes(encodeUkrainianLinks(LINKS))).toEqual(LEXEMES);
});

it('decodes the encoded links of a language', () => {
  expect(decodeLinks(encodeUkrainianLinks(LINKS), 'uk')).toEqual(LINKS);
});

it.each(['en', 'fr'] as const)('decodes no links from the empty line of %s', (language) => {
  expect(decodeLinks(encodeUkrainianLinks(LINKS), language)).toEqual([]);
});

it('decodes at most maxCount links', () => {
  expect(decodeLinks(encodeUkrainianLinks(LINKS), 'uk', 1)).toMatchObject([{ text: 'їжа' }]);
});

it.each([-1, 200, NaN])('refuses to encode the weight %d', (weight) => {
  expect(() => encodeUkrainianLinks([{ text: 'їжа', partOfSpeech: null, weight, ownRank: 0 }])).toThrow(
    RangeError,
  );
});
