import type { Book } from '@glosa/domain';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { ShelvedBookCover } from '../../components/ShelvedBookCover';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/contexts';
import { useCatalogDownload } from '../../hooks/useCatalogDownload';
import { useLocalBook } from '../../hooks/useRecords';
import type { MessageKey } from '../../locales/messages';
import { useSignedInNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

const COVER_WIDTH = 32;

function getCaptionKey(book: Book, hasFile: boolean): MessageKey {
  if (hasFile) return 'dictionary.detail.showInBook';
  if (book.catalogId !== null) return 'dictionary.detail.downloadAndShow';
  return book.deletedAt === null ? 'dictionary.detail.bookOnOtherDevice' : 'dictionary.detail.bookDeleted';
}

/** The book that a word was saved from, which can be a tombstone. It opens at `locator` if its file is available. */
export function SourceBookRow({ book, locator }: { book: Book; locator: string }): ReactNode {
  const { getText } = useLocalization();
  const navigation = useSignedInNavigation();
  const download = useCatalogDownload();
  const hasFile = useLocalBook(book.id) !== undefined && book.deletedAt === null;
  const canOpen = hasFile || book.catalogId !== null;

  function showInBook(): void {
    Keyboard.dismiss();
    if (hasFile) navigation.navigate('Reader', { bookId: book.id, previewLocator: locator });
    else if (book.catalogId !== null) download.openCatalogBook(book.catalogId, locator);
  }

  const content = (
    <>
      <ShelvedBookCover book={book} width={COVER_WIDTH} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" numberOfLines={2}>
          {book.title}
        </AppText>
        <AppText variant="caption" color={canOpen ? 'accent' : 'textMuted'}>
          {getText(getCaptionKey(book, hasFile))}
        </AppText>
        {download.activeCatalogId !== null && <ProgressBar percent={download.percent} />}
      </View>
    </>
  );
  if (!canOpen) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={showInBook} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
