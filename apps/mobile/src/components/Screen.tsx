import type { PropsWithChildren, ReactNode, RefAttributes } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../theme/themes';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ScreenProps extends PropsWithChildren {
  background?: ColorName;
  /** Drawn behind the content and under the status bar, such as a gradient. */
  backdrop?: ReactNode;
  /** Lets a grid use the whole width of a tablet. */
  isFullWidth?: boolean;
}

/** Keeps its content clear of the status bar, a side notch and the keyboard. Scrolling content adds the bottom inset. */
export function Screen({
  background = 'background',
  backdrop,
  isFullWidth,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors[background] }]}>
      {backdrop}
      <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={[styles.screen, !isFullWidth && styles.readableWidth]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The padded, scrolling body of a `Screen`. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & RefAttributes<ScrollView>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: bottom + SPACING.xl },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  readableWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING },
});
