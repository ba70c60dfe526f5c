import { createEmptyCard, fsrs, Rating, type Card } from 'ts-fsrs';
import { z } from 'zod';
import { timestampSchema } from './fieldGroups';

export const reviewEventSchema = z.object({
  id: z.uuid(),
  answer: z.enum(['again', 'knewIt']),
  reviewedAt: timestampSchema,
  /** Undo marks an event instead of removing it, so that a merge cannot bring it back. */
  isUndone: z.boolean(),
});
export type ReviewEvent = z.infer<typeof reviewEventSchema>;
export type ReviewAnswer = ReviewEvent['answer'];

interface ReviewState {
  needsReview: boolean;
  reviewCount: number;
  /** When a known word is due again; null while `needsReview` is true. */
  dueAt: number | null;
}

// A review round repeats "Again" cards itself, so the scheduler's same-day learning steps are off.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

/** Returns the union of both lists in chronological order. */
export function mergeReviewEvents(first: ReviewEvent[], second: ReviewEvent[]): ReviewEvent[] {
  const eventsById = new Map<string, ReviewEvent>();
  for (const event of [...first, ...second]) {
    if (!eventsById.get(event.id)?.isUndone) eventsById.set(event.id, event);
  }
  return [...eventsById.values()].sort(
    (left, right) => left.reviewedAt - right.reviewedAt || (left.id < right.id ? -1 : 1),
  );
}

function calculateDueTimestamp(events: ReviewEvent[]): number {
  let card: Card = createEmptyCard(0);
  for (const { answer, reviewedAt } of events) {
    card = scheduler.next(card, reviewedAt, answer === 'again' ? Rating.Again : Rating.Good).card;
  }
  return card.due.getTime();
}

/** `events` must be in chronological order. */
export function calculateReviewState(events: ReviewEvent[]): ReviewState {
  const activeEvents = events.filter((event) => !event.isUndone);
  const needsReview = activeEvents.at(-1)?.answer !== 'knewIt';
  return {
    needsReview,
    reviewCount: activeEvents.filter((event) => event.answer === 'knewIt').length,
    dueAt: needsReview ? null : calculateDueTimestamp(activeEvents),
  };
}
