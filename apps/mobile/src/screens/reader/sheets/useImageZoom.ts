import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../../theme/tokens';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Size {
  width: number;
  height: number;
}

/** Limits a translation to the part of the scaled image that lies outside the viewport. */
function clampTranslation(translation: number, scaledLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (scaledLength - viewportLength) / 2);
  return clamp(translation, -limit, limit);
}

/** Pinch, double-tap and pan for an image that is centered in the viewport. */
export function useImageZoom(
  image: Size,
  viewport: Size,
): { zoomGesture: ComposedGesture; zoomStyle: AnimatedStyle<ViewStyle> } {
  const scale = useSharedValue(1);
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);

  const zoomGesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        translationX.set(
          clampTranslation(translationX.get() + changeX, image.width * scale.get(), viewport.width),
        );
        translationY.set(
          clampTranslation(translationY.get() + changeY, image.height * scale.get(), viewport.height),
        );
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() =>
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: MOTION_DURATION_MS })),
      ),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampTranslation(translationX.get(), image.width * scale.get(), viewport.width) },
      { translateY: clampTranslation(translationY.get(), image.height * scale.get(), viewport.height) },
      { scale: scale.get() },
    ],
  }));
  return { zoomGesture, zoomStyle };
}
