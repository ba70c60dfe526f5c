import type { Language } from '@glosa/domain';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { ShowSheet } from '../sheets/sheetRequest';
import { usePageFrame } from '../usePageFrame';
import { PageSlides } from './PageSlides';
import { usePageShift } from './usePageShift';
import { SLIDE_TIMING, usePageSwipe } from './usePageSwipe';
import { usePageTouch } from './usePageTouch';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'fa', 'he', 'ur', 'yi'];

interface PagerProps {
  bookLanguage: string;
  sourceLanguage: Language | null;
  translationSheetHeight: number;
  onShowSheet: ShowSheet;
}

/** Each render of a `GestureDetector` reconfigures its native handlers, so a page turn renders only `PageSlides`. */
export const Pager = memo(function Pager({
  bookLanguage,
  sourceLanguage,
  translationSheetHeight,
  onShowSheet,
}: PagerProps) {
  const { width, height } = usePageFrame();

  const pageShift = usePageShift(translationSheetHeight);
  const shift = useSharedValue(0);
  useEffect(() => shift.set(withTiming(pageShift, SLIDE_TIMING)), [pageShift, shift]);

  const isRightToLeft = RIGHT_TO_LEFT_LANGUAGES.includes(bookLanguage);
  const slotWidth = isRightToLeft ? -width : width;
  const { position, swipeGesture } = usePageSwipe(slotWidth);
  const touchGestures = usePageTouch(sourceLanguage ?? bookLanguage, pageShift, onShowSheet, isRightToLeft);
  const gesture = useMemo(() => Gesture.Race(swipeGesture, ...touchGestures), [swipeGesture, touchGestures]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, { height }]}>
        <PageSlides sourceLanguage={sourceLanguage} slotWidth={slotWidth} position={position} shift={shift} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
