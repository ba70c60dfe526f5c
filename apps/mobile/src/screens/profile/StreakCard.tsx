import type { Streak } from '@glosa/domain';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useLocalization } from '../../hooks/contexts';
import type { DayActivity } from '../../services/stats/listRecentDays';
import { FONTS, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';

const MAX_MARKER_SIZE = 36;

function DayMarker({ day, isToday }: { day: DayActivity; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { getText, language } = useLocalization();
  const isRead = day.pageCount > 0;

  function formatWeekday(weekday: 'short' | 'long'): string {
    return new Intl.DateTimeFormat(language, { weekday }).format(parseISO(day.date));
  }

  return (
    <View
      accessible
      aria-label={getText(isRead ? 'profile.readDay' : 'profile.missedDay', { day: formatWeekday('long') })}
      style={styles.day}
    >
      <View style={[styles.marker, isRead && styles.readMarker]}>
        {isRead && <Icon name="checkmark" size={18} color={isDark ? 'background' : 'text'} />}
      </View>
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCentered
        style={styles.weekday}
      >
        {formatWeekday('short')}
      </AppText>
    </View>
  );
}

/** `days` ends with today. */
export function StreakCard({ streak, days }: { streak: Streak; days: DayActivity[] }): ReactNode {
  const styles = useStyles();
  const { getText, formatNumber } = useLocalization();
  const { currentStreak, longestStreak } = streak;
  const isActive = currentStreak > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon
          name={isActive ? 'flame' : 'flame-outline'}
          size={36}
          color={isActive ? 'highlight' : 'textMuted'}
        />
        <View accessible style={styles.current}>
          <AppText testID="current-streak" variant="headline" style={styles.value}>
            {getText('profile.dayCount', { count: currentStreak })}
          </AppText>
          <AppText variant="label" color="textMuted">
            {getText('profile.currentStreak')}
          </AppText>
        </View>
        <View accessible style={styles.longest}>
          <AppText testID="longest-streak" variant="headline" style={styles.value}>
            {formatNumber(longestStreak)}
          </AppText>
          <AppText variant="label" color="textMuted">
            {getText('profile.longestStreak')}
          </AppText>
        </View>
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <DayMarker key={day.date} day={day} isToday={day === days.at(-1)} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  current: { flex: 1 },
  longest: { alignItems: 'flex-end' },
  value: { fontFamily: FONTS.sansBold },
  days: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  day: { flex: 1, maxWidth: MAX_MARKER_SIZE, gap: SPACING.xs },
  marker: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  readMarker: { backgroundColor: colors.highlight },
  // The Polish "niedz." is wider than its marker.
  weekday: { minWidth: MAX_MARKER_SIZE + SPACING.xs, alignSelf: 'center' },
}));
