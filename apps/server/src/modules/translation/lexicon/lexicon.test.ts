import { translateText, type LexiconStore, type LexiconTable } from '@glosa/translator';
import { expect, it } from 'vitest';
import { LEXICON_PATH } from '../../../paths';
import { lexicon } from '../test/lookUpText';
import { Lexicon } from './lexicon';

it('lists every key that a look-up reads', () => {
  const store = lexicon.createStore({ source: 'uk', target: 'en' });
  const keysByTable: Partial<Record<LexiconTable, Set<string>>> = {};
  const isListed = (table: LexiconTable, key: string) =>
    (keysByTable[table] ??= new Set(lexicon.listKeys('uk', table))).has(key);
  const listedStore: LexiconStore = {
    pair: store.pair,
    getEntries: (key) => (isListed('entries', key) ? store.getEntries(key) : []),
    getValue: (table, key) => (isListed(table, key) ? store.getValue(table, key) : null),
  };
  expect(translateText(listedStore, 'ночі')).toEqual(translateText(store, 'ночі'));
});

it('carries the license notices', () => {
  expect(lexicon.getNotices()).toContain('FreeDict');
});

it('names the build command when the file is missing', () => {
  expect(() => new Lexicon(`${LEXICON_PATH}.missing`)).toThrow('npm run lexicon:build');
});
