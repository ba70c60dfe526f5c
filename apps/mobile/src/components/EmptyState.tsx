import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
}

/** An empty, no-match, offline or error state that fills its parent. The children are its buttons. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  refreshControl,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {illustration}
      {icon && (
        <View style={styles.iconBackground}>
          <Icon name={icon} size={52} color="accent" />
        </View>
      )}
      <View style={styles.column}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  iconBackground: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accentContainer,
  },
  column: { width: '100%', maxWidth: 312, gap: 10 },
}));
