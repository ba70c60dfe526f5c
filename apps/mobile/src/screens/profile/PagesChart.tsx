import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useLocalization } from '../../hooks/contexts';
import { joinDetails } from '../../locales/formatWord';
import type { DayActivity } from '../../services/stats/listRecentDays';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

/** `days` ends with today. */
export function PagesChart({ days }: { days: DayActivity[] }): ReactNode {
  const styles = useStyles();
  const { getText, language } = useLocalization();
  const dateFormat = new Intl.DateTimeFormat(language, { month: 'long', day: 'numeric' });
  const totalPageCount = days.reduce((sum, day) => sum + day.pageCount, 0);
  const maxPageCount = Math.max(1, ...days.map((day) => day.pageCount));

  function formatPageCount(count: number): string {
    return getText('profile.pageCount', { count });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.textRow}>
        <AppText role="heading" variant="bodyStrong">
          {getText('profile.pagesRead')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {getText('profile.chartPeriod', { dayCount: days.length })}
        </AppText>
      </View>
      {totalPageCount === 0 && (
        <AppText variant="label" color="textMuted" isCentered style={styles.emptyMessage}>
          {getText('profile.noPagesRead')}
        </AppText>
      )}
      <View style={styles.bars}>
        {days.map(({ date, pageCount }) => (
          <View
            key={date}
            accessible
            aria-label={joinDetails([dateFormat.format(parseISO(date)), formatPageCount(pageCount)])}
            style={[
              styles.bar,
              pageCount === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * pageCount) / maxPageCount) },
            ]}
          />
        ))}
      </View>
      {totalPageCount > 0 && (
        <View style={styles.textRow}>
          <AppText variant="caption" color="textMuted">
            {joinDetails([getText('profile.total'), formatPageCount(totalPageCount)])}
          </AppText>
          <AppText variant="captionStrong">
            {joinDetails([getText('profile.today'), formatPageCount(days.at(-1)?.pageCount ?? 0)])}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.md },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  emptyMessage: { paddingVertical: SPACING.lg },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
}));
