import { getBookStatus, markBookFinished, markBookUnread, type Book } from '@glosa/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { ShelvedBookCover } from '../../components/ShelvedBookCover';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useShelves } from '../../hooks/useLibrary';
import { useSheet, type SheetController } from '../../hooks/useSheet';
import { useShowError, useShowToast } from '../../hooks/useToast';
import { joinDetails } from '../../locales/formatWord';
import { deleteBook } from '../../services/books/deleteBook';
import { changeRecord } from '../../services/records/changeRecord';
import { MoveToShelfSheet } from './MoveToShelfSheet';

const COVER_WIDTH = 48;

interface BookMenuSheetProps {
  controller: SheetController;
  book: Book;
  /** Called before the book is deleted. */
  onDelete?: () => void;
}

function BookSummary({ book }: { book: Book }): ReactNode {
  const { formatPercent } = useLocalization();
  return (
    <View style={styles.summary}>
      <ShelvedBookCover book={book} width={COVER_WIDTH} />
      <View style={styles.summaryTexts}>
        <AppText role="heading" variant="subtitle" numberOfLines={3}>
          {book.title}
        </AppText>
        <AppText variant="label" color="textMuted" numberOfLines={2}>
          {joinDetails([book.author, book.format.toUpperCase(), formatPercent(book.progressPercent)])}
        </AppText>
      </View>
    </View>
  );
}

export function BookMenuSheet({ controller, book, onDelete }: BookMenuSheetProps): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const showError = useShowError();
  const shelves = useShelves();
  const moveSheet = useSheet();
  const deleteSheet = useSheet();
  const status = getBookStatus(book);

  function changeStatus(applyChange: typeof markBookFinished): void {
    controller.closeSheet();
    changeRecord(session, 'book', book.id, applyChange).catch(showError);
  }

  function confirmDeletion(): void {
    onDelete?.();
    deleteBook(session, book.id).then(
      () => showToast({ message: getText('bookshelf.menu.deleted') }),
      showError,
    );
  }

  return (
    <>
      <Sheet controller={controller}>
        <BookSummary book={book} />
        <ListGroup>
          <ListRow
            hasChevron
            icon="folder-open-outline"
            label={getText('bookshelf.menu.moveToShelf')}
            value={shelves.find((shelf) => shelf.id === book.shelfId)?.name}
            onPress={() => controller.closeSheetThen(moveSheet.openSheet)}
          />
          {status !== 'finished' && (
            <ListRow
              icon="checkmark-circle-outline"
              label={getText('bookshelf.menu.markFinished')}
              onPress={() => changeStatus(markBookFinished)}
            />
          )}
          {status !== 'unread' && (
            <ListRow
              icon="refresh-outline"
              label={getText('bookshelf.menu.markUnread')}
              onPress={() => changeStatus(markBookUnread)}
            />
          )}
          <ListRow
            isDestructive
            icon="trash-outline"
            label={getText('common.delete')}
            onPress={() => controller.closeSheetThen(deleteSheet.openSheet)}
          />
        </ListGroup>
      </Sheet>
      <MoveToShelfSheet controller={moveSheet} book={book} shelves={shelves} />
      <ConfirmSheet
        isDestructive
        controller={deleteSheet}
        title={getText('bookshelf.menu.deleteTitle')}
        message={getText('bookshelf.menu.deleteMessage', { title: book.title })}
        confirmLabel={getText('common.delete')}
        onConfirm={confirmDeletion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  summaryTexts: { flex: 1 },
});
