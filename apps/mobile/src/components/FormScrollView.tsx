import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { ScreenScrollView } from './Screen';
import { SPACING } from '../theme/tokens';

const MAX_FORM_WIDTH = 460;
/** In a shorter view, as in landscape, scrolling to the end would hide the focused field. */
const MIN_AUTO_SCROLL_HEIGHT = 260;

/** Scrolls to its end when the keyboard shortens it, so that the fields and their button stay visible. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const heightRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isShortened = layout.height < heightRef.current;
    if (isShortened && layout.height >= MIN_AUTO_SCROLL_HEIGHT) scrollViewRef.current?.scrollToEnd();
    heightRef.current = layout.height;
  }

  return (
    <ScreenScrollView ref={scrollViewRef} onLayout={handleLayout} contentContainerStyle={styles.content}>
      {children}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
});
