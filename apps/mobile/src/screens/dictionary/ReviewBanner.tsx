import type { SavedWord } from '@glosa/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useLocalization } from '../../hooks/contexts';
import { formatNextReview } from '../../locales/formatWordDate';
import {
  buildReviewDeck,
  estimateReviewMinutes,
  findNextDueTime,
} from '../../services/dictionary/reviewDeck';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const SHADE_COLORS = ['rgba(16, 24, 72, 0)', 'rgba(16, 24, 72, 0.3)'] as const;

interface ReviewBannerProps {
  /** The words that match the current filter. */
  words: SavedWord[];
  now: number;
  onStart: () => void;
}

/** Offers a review, or practice when nothing is due. Renders nothing when no word can be a card. */
export function ReviewBanner({ words, now, onStart }: ReviewBannerProps): ReactNode {
  const styles = useStyles();
  const localization = useLocalization();
  const { getText } = localization;
  const dueCount = useMemo(() => buildReviewDeck(words, now).length, [now, words]);

  if (dueCount > 0) {
    return (
      <Card style={[styles.banner, styles.dueBanner]}>
        <LinearGradient colors={SHADE_COLORS} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
        <View style={styles.texts}>
          <AppText variant="subtitle" color="onAccent">
            {getText('dictionary.banner.dueCount', { count: dueCount })}
          </AppText>
          <AppText variant="label" color="onAccent">
            {getText('dictionary.banner.duration', { count: estimateReviewMinutes(dueCount) })}
          </AppText>
        </View>
        <Button
          isCompact
          variant="text"
          label={getText('dictionary.banner.start')}
          onPress={onStart}
          style={styles.button}
        />
      </Card>
    );
  }

  const nextDueTime = findNextDueTime(words);
  if (nextDueTime === null) return null;
  return (
    <Card style={styles.banner}>
      <View style={styles.texts}>
        <AppText variant="subtitle">{getText('dictionary.review.nothingDue')}</AppText>
        <AppText variant="label" color="textMuted">
          {formatNextReview(nextDueTime, now, localization)}
        </AppText>
      </View>
      <Button
        isCompact
        variant="text"
        label={getText('dictionary.review.practice')}
        onPress={onStart}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_PADDING,
    marginTop: SPACING.sm,
    paddingVertical: 14,
    overflow: 'hidden',
  },
  dueBanner: { backgroundColor: colors.accent },
  texts: { flex: 1 },
  button: { backgroundColor: colors.background },
}));
