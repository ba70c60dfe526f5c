import { describe, expect, it } from 'vitest';
import type { PairRow } from '../tables';
import { parseBilingualTransducer } from './apertium';
import { findCognates } from './cognates';
import { parseDingArticle, parsePiotrowskiArticle, parsePlainArticle, parseWikDictArticle } from './freeDict';
import { parseMuellerArticle } from './mueller';

function formatRows(rows: PairRow[]): string[] {
  return rows.map((row) => `${row.headword} ${row.partOfSpeech} ${row.translation} ${row.rank}`);
}

describe('parseWikDictArticle', () => {
  it('skips definitions and stray sense numbers', () => {
    const article = 'klucz /klutʃ/ <n>\n1. key, wrench 2.\nnarzędzie\n 3.\ninne narzędzie\n2. clef\nznak\n';
    expect(formatRows(parseWikDictArticle(article))).toEqual([
      'klucz noun key 0',
      'klucz noun wrench 1',
      'klucz noun clef 2',
    ]);
  });

  it('reads gender and pronunciation, and removes stress marks', () => {
    expect(parseWikDictArticle('Wasser /ˈvasɐ/ <n, neut>\nвода\u0301\n')).toMatchObject([
      { gender: 'neuter', pronunciation: 'ˈvasɐ', translation: 'вода' },
    ]);
  });
});

describe('parsePlainArticle', () => {
  it('removes labels and glosses', () => {
    expect(formatRows(parsePlainArticle('key <n>\n [hud] tónina (skladby)\n'))).toEqual([
      'key noun tónina 0',
    ]);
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

describe('parseDingArticle', () => {
  it('removes object placeholders', () => {
    expect(formatRows(parseDingArticle('open sth. /x/ <v>\netw. öffnen <v, trans>\n'))).toEqual([
      'open verb öffnen 3',
    ]);
  });

  it('moves the stress mark before its syllable', () => {
    expect(parseDingArticle('alarm /ɐlˈɑːm/\nAlarm <masc>\n')).toMatchObject([{ pronunciation: 'əˈlɑːm' }]);
  });

  it('leaves out a plural', () => {
    expect(parseDingArticle('doors /dˈɔːz/\nTüren <pl>\n')).toEqual([]);
  });
});

describe('parseMuellerArticle', () => {
  it('joins wrapped lines and stops at the first example', () => {
    const article =
      'door\n   _n.\n      1) дверь;\n      дверца; open the door открыть дверь, отпереть\n      2) _перен. путь\n';
    expect(formatRows(parseMuellerArticle(article))).toEqual([
      'door noun дверь 0',
      'door noun дверца 1',
      'door noun путь 2',
    ]);
  });
});

describe('parseBilingualTransducer', () => {
  it('lists word pairs and skips a regular expression', () => {
    const transitions = [
      '0 1 a y',
      '1 2 n @0@',
      '2 3 d @0@',
      '3 4 <cnjcoo> <cnjcoo>',
      '0 5 x x',
      '5 5 x x',
      '5 4 <n> <n>',
      '4',
    ];
    const attText = transitions.join('\n').replaceAll(' ', '\t');
    expect(formatRows(parseBilingualTransducer(attText))).toEqual(['and conjunction y 0']);
  });
});

describe('findCognates', () => {
  it('respells a Russian word into a Ukrainian stem', () => {
    expect(findCognates(['экскурсия'], ['екскурсія'])).toMatchObject([{ translation: 'екскурсія' }]);
  });

  it('drops a word that has no Ukrainian stem', () => {
    expect(findCognates(['лошадь'], ['кінь'])).toEqual([]);
  });
});
