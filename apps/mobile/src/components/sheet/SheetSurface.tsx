import type { PropsWithChildren, ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocalization } from '../../hooks/contexts';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Touchable } from '../Touchable';

const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 70;
/** Points a second. */
const DISMISS_VELOCITY = 600;

interface SheetSurfaceProps extends PropsWithChildren {
  /** Dragging this part down closes the sheet. The children are below it, and can scroll. */
  draggableContent: ReactNode;
  onClose: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  isFullHeight?: boolean;
}

export function SheetSurface({
  draggableContent,
  onClose,
  onLayout,
  isFullHeight,
  children,
}: SheetSurfaceProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .failOffsetX([-2 * DRAG_ACTIVATION_DISTANCE, 2 * DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onClose);
      // A dismissed sheet returns after its closing animation, in case it was opened again meanwhile.
      dragOffset.set(
        withDelay(isDismissed ? 2 * MOTION_DURATION_MS : 0, withTiming(0, { duration: MOTION_DURATION_MS })),
      );
    });

  return (
    <Animated.View
      onLayout={onLayout}
      onAccessibilityEscape={onClose}
      style={[styles.surface, isFullHeight && styles.fullHeight, { paddingBottom: bottom }, dragStyle]}
    >
      <GestureDetector gesture={dragGesture} touchAction="pan-x">
        <View collapsable={false}>
          <Touchable
            aria-label={getText('common.close')}
            hitSlop={SPACING.md}
            onPress={() => onClose()}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Touchable>
          {draggableContent}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: '0 -6px 24px rgba(0, 0, 0, 0.16)',
  },
  fullHeight: { flexGrow: 1 },
  handleTarget: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  handle: { width: 36, height: 5, borderRadius: RADII.full, backgroundColor: colors.border },
}));
