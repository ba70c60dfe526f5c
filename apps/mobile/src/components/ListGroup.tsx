import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';

/** A card of `ListRow`s with separators between them. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="labelStrong" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.sm },
  card: { borderRadius: RADII.card, backgroundColor: colors.surface },
  separator: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
