import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { joinDetails } from '../../../locales/formatWord';
import { findChapterTitle } from '../../../services/reader/bookSource';
import { FONTS, MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { useReader } from '../readerContext';
import { useFormatOffset } from '../useFormatOffset';

interface ExcerptRowProps extends PropsWithChildren {
  offset: number;
  onPress: () => void;
  accessory?: ReactNode;
}

/** A passage of the book, under its percentage and chapter. */
export function ExcerptRow({ offset, onPress, accessory, children }: ExcerptRowProps): ReactNode {
  const styles = useStyles();
  const { source } = useReader();
  const formatOffset = useFormatOffset();
  return (
    <View style={styles.row}>
      <Touchable testID="reader-excerpt" onPress={() => onPress()} style={styles.texts}>
        <AppText variant="captionStrong" color="textMuted" numberOfLines={1}>
          {joinDetails([formatOffset(offset), findChapterTitle(source, offset)])}
        </AppText>
        <AppText numberOfLines={3} style={styles.excerpt}>
          {children}
        </AppText>
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, paddingVertical: SPACING.md },
  excerpt: { fontFamily: FONTS.serif },
}));
