import type { Book } from '@glosa/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLocalization } from '../../hooks/contexts';
import { usePageThemeName } from '../../hooks/useReaderAppearance';
import { useLocalBook, useRecord } from '../../hooks/useRecords';
import type { SignedInScreenProps } from '../../navigation/routes';
import { ThemeContext } from '../../theme/useTheme';
import { BookshelfButton } from './BookshelfButton';
import { OpenedReader } from './OpenedReader';
import { PAGE_SURFACE_THEMES } from './pageSurfaceTheme';
import { ReaderPlaceholder, ReaderSkeleton } from './ReaderPlaceholder';
import { useOpenedBook } from './useOpenedBook';

interface BookLoaderProps {
  book: Book;
  previewLocator: string | undefined;
}

function BookLoader({ book, previewLocator }: BookLoaderProps): ReactNode {
  const { getText } = useLocalization();
  const { state, reportReadError, retryOpening } = useOpenedBook(book.id, previewLocator);
  if (state.status === 'opened')
    return <OpenedReader book={book} openedBook={state.openedBook} onReadError={reportReadError} />;
  if (state.status === 'loading') return <ReaderSkeleton />;
  return (
    <ReaderPlaceholder>
      <EmptyState
        icon="alert-circle-outline"
        title={getText('reader.errors.unreadableTitle')}
        message={getText('reader.errors.unreadableMessage')}
      >
        <Button label={getText('common.retry')} onPress={retryOpening} />
      </EmptyState>
    </ReaderPlaceholder>
  );
}

export function ReaderScreen({ route }: SignedInScreenProps<'Reader'>): ReactNode {
  const { bookId, previewLocator } = route.params;
  const { getText } = useLocalization();
  const book = useRecord('book', bookId);
  const localBook = useLocalBook(bookId);
  const [pageThemeName] = usePageThemeName();
  const theme = PAGE_SURFACE_THEMES[pageThemeName];
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={theme}>
      {isFocused && <StatusBar style={theme.isDark ? 'light' : 'dark'} />}
      <View style={[styles.screen, { backgroundColor: theme.colors.background }]}>
        {book?.deletedAt === null && localBook ? (
          <BookLoader key={`${bookId}:${previewLocator}`} book={book} previewLocator={previewLocator} />
        ) : (
          <ReaderPlaceholder>
            <EmptyState
              icon="cloud-outline"
              title={getText('reader.errors.missingFileTitle')}
              message={getText('reader.errors.missingFileMessage')}
            >
              <BookshelfButton />
            </EmptyState>
          </ReaderPlaceholder>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
