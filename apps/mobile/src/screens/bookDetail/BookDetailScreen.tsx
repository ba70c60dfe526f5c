import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CatalogCover } from '../../components/CatalogCover';
import { Chip } from '../../components/Chip';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization } from '../../hooks/contexts';
import { formatSubject } from '../../locales/formatSubject';
import type { SignedInScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { BookFacts } from './BookFacts';
import { ReadButton } from './ReadButton';

/** The cover's width relative to the window's height, which keeps the Read button on a small screen. */
const COVER_WIDTH_RATIO = 0.18;

export function BookDetailScreen({ route, navigation }: SignedInScreenProps<'BookDetail'>): ReactNode {
  const { entry } = route.params;
  const { colors } = useTheme();
  const { getText } = useLocalization();
  const coverWidth = Math.round(useWindowDimensions().height * COVER_WIDTH_RATIO);

  function browseSubject(subject: string): void {
    navigation.popTo('Tabs', { screen: 'Catalog', params: { subject, sourceRouteKey: route.key } });
  }

  return (
    <Screen
      backdrop={
        <LinearGradient colors={[colors.accentContainer, colors.background]} style={styles.backdrop} />
      }
    >
      <StackHeader />
      <ScreenScrollView>
        <View style={styles.cover}>
          <CatalogCover entry={entry} width={coverWidth} />
        </View>
        <View>
          <AppText role="heading" variant="serifHeadline" isCentered>
            {entry.title}
          </AppText>
          <AppText color="textMuted" isCentered>
            {entry.author}
          </AppText>
        </View>
        <BookFacts entry={entry} />
        <ReadButton catalogId={entry.id} />
        {entry.description !== '' && (
          <Card style={styles.description}>
            <AppText role="heading" variant="subtitle">
              {getText('catalog.detail.about')}
            </AppText>
            <AppText>{entry.description}</AppText>
          </Card>
        )}
        <View style={styles.subjects}>
          {entry.subjects.map((subject) => (
            <Chip
              key={subject}
              label={formatSubject(subject, getText)}
              onPress={() => browseSubject(subject)}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '42%' },
  cover: { alignItems: 'center', paddingVertical: SPACING.xs },
  description: { gap: SPACING.xs },
  subjects: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
