import { expect, it } from 'vitest';
import { readSenseFiles } from '../test/readSenseFiles';

it('orders function files first, then by file name', () => {
  const senses = readSenseFiles({
    'en-b.tsv': 'en\tpos\tpl\ncan\tadj\tc\n',
    'en-a.tsv': 'en\tpos\tpl\ncan\tn\tb\n',
    'en-function.tsv': 'en\tpos\tpl\ncan\tv\ta\n',
  });
  expect(senses.map(({ partOfSpeech }) => partOfSpeech)).toEqual(['verb', 'noun', 'adjective']);
});

it('reads a file with a byte order mark and CRLF line ends', () => {
  expect(readSenseFiles({ 'en-a.tsv': '\uFEFFen\tpos\tpl\r\ncat\tn\tkot\r\n' })).toMatchObject([
    { language: 'en', headword: 'cat', cells: [{ language: 'pl', translations: ['kot'] }] },
  ]);
});

it('names the file and line of a row with a missing cell', () => {
  expect(() => readSenseFiles({ 'en-a.tsv': 'en\tpos\tpl\ncat\tn\n' })).toThrow(
    'en-a.tsv:2: expected 3 cells, received 2',
  );
});
