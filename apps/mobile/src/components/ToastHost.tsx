import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppStores } from '../hooks/contexts';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { DARK_THEME } from '../theme/themes';
import {
  CONTROL_HEIGHT,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADII,
  SCREEN_PADDING,
  SPACING,
} from '../theme/tokens';
import { ThemeContext } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar and the Reader's footer. */
const BOTTOM_OFFSET = 76;

/** A native modal covers the app's `ToastHost`, so a sheet renders this again with `showsErrorsOnly`. */
export function ToastView({ showsErrorsOnly }: { showsErrorsOnly?: boolean }): ReactNode {
  const { toast, inlineSheetHeight, hideToast } = useStore(useAppStores().toast);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  if (!toast || (showsErrorsOnly && !toast.isError)) return null;
  const { message, isError, action } = toast;
  const coveredHeight = Math.max(bottom + keyboardHeight, inlineSheetHeight);
  return (
    <ThemeContext value={DARK_THEME}>
      <View
        testID="toast"
        style={[
          styles.container,
          action ? styles.interactive : styles.inert,
          { bottom: Math.max(bottom + BOTTOM_OFFSET, coveredHeight + SPACING.sm) },
        ]}
      >
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.toast}>
          {isError && <Icon name="alert-circle" color="danger" />}
          <AppText role="alert" variant="labelMedium" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <AppText variant="labelStrong" color="accent">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </ThemeContext>
  );
}

/** Shows, announces and hides each toast. */
export function ToastHost(): ReactNode {
  const { toast, hideToast } = useStore(useAppStores().toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hideToast, toast]);

  return <ToastView />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: DARK_THEME.colors.border,
    borderRadius: RADII.control,
    backgroundColor: DARK_THEME.colors.surface,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
