import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';

export const SWIPE_ACTIVATION_DISTANCE = 10;
export const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** A swipe turns the page if this share of the width would be passed `FLING_SECONDS` after the release. */
const TURN_THRESHOLD = 0.2;
const FLING_SECONDS = 0.2;
const OVERSCROLL_RESISTANCE = 0.25;

interface PageSwipe {
  /** The slot in view. It is fractional during a swipe or a slide. */
  position: SharedValue<number>;
  swipeGesture: PanGesture;
}

/**
 * The UI thread decides each turn and the store follows, so swipes are not lost while JavaScript is busy.
 * `slotWidth` is negative for a book that is read from right to left.
 */
export function usePageSwipe(slotWidth: number): PageSwipe {
  const { source, readerStore } = useReader();
  const { actions } = readerStore;
  const position = useSharedValue(0);
  const targetSlot = useSharedValue(0);
  const startPosition = useSharedValue(0);
  const slotRange = useSharedValue({ min: -Infinity, max: Infinity });

  const minSlot = useReaderState(({ page, slot }) => (page.start === 0 ? slot : -Infinity));
  const maxSlot = useReaderState(({ page, slot }) => (page.end >= source.charCount ? slot + 1 : Infinity));
  useEffect(() => slotRange.set({ min: minSlot, max: maxSlot }), [maxSlot, minSlot, slotRange]);

  useEffect(
    () =>
      readerStore.subscribe(({ slideRequest }, previousState) => {
        if (!slideRequest || slideRequest === previousState.slideRequest) return;
        targetSlot.set(slideRequest.slot);
        position.set(withTiming(slideRequest.slot, SLIDE_TIMING));
      }),
    [position, readerStore, targetSlot],
  );

  const swipeGesture = useMemo(() => {
    const { loadNeighbors, turnToSlot } = actions;

    function clampSlot(slot: number): number {
      'worklet';
      return Math.min(Math.max(slot, slotRange.get().min), slotRange.get().max);
    }

    return Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
      .onStart(() => {
        startPosition.set(position.get());
        scheduleOnRN(loadNeighbors);
      })
      .onUpdate(({ translationX }) => {
        const draggedPosition = startPosition.get() - translationX / slotWidth;
        const clampedPosition = clampSlot(draggedPosition);
        position.set(clampedPosition + (draggedPosition - clampedPosition) * OVERSCROLL_RESISTANCE);
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const direction = Math.sign(-(translationX || velocityX) / slotWidth);
        const projectedDistance = (-(translationX + velocityX * FLING_SECONDS) / slotWidth) * direction;
        const isTurn = isCompleted && projectedDistance > TURN_THRESHOLD;
        const slot = clampSlot(targetSlot.get() + (isTurn ? direction : 0));
        targetSlot.set(slot);
        position.set(withTiming(slot, SLIDE_TIMING));
        scheduleOnRN(turnToSlot, slot);
      });
  }, [actions, position, slotRange, slotWidth, startPosition, targetSlot]);

  return { position, swipeGesture };
}
