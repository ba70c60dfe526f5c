import { expect, it } from 'vitest';
import { createOwnDirectory } from '../test/createOwnDirectory';
import { addOwnSenses, removeSourceOnlyTranslations } from './addOwnSenses';
import { readOwnSenses } from './ownEntries';
import { addEdge, WordGraph } from './wordGraph';

function readFiles(files: Record<string, string>) {
  return readOwnSenses(createOwnDirectory('entries', files));
}

function listPolishEdges(text: string): string[] {
  const graph = new WordGraph('pl');
  addOwnSenses(graph, readFiles({ 'en-core.tsv': text }));
  const words = [...graph.vocabulary.values()].flat();
  return words.flatMap((word) => word.edges.map(({ target }) => `${word.text} ${target.text}`));
}

it('orders function files first, then by file name', () => {
  const senses = readFiles({
    'en-b.tsv': 'en\tpos\tpl\ncan\tadj\tc\n',
    'en-a.tsv': 'en\tpos\tpl\ncan\tn\tb\n',
    'en-function.tsv': 'en\tpos\tpl\ncan\tv\ta\n',
  });
  expect(senses.map(({ partOfSpeech }) => partOfSpeech)).toEqual(['verb', 'noun', 'adjective']);
});

it('reads a file with a byte order mark and CRLF line ends', () => {
  expect(listPolishEdges('\uFEFFen\tpos\tpl\r\ncat\tn\tkot\r\n')).toEqual(['kot cat']);
});

it('names the file and line of a row with a missing cell', () => {
  expect(() => readFiles({ 'en-a.tsv': 'en\tpos\tpl\ncat\tn\n' })).toThrow(
    'en-a.tsv:2: expected 3 cells, received 2',
  );
});

it('inverts a row and connects its cells', () => {
  expect(listPolishEdges('en\tpos\tpl\tcs\ncat\tn\tkot\tkočka\n')).toEqual(['kot cat', 'kot kočka']);
});

it('does not invert a grammar note', () => {
  expect(listPolishEdges('en\tpos\tpl\tde\nthe\tart\t(rodzajnik)\tder\n')).toEqual([]);
});

it('does not invert an inflected headword', () => {
  expect(listPolishEdges('en\tlemma\tpos\tpl\nwas\tbe\tv\tbył\n')).toEqual([]);
});

it("removes an open dictionary's edge to a dialect headword", () => {
  const graph = new WordGraph('en');
  const word = graph.getWord('always');
  for (const text of ['zawżdy', 'zawsze'])
    addEdge(word, { target: graph.getTranslation('pl', text), partOfSpeech: 'adverb', weight: 1 });

  removeSourceOnlyTranslations(graph, readFiles({ 'pl-dialect.tsv': 'pl\tpos\ten\nzawżdy\tadv\talways\n' }));

  expect(word.edges.map(({ target }) => target.text)).toEqual(['zawsze']);
});
