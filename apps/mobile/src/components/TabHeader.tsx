import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

/** The large title of a tab. The children are its actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
  },
  title: { flex: 1 },
});
