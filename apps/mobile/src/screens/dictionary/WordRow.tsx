import { getWordTranslation, type SavedWord } from '@glosa/domain';
import { memo, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/contexts';
import { formatLanguagePair, joinDetails } from '../../locales/formatWord';
import { formatRelativeDate } from '../../locales/formatWordDate';
import { hasTranslation, isDueForReview } from '../../services/dictionary/reviewDeck';
import { MAX_FONT_SCALE, SCREEN_PADDING, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const TEXT_HEIGHT = TEXT_STYLES.serifTitle.lineHeight + TEXT_STYLES.label.lineHeight;

/** All rows have one height, so that the list can jump to any offset without measuring. */
export function useWordRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)) + 2 * SPACING.md;
}

interface WordRowProps {
  word: SavedWord;
  now: number;
  height: number;
  onOpen: (word: SavedWord) => void;
  onDelete: (word: SavedWord) => void;
  /** The row's horizontal offset, which the swipe list passes in. */
  swipeAnimatedValue?: Animated.Value;
}

export const WordRow = memo(function WordRow({
  word,
  now,
  height,
  onOpen,
  onDelete,
  swipeAnimatedValue,
}: WordRowProps): ReactNode {
  const styles = useStyles();
  const localization = useLocalization();
  const { getText } = localization;
  const isDue = isDueForReview(word, now);
  const isPending = word.lookupStatus === 'pending';
  const translation =
    getWordTranslation(word) ||
    getText(isPending ? 'dictionary.translationPending' : 'dictionary.translationMissing');
  const pair = formatLanguagePair({ source: word.sourceLang, target: word.targetLang });
  const date = formatRelativeDate(word.createdAt, now, localization);
  // Cancels the swipe for the word and its translation, so that the user sees what Delete applies to.
  const pinnedStyle = swipeAnimatedValue && {
    transform: [{ translateX: Animated.multiply(swipeAnimatedValue, -1) }],
  };
  return (
    // A pressed row is translucent, and would show the Delete button behind it without this background.
    <View style={styles.background}>
      <Touchable
        testID="dictionary-word"
        aria-label={joinDetails([
          word.text,
          translation,
          isDue && getText('dictionary.filters.needsReview'),
          pair,
          date,
        ])}
        accessibilityActions={[{ name: 'delete', label: getText('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete(word);
        }}
        onPress={() => onOpen(word)}
        style={[styles.row, { height }]}
      >
        <View style={styles.line}>
          <Animated.View style={[styles.leading, pinnedStyle]}>
            <AppText variant="serifTitle" numberOfLines={1} style={styles.shrinkable}>
              {word.text}
            </AppText>
            {isDue && (
              <View>
                <Badge label={getText('dictionary.reviewBadge')} tone="warning" />
              </View>
            )}
          </Animated.View>
          <View style={styles.trailing}>
            <AppText variant="captionStrong" color="textMuted">
              {pair}
            </AppText>
          </View>
        </View>
        <View style={styles.line}>
          <Animated.View style={[styles.leading, pinnedStyle]}>
            {!hasTranslation(word) && (
              <Icon name={isPending ? 'time-outline' : 'pencil-outline'} size={14} color="textMuted" />
            )}
            <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.shrinkable}>
              {translation}
            </AppText>
          </Animated.View>
          <View style={styles.trailing}>
            <AppText variant="caption" color="textMuted">
              {date}
            </AppText>
          </View>
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  background: { paddingLeft: SCREEN_PADDING, backgroundColor: colors.background },
  row: {
    justifyContent: 'center',
    paddingRight: SCREEN_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', overflow: 'hidden' },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
  trailing: { justifyContent: 'center', paddingLeft: SPACING.sm, backgroundColor: colors.background },
}));
