import type { Language } from '@glosa/domain';
import { useCallback } from 'react';
import { useDependencies, useLocalization } from './contexts';
import { useShowError, useShowToast } from './useToast';

/** Returns a function that pronounces text, and tells the user when it cannot. */
export function useSpeakText(): (text: string, language: Language) => void {
  const { speech } = useDependencies();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const showError = useShowError('common.errors.speechFailed');
  return useCallback(
    (text, language) => {
      speech.speakText(text, language).then((outcome) => {
        if (outcome === 'voiceMissing') showToast({ message: getText('common.voiceMissing'), isError: true });
      }, showError);
    },
    [getText, showError, showToast, speech],
  );
}
