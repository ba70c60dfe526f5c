import { resolveLocator, type Book } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useLocalization } from '../../../hooks/contexts';
import { isOffsetOnPage } from '../../../stores/readerStore';
import { RADII, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { useReader, useReaderState } from '../readerContext';
import { usePageFrame } from '../usePageFrame';

/** Offers the position of `book`, which another device has stored. The page moves only if the user accepts. */
export function RemotePositionBanner({ book }: { book: Book }): ReactNode {
  const styles = useStyles();
  const { getText, formatPercent } = useLocalization();
  const { source, readerStore } = useReader();
  const { footerHeight, textArea } = usePageFrame();
  const sideMargin = textArea.left - SPACING.md;
  const offset = resolveLocator(book.positionLocator, source.charCount);
  const isOnPage = useReaderState(({ page }) => isOffsetOnPage(page, offset));
  const [isDismissed, setIsDismissed] = useState(false);
  if (isOnPage || isDismissed) return null;
  return (
    <View style={[styles.banner, { bottom: footerHeight, left: sideMargin, right: sideMargin }]}>
      <AppText role="alert" variant="labelMedium" style={styles.message}>
        {getText('reader.position.otherDevice', { percent: formatPercent(book.progressPercent) })}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={getText('reader.position.jump')}
        onPress={() => void readerStore.actions.jumpTo(offset)}
      />
      <IconButton
        icon="close"
        iconSize={20}
        color="textMuted"
        label={getText('common.close')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.18)',
  },
  message: { flex: 1, marginRight: SPACING.sm },
}));
