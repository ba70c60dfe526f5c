import { expect, it } from 'vitest';
import { formatRows } from '../test/formatRows';
import { parseMuellerArticle } from './mueller';

it('joins the wrapped lines of a sense', () => {
  const article = 'door\n   _n.\n      1) дверь;\n      дверца\n      2) _перен. путь\n';
  expect(formatRows(parseMuellerArticle(article))).toEqual([
    'door noun дверь 0',
    'door noun дверца 1',
    'door noun путь 2',
  ]);
});

it('stops at the first example of a sense', () => {
  const article = 'door\n   _n.\n      1) дверь; open the door открыть дверь, отпереть\n';
  expect(formatRows(parseMuellerArticle(article))).toEqual(['door noun дверь 0']);
});
