import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface BottomBarProps extends PropsWithChildren {
  icon: ReactNode;
  action: ReactNode;
}

/** A status bar above the tabs. It takes its height from the end of the list, so no book moves when it appears. */
export function BottomBar({ icon, action, children }: BottomBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {icon}
        <View style={styles.content}>{children}</View>
        {action}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, marginLeft: SPACING.md },
}));
