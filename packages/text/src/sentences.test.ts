import { describe, expect, it } from 'vitest';
import { findSentence, splitSentences } from './sentences';

function findContext(text: string, word: string, maxLength = 300): string {
  const wordStart = text.indexOf(word);
  const { start, end } = findSentence(text, { start: wordStart, end: wordStart + word.length }, maxLength);
  return text.slice(start, end);
}

describe('splitSentences', () => {
  it.each([
    ['One. Two!  Three?', ['One.', 'Two!', 'Three?']],
    ['“Go!” she said. “Now.” He went.', ['“Go!” she said.', '“Now.”', 'He went.']],
    ['H. G. Wells wrote it. So did I. Really.', ['H. G. Wells wrote it.', 'So did I.', 'Really.']],
    ['Він пішов. — Куди?', ['Він пішов.', '— Куди?']],
    ['  ', []],
  ])('splits %j', (text, expected) => {
    expect(splitSentences(text).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});

describe('findSentence', () => {
  it('does not end a sentence at a title', () => {
    expect(findContext('He met Mr. Darcy today. She left.', 'today')).toBe('He met Mr. Darcy today.');
  });

  it('cuts a long sentence at spaces around the selection', () => {
    const text = `${'before '.repeat(80)}house ${'after '.repeat(80)}`;
    expect(findContext(text, 'house', 30)).toBe('before house after after');
  });

  it('keeps a selection at the end of a long sentence', () => {
    expect(findContext(`${'before '.repeat(80)}house.`, 'house', 20)).toBe('before before house.');
  });
});
