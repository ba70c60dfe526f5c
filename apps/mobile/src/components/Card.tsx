import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
}));
