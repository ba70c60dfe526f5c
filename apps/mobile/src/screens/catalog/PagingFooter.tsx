import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useLocalization } from '../../hooks/contexts';
import { SPACING } from '../../theme/tokens';
import type { EntriesQuery } from './catalogQueries';
import { EntryRowSkeleton } from './EntryRow';

export function PagingFooter({ query }: { query: EntriesQuery }): ReactNode {
  const { getText } = useLocalization();
  if (!query.data) return null;
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <View style={styles.footer}>
        <AppText variant="label" color="textMuted" isCentered>
          {getText('catalog.offline.title')}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={getText('common.retry')}
          onPress={() => void query.fetchNextPage()}
        />
      </View>
    );
  }
  if (query.hasNextPage) return <EntryRowSkeleton />;
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textMuted">
        {getText('bookshelf.bookCount', { count: query.data.length })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg } });
