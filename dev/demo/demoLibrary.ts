import type { ReviewEvent } from '@glosa/domain';

export interface DemoWord {
  /** Saved at its first occurrence in the book. */
  text: string;
  /** Stored as the user's own translation when the API has no entry, as with the fake API. Model-labelled. */
  typedTranslation: string;
  savedDaysAgo: number;
  /** One answer a day, from the day after the word was saved. */
  answers?: ReviewEvent['answer'][];
  note?: string;
}

export interface DemoBook {
  /** Finds the book in the catalog. */
  query: string;
  shelfName?: string;
  /** Omitted for an unread book. */
  reading?: { percent: number; openedDaysAgo: number };
  words?: DemoWord[];
}

/** From 13 days ago to today: a streak of nine days. */
export const DAILY_PAGE_COUNTS = [34, 52, 41, 63, 0, 28, 57, 74, 46, 22, 68, 85, 49, 17];

export const DEMO_BOOKS: DemoBook[] = [
  {
    query: 'Adventures in Wonderland',
    shelfName: 'Easy reads',
    reading: { percent: 62, openedDaysAgo: 0 },
    words: [
      { text: 'puppy', typedTranslation: 'szczeniak', savedDaysAgo: 7, answers: ['knewIt', 'knewIt'] },
      { text: 'pebbles', typedTranslation: 'kamyki', savedDaysAgo: 7, answers: ['again', 'knewIt'] },
      {
        text: 'thimble',
        typedTranslation: 'naparstek',
        savedDaysAgo: 5,
        answers: ['again'],
        note: 'Sounds like “thumb”.',
      },
      { text: 'chimney', typedTranslation: 'komin', savedDaysAgo: 3, answers: ['knewIt'] },
      { text: 'mushroom', typedTranslation: 'grzyb', savedDaysAgo: 2 },
      { text: 'raven', typedTranslation: 'kruk', savedDaysAgo: 0 },
    ],
  },
  {
    query: 'Adventures of Sherlock Holmes',
    shelfName: 'Detectives',
    reading: { percent: 24, openedDaysAgo: 1 },
    words: [
      { text: 'clumsy', typedTranslation: 'niezdarny', savedDaysAgo: 6, answers: ['knewIt'] },
      { text: 'armchair', typedTranslation: 'fotel', savedDaysAgo: 6, answers: ['knewIt', 'knewIt'] },
      { text: 'obstinacy', typedTranslation: 'upór', savedDaysAgo: 4, answers: ['again', 'again'] },
      { text: 'cellar', typedTranslation: 'piwnica', savedDaysAgo: 1 },
    ],
  },
  {
    query: 'Moby Dick',
    reading: { percent: 5, openedDaysAgo: 3 },
    words: [
      { text: 'harpoon', typedTranslation: 'harpun', savedDaysAgo: 3, answers: ['knewIt'] },
      { text: 'whale', typedTranslation: 'wieloryb', savedDaysAgo: 3 },
    ],
  },
  {
    query: 'Buster Bear',
    shelfName: 'Easy reads',
    reading: { percent: 100, openedDaysAgo: 8 },
    words: [
      { text: 'claws', typedTranslation: 'pazury', savedDaysAgo: 13, answers: ['again', 'knewIt', 'knewIt'] },
      { text: 'trout', typedTranslation: 'pstrąg', savedDaysAgo: 12, answers: ['knewIt', 'knewIt'] },
      { text: 'pail', typedTranslation: 'wiadro', savedDaysAgo: 10, answers: ['knewIt'] },
    ],
  },
  { query: 'Songs of Innocence', reading: { percent: 100, openedDaysAgo: 11 } },
  { query: 'Wisdom of Father Brown', shelfName: 'Detectives' },
  { query: 'Persuasion' },
];
