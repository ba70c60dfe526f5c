import { estimateReadingMinutes, resolveLocator } from '@glosa/domain';
import type { BookManifest } from '../../services/books/bookFiles';
import { findChapterIndex } from '../../services/reader/bookSource';

export interface ChapterProgress {
  /** Undefined before the first contents entry. */
  chapterTitle: string | undefined;
  remainingMinutes: number;
}

export function getChapterProgress(manifest: BookManifest, positionLocator: string): ChapterProgress {
  const { toc, charCount } = manifest;
  const offset = resolveLocator(positionLocator, charCount);
  const chapterIndex = findChapterIndex(manifest, offset);
  const chapterEndOffset = toc[chapterIndex + 1]?.offset ?? charCount;
  return {
    chapterTitle: toc[chapterIndex]?.title,
    remainingMinutes: estimateReadingMinutes(chapterEndOffset - offset),
  };
}
