import { estimateReadingMinutes, resolveLocator } from '@glosa/domain';
import type { BookManifest } from '../../services/books/bookFiles';
import { findChapterIndex } from '../../services/reader/bookSource';

export interface ChapterProgress {
  /** Undefined before the first contents entry. */
  chapterTitle: string | undefined;
  /** To the end of the chapter, or to the end of the book without a `chapterTitle`. */
  remainingMinutes: number;
}

export function getChapterProgress(manifest: BookManifest, positionLocator: string): ChapterProgress {
  const { toc, charCount } = manifest;
  const offset = resolveLocator(positionLocator, charCount);
  const chapterIndex = findChapterIndex(manifest, offset);
  const chapter = toc[chapterIndex];
  const nextChapter = chapter && toc[chapterIndex + 1];
  return {
    chapterTitle: chapter?.title,
    remainingMinutes: estimateReadingMinutes((nextChapter?.offset ?? charCount) - offset),
  };
}
