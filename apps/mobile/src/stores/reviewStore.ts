import { reviewWord, undoWordReview, type ReviewAnswer, type SavedWord } from '@glosa/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { changeRecord } from '../services/records/changeRecord';
import type { UserSession } from '../services/session/userSession';

/** A card answered with "Again" returns after at most this many others, also in a long round. */
const REPEAT_DISTANCE = 6;

interface RoundAnswer {
  wordId: string;
  eventId: string;
  answer: ReviewAnswer;
}

/** One review round. Each answer is stored at once, so the user can leave at any card. */
export interface ReviewRoundState {
  cardCount: number;
  /** The words that are not yet known in this round. The first is the current card. */
  pendingWordIds: string[];
  isRevealed: boolean;
  answers: RoundAnswer[];
  revealCard: () => void;
  /** Ignored until the card is revealed. Rejects, and keeps the card, if the answer cannot be stored. */
  answerCard: (answer: ReviewAnswer) => Promise<void>;
  undoAnswer: () => Promise<void>;
}

export function countRepeatedWords(answers: RoundAnswer[]): number {
  return new Set(answers.filter(({ answer }) => answer === 'again').map(({ wordId }) => wordId)).size;
}

export function createReviewStore(session: UserSession, deck: SavedWord[]): StoreApi<ReviewRoundState> {
  let isWriting = false;

  /** Drops the second tap of a double tap, which arrives while the first is being stored. */
  async function runUnlessWriting(operation: () => Promise<void>): Promise<void> {
    if (isWriting) return;
    isWriting = true;
    await operation().finally(() => (isWriting = false));
  }

  return createStore((setState, getState) => ({
    cardCount: deck.length,
    pendingWordIds: deck.map((word) => word.id),
    isRevealed: false,
    answers: [],
    revealCard: () => setState({ isRevealed: true }),

    answerCard: (answer) =>
      runUnlessWriting(async () => {
        const { pendingWordIds, isRevealed, answers } = getState();
        const wordId = pendingWordIds[0];
        if (wordId === undefined || !isRevealed) return;
        const eventId = session.dependencies.createId();
        await changeRecord(session, 'word', wordId, (word, now) =>
          reviewWord(word, { id: eventId, answer }, now),
        );

        const remainingWordIds = pendingWordIds.slice(1);
        if (answer === 'again') remainingWordIds.splice(REPEAT_DISTANCE, 0, wordId);
        setState({
          pendingWordIds: remainingWordIds,
          isRevealed: false,
          answers: [...answers, { wordId, eventId, answer }],
        });
      }),

    undoAnswer: () =>
      runUnlessWriting(async () => {
        const { pendingWordIds, answers } = getState();
        const lastAnswer = answers.at(-1);
        if (!lastAnswer) return;
        const { wordId, eventId } = lastAnswer;
        await changeRecord(session, 'word', wordId, (word) => undoWordReview(word, eventId));
        setState({
          pendingWordIds: [wordId, ...pendingWordIds.filter((pendingId) => pendingId !== wordId)],
          isRevealed: true,
          answers: answers.slice(0, -1),
        });
      }),
  }));
}
