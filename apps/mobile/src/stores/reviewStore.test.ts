import type { ReviewAnswer } from '@glosa/domain';
import { expect, it, vi } from 'vitest';
import { createDictionarySession, createDictionaryWord } from '../../test/dictionaryFixtures';
import { countRepeatedWords, createReviewStore } from './reviewStore';

/** Each letter of `letters` is a word of the deck. */
async function startRound(letters: string) {
  const deck = [...letters].map((text) => createDictionaryWord({ text }));
  const session = await createDictionarySession(deck);
  const { getState } = createReviewStore(session, deck);
  return {
    session,
    getState,
    getFirstWord: () => session.tables.word.listRecords()[0],
    getPendingLetters: () =>
      getState()
        .pendingWordIds.map((id) => session.tables.word.getRecord(id)?.text)
        .join(''),
    async answerCards(...answers: ReviewAnswer[]) {
      for (const answer of answers) {
        getState().revealCard();
        await getState().answerCard(answer);
      }
    },
  };
}

it.each([
  ['knewIt', { needsReview: false, reviewCount: 1 }],
  ['again', { needsReview: true, reviewCount: 0 }],
] as const)('stores the answer %s', async (answer, expectedFields) => {
  const round = await startRound('a');
  await round.answerCards(answer);
  expect(round.getFirstWord()).toMatchObject({ ...expectedFields, reviewEvents: [{ answer }] });
});

it.each([
  ['a', 'a'],
  ['abc', 'bca'],
  ['abcdefghi', 'bcdefgahi'],
])('requeues the first card of %s after "Again"', async (letters, expectedLetters) => {
  const round = await startRound(letters);
  await round.answerCards('again');
  expect(round.getPendingLetters()).toBe(expectedLetters);
});

it('counts a word that was repeated twice as one repeated word', async () => {
  const round = await startRound('ab');
  await round.answerCards('again', 'knewIt', 'again', 'knewIt');
  expect(countRepeatedWords(round.getState().answers)).toBe(1);
});

it('restores the order and the review state when every answer is undone', async () => {
  const round = await startRound('abc');
  await round.answerCards('knewIt', 'again');

  await round.getState().undoAnswer();
  await round.getState().undoAnswer();

  expect(round.getPendingLetters()).toBe('abc');
  expect(round.getFirstWord()).toMatchObject({ needsReview: true, reviewCount: 0, dueAt: null });
});

it('counts a double tap once', async () => {
  const round = await startRound('ab');
  await Promise.all([round.answerCards('knewIt'), round.answerCards('knewIt')]);
  expect(round.getFirstWord()?.reviewCount).toBe(1);
});

it('ignores an answer to a card that is not revealed', async () => {
  const round = await startRound('ab');
  await round.getState().answerCard('knewIt');
  expect(round.getPendingLetters()).toBe('ab');
});

it('accepts the answer again after a failed write', async () => {
  const round = await startRound('ab');
  vi.spyOn(round.session.dependencies.recordStorage, 'writeRecords').mockRejectedValueOnce(
    new Error('disk full'),
  );
  await expect(round.answerCards('knewIt')).rejects.toThrow('disk full');

  await round.answerCards('knewIt');

  expect(round.getPendingLetters()).toBe('b');
  expect(round.getFirstWord()?.reviewCount).toBe(1);
});
