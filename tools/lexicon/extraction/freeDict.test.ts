import { describe, expect, it } from 'vitest';
import { formatRows } from '../test/formatRows';
import {
  parsePiotrowskiArticle,
  parsePlainArticle,
  parseWikDictArticle,
  repairCzechLetterCase,
} from './freeDict';

describe('parseWikDictArticle', () => {
  it('skips definitions and stray sense numbers', () => {
    const article = 'klucz /klutʃ/ <n>\n1. key, wrench 2.\nnarzędzie\n 3.\ninne narzędzie\n2. clef\nznak\n';
    expect(formatRows(parseWikDictArticle(article))).toEqual([
      'klucz noun key 0',
      'klucz noun wrench 1',
      'klucz noun clef 2',
    ]);
  });

  it('reads the gender and pronunciation of the headword', () => {
    expect(parseWikDictArticle('Wasser /ˈvasɐ/ <n, neut>\nwoda\n')).toMatchObject([
      { gender: 'neuter', pronunciation: 'ˈvasɐ' },
    ]);
  });

  it('removes a stress mark', () => {
    expect(parseWikDictArticle('Wasser <n>\nвода\u0301\n')).toMatchObject([{ translation: 'вода' }]);
  });
});

describe('parsePlainArticle', () => {
  it('removes labels and glosses', () => {
    expect(formatRows(parsePlainArticle('key <n>\n [hud] tónina (skladby)\n'))).toEqual([
      'key noun tónina 0',
    ]);
  });
});

describe('repairCzechLetterCase', () => {
  it.each([
    ['vŠechno\nall', 'všechno\nall'],
    ['Škola\nschool', 'škola\nschool'],
    ['Švýcarsko\nSwitzerland', 'Švýcarsko\nSwitzerland'],
  ])('converts %j to %j', (article, expected) => {
    expect(repairCzechLetterCase(article)).toBe(expected);
  });
});

describe('parsePiotrowskiArticle', () => {
  it('gives nested idioms and phrasal verbs their own headwords', () => {
    const article =
      'run /rʌn/\nI.  <N> 1.  bieg\n 2.  on the run (:on the run)\n - w biegu\nII.  <V Phras>run away  uciekać\n';
    expect(formatRows(parsePiotrowskiArticle(article))).toEqual([
      'run noun bieg 0',
      'on the run null w biegu 0',
      'run away verb uciekać 0',
    ]);
  });
});
