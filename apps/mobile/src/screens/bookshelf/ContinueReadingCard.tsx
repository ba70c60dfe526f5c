import type { Book } from '@glosa/domain';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/contexts';
import { joinDetails } from '../../locales/formatWord';
import type { Localization } from '../../locales/localization';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AvailabilityCover } from './AvailabilityCover';
import { BookPercent, BookProgressBar } from './BookStatus';
import { getChapterProgress } from './getChapterProgress';
import { useBookManifest } from './useBookManifest';

const COVER_WIDTH = 60;
/** Longer durations are rounded to hours. */
const MAX_EXACT_MINUTES = 90;
const DETAIL_SEPARATOR = '\u00A0· ';

interface ContinueReadingCardProps {
  book: Book;
  onOpenBook: (book: Book) => void;
}

function formatRemainingTime(minutes: number, getText: Localization['getText']): string {
  return minutes <= MAX_EXACT_MINUTES
    ? getText('bookshelf.minutesLeft', { minutes })
    : getText('bookshelf.hoursLeft', { hours: Math.round(minutes / minutesInHour) });
}

export function ContinueReadingCard({ book, onOpenBook }: ContinueReadingCardProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const manifest = useBookManifest(book.id);
  const chapter = manifest && getChapterProgress(manifest, book.positionLocator);
  const subtitle = chapter?.chapterTitle ?? book.author;
  const remainingTime = chapter ? formatRemainingTime(chapter.remainingMinutes, getText) : '';
  const heading = getText('bookshelf.continueReading');
  return (
    <Touchable
      aria-label={joinDetails([heading, book.title, subtitle, remainingTime])}
      onPress={() => onOpenBook(book)}
      style={styles.card}
    >
      <AvailabilityCover book={book} width={COVER_WIDTH} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="accent" numberOfLines={1}>
          {heading}
        </AppText>
        <AppText variant="serifTitle" numberOfLines={1}>
          {book.title}
        </AppText>
        {/* Separate texts, so that a long chapter title is truncated and the time is not. */}
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.remainingTime}>
            {subtitle && remainingTime ? DETAIL_SEPARATOR + remainingTime : remainingTime}
          </AppText>
        </View>
        <View style={styles.progress}>
          <BookProgressBar book={book} style={styles.progressBar} />
          <BookPercent book={book} />
        </View>
      </View>
      <View style={styles.openIcon}>
        <Icon name="book" color="onAccent" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 3 },
  details: { flexDirection: 'row' },
  subtitle: { flexShrink: 1 },
  remainingTime: { flexShrink: 0 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progressBar: { flex: 1 },
  openIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
