import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { calculateGridLayout, type GridLayout } from './gridLayout';

export function useGridLayout(): GridLayout {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return calculateGridLayout(width - left - right, Math.min(fontScale, MAX_FONT_SCALE));
}
