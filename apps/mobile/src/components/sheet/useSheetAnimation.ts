import type { ModalProps } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useDependencies } from '../../hooks/contexts';
import { MOTION_DURATION_MS } from '../../theme/tokens';

/** react-native-modal replaces a duration of 0 with its default. */
const INSTANT_DURATION_MS = 1;

export function useSheetAnimation(): Partial<ModalProps> {
  const { hasNativeAnimationDriver } = useDependencies();
  const durationMs = useReducedMotion() ? INSTANT_DURATION_MS : MOTION_DURATION_MS;
  return {
    useNativeDriver: hasNativeAnimationDriver,
    animationInTiming: durationMs,
    animationOutTiming: durationMs,
    backdropTransitionInTiming: durationMs,
    backdropTransitionOutTiming: durationMs,
  };
}
