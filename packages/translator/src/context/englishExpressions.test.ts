import { describe, expect, it } from 'vitest';
import { createEntry, findMarkedClause, tapMarkedWord, type TestLexicon } from '../../test/contextFixtures';
import { listEnglishHeadWords } from './englishExpressions';
import { listHeadKeys } from './findExpression';

const LEXICON: TestLexicon = {
  language: 'en',
  listHeadWords: listEnglishHeadWords,
  entries: [
    createEntry('hand', 'noun', 'hands'),
    createEntry('hand', 'verb', 'hands handed'),
    ...Object.entries({
      give: 'gave given',
      put: 'puts',
      make: 'made',
      turn: 'turned',
      walk: 'walked',
      go: 'went',
      come: 'came',
      rely: 'relied',
      look: 'looked',
      run: 'ran',
      use: 'used',
      have: 'had',
    }).map(([lemma, forms]) => createEntry(lemma, 'verb', forms)),
  ],
  expressions: [
    createEntry('give up', 'phrasalVerb', 'gave given', true),
    createEntry('put on', 'phrasalVerb', 'puts', true),
    createEntry('put up', 'phrasalVerb', 'puts', true),
    createEntry('make up', 'phrasalVerb', 'made', true),
    createEntry('turn down', 'phrasalVerb', 'turned', true),
    createEntry('hand over', 'phrasalVerb', 'hands handed', true),
    createEntry('walk up', 'phrasalVerb', 'walked'),
    createEntry('go on', 'phrasalVerb', 'went'),
    createEntry('come in', 'phrasalVerb', 'came'),
    createEntry('rely on', 'phrasalVerb', 'relied'),
    createEntry('look after', 'phrasalVerb', 'looked'),
    createEntry('put up with', 'phrasalVerb', 'puts'),
    createEntry('run out of', 'phrasalVerb', 'ran'),
    createEntry("make up one's mind", 'idiom', 'made'),
    ...[
      'in spite of',
      'used to',
      'had better',
      'would rather',
      'at all',
      'a little',
      'by and by',
      'by oneself',
    ].map((lemma) => createEntry(lemma, 'idiom')),
  ],
};

describe('English expressions', () => {
  it.each([
    ['I had nearly *given up hope.', 'given up = give up'],
    ['She *gave it up.', 'gave … up = give up'],
    ['She gave it *up.', 'gave … up = give up'],
    ['He *put his coat on and left.', 'put … on = put on'],
    ['He put his old coat *on again.', 'put … on = put on'],
    ['He put *on his coat.', 'put on = put on'],
    ['She went *on reading.', 'went on = go on'],
    ['We relied *on the map.', 'relied on = rely on'],
    ['You must *hand it over.', 'hand … over = hand over'],
    ['*In spite of the rain, we went.', 'In spite of = in spite of'],
    ['We went in spite *of the rain.', 'in spite of = in spite of'],
    ['By *and by it grew dark.', 'By and by = by and by'],
    ['She lives by *herself.', 'by herself = by oneself'],
    ['We used *to swim here.', 'used to = used to'],
    ['You *had better go.', 'had better = had better'],
    ['I would *rather stay.', 'would rather = would rather'],
  ])('finds the expression in "%s"', (text, expected) => {
    expect(tapMarkedWord(LEXICON, text)).toBe(expected);
  });

  it.each(['made', 'up', 'her', 'mind'])('prefers the longest expression on a tap on "%s"', (word) => {
    const text = 'Ann made up her mind.'.replace(word, `*${word}`);

    expect(tapMarkedWord(LEXICON, text)).toBe("made up her mind = make up one's mind");
  });

  it.each([
    'They *walked up the hill.',
    'They walked *up the hill.',
    'He *walked up and down.',
    'We *turned down a narrow street.',
    'He *put his hand on her shoulder.',
    'He *put the book of poems on.',
    'She *came in the morning.',
    'They *went on foot.',
    'He *ran out of the room.',
    'She passed a thin *hand over.',
    'He gave me a *look after dinner.',
    'Whatever she *gave, up it went.',
    'He was *used to the cold.',
    'We *use to the full what we have.',
    'We *have better maps.',
    'She looked at *all the books.',
    'There lived a *little girl.',
  ])('finds no expression in "%s"', (text) => {
    expect(tapMarkedWord(LEXICON, text)).toBeNull();
  });

  it('does not count the object as a part of the expression', () => {
    expect(tapMarkedWord(LEXICON, 'He put his *coat on.')).toBeNull();
  });

  it('needs no other look-up for a content word', () => {
    expect(listHeadKeys(findMarkedClause('There stood the old *house of my aunt.'), 'en')).toEqual([]);
  });
});
