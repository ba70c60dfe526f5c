import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { calculateCoverHeight } from '../../components/BookCover';
import { CatalogCover } from '../../components/CatalogCover';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/contexts';
import { joinDetails } from '../../locales/formatWord';
import { useSignedInNavigation } from '../../navigation/routes';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { FIRST_BOOK_COUNT, useFirstBooks } from './catalogQueries';

const COVER_WIDTH = 100;

function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="subtitle" style={styles.heading}>
      {title}
    </AppText>
  );
}

function FirstBooksSection(): ReactNode {
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  const { data: entries = [], isPending } = useFirstBooks();
  if (!isPending && entries.length === 0) return null;
  return (
    <View testID="first-books">
      <SectionHeading title={getText('catalog.firstBooks')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.covers}
      >
        {isPending &&
          Array.from({ length: FIRST_BOOK_COUNT }, (_, index) => (
            <Skeleton key={index} width={COVER_WIDTH} height={calculateCoverHeight(COVER_WIDTH)} />
          ))}
        {entries.map((entry) => (
          <Touchable
            key={entry.id}
            aria-label={joinDetails([entry.title, entry.author])}
            onPress={() => navigation.navigate('BookDetail', { entry })}
          >
            <CatalogCover entry={entry} width={COVER_WIDTH} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

/** The header of the unfiltered list. */
export function BrowseHeader(): ReactNode {
  const { getText } = useLocalization();
  return (
    <View>
      <FirstBooksSection />
      <SectionHeading title={getText('catalog.allBooks')} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  covers: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
