import { useState } from 'react';
import { useShowError } from '../../hooks/useToast';

interface AutosavedText {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Returns the props of a field that stores every change at once: no event is guaranteed to precede a back swipe or
 * the end of the process. The typed text overrides `storedText` until it is stored and the field loses focus.
 */
export function useAutosavedText(
  storedText: string,
  saveText: (text: string) => Promise<void>,
): AutosavedText {
  const showError = useShowError();
  const [draft, setDraft] = useState<string | null>(null);
  return {
    value: draft ?? storedText,
    onChangeText(text) {
      setDraft(text);
      saveText(text).catch(showError);
    },
    onBlur() {
      if (draft === null) return;
      // Retries a failed write.
      saveText(draft).then(
        () => setDraft((currentDraft) => (currentDraft === draft ? null : currentDraft)),
        showError,
      );
    },
  };
}
