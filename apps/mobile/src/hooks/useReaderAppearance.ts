import { useWindowDimensions } from 'react-native';
import type { PageThemeName } from '../stores/preferencesStore';
import { useTheme } from '../theme/useTheme';
import { usePreference } from './usePreference';

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 32;
const DEFAULT_FONT_SIZE = 18;

/** Page text does not follow the system's font scale, so that scale sets the default size. */
export function usePageFontSize(): [number, (fontSize: number) => void] {
  const [fontSize, setFontSize] = usePreference('fontSize');
  const scaledSize = Math.round(DEFAULT_FONT_SIZE * useWindowDimensions().fontScale);
  return [fontSize ?? Math.min(Math.max(scaledSize, MIN_FONT_SIZE), MAX_FONT_SIZE), setFontSize];
}

/** Follows the app's theme until the user chooses a page theme. */
export function usePageThemeName(): [PageThemeName, (name: PageThemeName) => void] {
  const [name, setName] = usePreference('pageTheme');
  const { isDark } = useTheme();
  return [name ?? (isDark ? 'dark' : 'light'), setName];
}
