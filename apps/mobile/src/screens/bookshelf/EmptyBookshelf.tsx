import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BookCover } from '../../components/BookCover';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLocalization } from '../../hooks/contexts';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useSignedInNavigation } from '../../navigation/routes';

/** On a shorter screen the full-size illustration would push the buttons out of view. */
const MIN_FULL_SIZE_HEIGHT = 660;
const FULL_COVER_WIDTH = 98;
const COMPACT_COVER_WIDTH = 68;
const SIDE_COVER_SCALE = 0.86;

function CoverIllustration(): ReactNode {
  const width = useSafeAreaFrame().height < MIN_FULL_SIZE_HEIGHT ? COMPACT_COVER_WIDTH : FULL_COVER_WIDTH;
  const sideWidth = width * SIDE_COVER_SCALE;
  return (
    <View>
      <View style={styles.leftCover}>
        <BookCover
          title="Pride and Prejudice"
          author="Jane Austen"
          palette="rose"
          motif="flower"
          imageUri={null}
          width={sideWidth}
        />
      </View>
      <View style={styles.rightCover}>
        <BookCover
          title="Dracula"
          author="Bram Stoker"
          palette="green"
          motif="mountains"
          imageUri={null}
          width={sideWidth}
        />
      </View>
      <BookCover
        title="Moby-Dick"
        author="Herman Melville"
        palette="blue"
        motif="waves"
        imageUri={null}
        width={width}
      />
    </View>
  );
}

export function EmptyBookshelf({ onImport }: { onImport: () => void }): ReactNode {
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  const refreshControl = useSyncRefreshControl();
  return (
    <EmptyState
      illustration={<CoverIllustration />}
      title={getText('bookshelf.empty.title')}
      message={getText('bookshelf.empty.message')}
      refreshControl={refreshControl}
    >
      <Button icon="add" label={getText('bookshelf.import')} onPress={onImport} />
      <Button
        variant="secondary"
        label={getText('bookshelf.empty.browseCatalog')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  leftCover: { position: 'absolute', bottom: 0, right: '80%', transform: [{ rotate: '-11deg' }] },
  rightCover: { position: 'absolute', bottom: 0, left: '80%', transform: [{ rotate: '11deg' }] },
});
