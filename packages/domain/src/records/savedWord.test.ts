import { describe, expect, it } from 'vitest';
import { createUuid, USER_ID, WORD, WORD_ORIGIN } from '../../test/sampleRecords';
import type { ReviewAnswer } from './reviewEvent';
import {
  createSavedWord,
  createSavedWordId,
  getWordTranslation,
  mergeSavedWord,
  resaveWord,
  reviewWord,
  savedWordSchema,
  undoWordReview,
  updateSavedWord,
  type SavedWord,
} from './savedWord';

const DAY_MS = 86_400_000;

/** Gives one answer a week. The event ids are `createUuid(index)`. */
function createReviewedWord(answers: readonly ReviewAnswer[]): SavedWord {
  return answers.reduce(
    (word, answer, index) => reviewWord(word, { id: createUuid(index), answer }, (index + 1) * 7 * DAY_MS),
    WORD,
  );
}

describe('createSavedWordId', () => {
  it.each(['House', '“house,”', 'hou\u00ADse'])('treats %j as the same word', (text) => {
    expect(createSavedWordId(USER_ID, { source: 'en', target: 'pl' }, text)).toBe(WORD.id);
  });

  it('differs for another language pair', () => {
    expect(createSavedWordId(USER_ID, { source: 'en', target: 'cs' }, 'house')).not.toBe(WORD.id);
  });
});

describe('saving again', () => {
  const editedWord = updateSavedWord(WORD, { editedTranslation: 'chata', note: 'archaic' }, 2000);

  it('on another device keeps the typed translation and the note', () => {
    const copy = updateSavedWord(createSavedWord(USER_ID, WORD_ORIGIN, 3000), { translation: 'dom' }, 3000);
    const merged = mergeSavedWord(editedWord, copy);
    expect([getWordTranslation(merged), merged.note]).toEqual(['chata', 'archaic']);
  });

  it('restores a deleted word with a new date', () => {
    const deletedWord = updateSavedWord(editedWord, { deletedAt: 3000 }, 3000);
    expect(resaveWord(deletedWord, WORD_ORIGIN, 4000)).toMatchObject({
      deletedAt: null,
      createdAt: 4000,
      note: 'archaic',
    });
  });
});

describe('review state', () => {
  it.each([
    [[], { needsReview: true, reviewCount: 0, dueAt: null }],
    [['again'], { needsReview: true, reviewCount: 0, dueAt: null }],
    [['knewIt'], { needsReview: false, reviewCount: 1 }],
    [['knewIt', 'again'], { needsReview: true, reviewCount: 1, dueAt: null }],
    [['knewIt', 'again', 'knewIt'], { needsReview: false, reviewCount: 2 }],
  ] as const)('after %j is %j', (answers, expectedState) => {
    expect(createReviewedWord(answers)).toMatchObject(expectedState);
  });

  it('lengthens the interval with each known answer', () => {
    const firstIntervalMs = Number(createReviewedWord(['knewIt']).dueAt) - 7 * DAY_MS;
    const secondIntervalMs = Number(createReviewedWord(['knewIt', 'knewIt']).dueAt) - 14 * DAY_MS;
    expect(firstIntervalMs).toBeGreaterThanOrEqual(DAY_MS);
    expect(secondIntervalMs).toBeGreaterThan(firstIntervalMs);
  });

  it('follows the newest answer when the clock is behind', () => {
    const word = reviewWord(createReviewedWord(['knewIt']), { id: createUuid(9), answer: 'again' }, 0);
    expect(word.needsReview).toBe(true);
  });

  it('counts the answers of two devices once each', () => {
    const word = createReviewedWord(['knewIt']);
    const first = reviewWord(word, { id: createUuid(8), answer: 'knewIt' }, 10 * DAY_MS);
    const second = reviewWord(word, { id: createUuid(9), answer: 'knewIt' }, 10 * DAY_MS);
    expect(mergeSavedWord(first, second).reviewCount).toBe(3);
  });

  it('keeps an undo when a stale copy has the answer', () => {
    const word = createReviewedWord(['knewIt']);
    expect(mergeSavedWord(undoWordReview(word, createUuid(0)), word)).toMatchObject({
      needsReview: true,
      reviewCount: 0,
    });
  });

  it('stays valid after 60 known answers', () => {
    const word = createReviewedWord(Array.from({ length: 60 }, () => 'knewIt'));
    expect(savedWordSchema.parse(word).reviewCount).toBe(60);
  });
});
