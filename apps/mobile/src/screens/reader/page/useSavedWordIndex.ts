import type { Language } from '@glosa/domain';
import { useDeferredValue, useMemo } from 'react';
import { usePreference } from '../../../hooks/usePreference';
import { useRecordList } from '../../../hooks/useRecords';
import { createSavedWordIndex, type SavedWordIndex } from '../../../services/reader/savedWordIndex';

/** Returns null when there is nothing to underline. The index is built after the page has been drawn. */
export function useSavedWordIndex(language: Language | null): SavedWordIndex | null {
  const [isEnabled] = usePreference('underlinesSavedWords');
  const { records } = useRecordList('word');
  const words = useDeferredValue(isEnabled && records.length > 0 ? records : null, null);
  return useMemo(() => words && language && createSavedWordIndex(words, language), [language, words]);
}
