import { expect, it } from 'vitest';
import { readSenseFiles } from '../test/readSenseFiles';
import { addOwnSenses, excludeSourceOnlyHeadwords } from './addOwnSenses';
import { WordGraph } from './wordGraph';

function listPolishEdges(text: string): string[] {
  const graph = new WordGraph('pl');
  addOwnSenses(graph, readSenseFiles({ 'en-core.tsv': text }));
  const words = [...graph.vocabulary.values()].flat();
  return words.flatMap((word) => graph.listEdges(word).map(({ target }) => `${word.text} ${target.text}`));
}

it('inverts a row and connects its cells', () => {
  expect(listPolishEdges('en\tpos\tpl\tcs\ncat\tn\tkot\tkočka\n')).toEqual(['kot cat', 'kot kočka']);
});

it('does not invert a grammar note', () => {
  expect(listPolishEdges('en\tpos\tpl\tde\nthe\tart\t(rodzajnik)\tder\n')).toEqual([]);
});

it('does not invert an inflected headword', () => {
  expect(listPolishEdges('en\tlemma\tpos\tpl\nwas\tbe\tv\tbył\n')).toEqual([]);
});

it("drops an open dictionary's edge to a dialect headword", () => {
  const graph = new WordGraph('en');
  excludeSourceOnlyHeadwords(
    graph,
    readSenseFiles({ 'pl-dialect.tsv': 'pl\tpos\ten\nzawżdy\tadv\talways\n' }),
  );
  const word = graph.ensureWord('always');

  for (const text of ['zawżdy', 'zawsze']) {
    const target = graph.translations.ensureTranslation('pl', text);
    graph.addEdge(word, { target, partOfSpeech: 'adverb', weight: 1 });
  }

  expect(graph.listEdges(word).map(({ target }) => target.text)).toEqual(['zawsze']);
});
