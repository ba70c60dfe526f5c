import type { Language } from '@glosa/domain';
import { useCallback } from 'react';
import { logError } from '../services/logError';
import { useDependencies, useLocalization } from './contexts';
import { useShowToast } from './useToast';

/** Returns a function that pronounces text, and tells the user when it cannot. */
export function useSpeakText(): (text: string, language: Language) => void {
  const { speech } = useDependencies();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  return useCallback(
    (text, language) => {
      speech.speakText(text, language).then(
        (outcome) => {
          if (outcome === 'voiceMissing')
            showToast({ message: getText('common.voiceMissing'), isError: true });
        },
        (error: unknown) => {
          logError(error);
          showToast({ message: getText('common.errors.speechFailed'), isError: true });
        },
      );
    },
    [getText, showToast, speech],
  );
}
