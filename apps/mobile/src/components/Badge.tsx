import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/themes';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

const TONES = {
  neutral: { background: 'surface', foreground: 'textMuted' },
  accent: { background: 'accentContainer', foreground: 'accent' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type BadgeTone = keyof typeof TONES;

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.full },
});
