import { calculateStats, formatLocalDate } from '@glosa/domain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useLocalization } from '../../hooks/contexts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecordList } from '../../hooks/useRecords';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useSignedInNavigation } from '../../navigation/routes';
import { listRecentDays } from '../../services/stats/listRecentDays';
import { SPACING } from '../../theme/tokens';
import { AccountSummary } from './AccountSummary';
import { PagesChart } from './PagesChart';
import { SignOutButton } from './SignOutButton';
import { StreakCard } from './StreakCard';
import { TotalCard } from './TotalCard';

const CHART_DAY_COUNT = 14;
const STRIP_DAY_COUNT = 7;

export function ProfileScreen(): ReactNode {
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  const refreshControl = useSyncRefreshControl();
  const books = useRecordList('book').records;
  const readingDays = useRecordList('readingDay').records;
  const now = useCurrentTime();
  const today = formatLocalDate(now);
  const stats = useMemo(() => calculateStats(books, readingDays, today), [books, readingDays, today]);
  const recentDays = useMemo(() => listRecentDays(readingDays, today, CHART_DAY_COUNT), [readingDays, today]);

  return (
    <Screen>
      <TabHeader title={getText('common.tabs.profile')}>
        <IconButton
          icon="settings-outline"
          label={getText('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <AccountSummary now={now} />
        <StreakCard streak={stats} days={recentDays.slice(-STRIP_DAY_COUNT)} />
        <View style={styles.totals}>
          <TotalCard
            testID="books-finished"
            label={getText('profile.booksFinished')}
            value={stats.booksFinished}
            icon="book-outline"
          />
          <TotalCard
            testID="words-translated"
            label={getText('profile.wordsTranslated')}
            value={stats.wordsTranslated}
            icon="language-outline"
          />
        </View>
        <PagesChart days={recentDays} />
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The tab bar already covers the bottom inset.
  content: { gap: SPACING.md, paddingBottom: SPACING.xl },
  totals: { flexDirection: 'row', gap: SPACING.md },
});
