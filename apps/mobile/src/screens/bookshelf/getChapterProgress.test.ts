import { expect, it } from 'vitest';
import { getChapterProgress } from './getChapterProgress';

const MANIFEST = {
  charCount: 50_000,
  sectionOffsets: [0],
  toc: [
    { title: 'Part 1', offset: 2000, depth: 0 },
    { title: 'Chapter 1', offset: 2000, depth: 1 },
    { title: 'Chapter 2', offset: 20_000, depth: 1 },
  ],
};

it.each([
  ['', undefined, 50],
  ['8000/50000', 'Chapter 1', 12],
  ['19990/50000', 'Chapter 1', 1],
  ['20000/50000', 'Chapter 2', 30],
])('resolves locator %j to %s with %d minutes left', (locator, chapterTitle, remainingMinutes) => {
  expect(getChapterProgress(MANIFEST, locator)).toEqual({ chapterTitle, remainingMinutes });
});
