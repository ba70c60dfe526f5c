import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../stores/preferencesStore';
import { useAppStores } from './contexts';
import { useShowError } from './useToast';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useAppStores();
  const showError = useShowError();
  const setValue = useCallback(
    // The persist middleware returns the promise of its storage write.
    (value: Preferences[Name]) =>
      void Promise.resolve(preferences.setState({ [name]: value })).catch(showError),
    [name, preferences, showError],
  );
  return [useStore(preferences, (state) => state[name]), setValue];
}
