import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/tokens';

/** The factor by which the system's font size enlarges interface text. */
export function useFontScale(): number {
  return Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE));
}
