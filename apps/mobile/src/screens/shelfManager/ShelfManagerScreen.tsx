import type { Shelf } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useBooks, useShelves } from '../../hooks/useLibrary';
import { useSheet, type SheetController } from '../../hooks/useSheet';
import { useShowError } from '../../hooks/useToast';
import { deleteShelf } from '../../services/books/shelves';
import { SPACING } from '../../theme/tokens';
import { ShelfNameSheet } from './ShelfNameSheet';

interface ShelfRowProps {
  name: string;
  bookCount: number;
  onRename: () => void;
  onDelete: () => void;
}

function ShelfRow({ name, bookCount, onRename, onDelete }: ShelfRowProps): ReactNode {
  const { getText } = useLocalization();
  return (
    <ListRow
      icon="folder-open-outline"
      label={name}
      description={getText('bookshelf.bookCount', { count: bookCount })}
      accessory={
        <View style={styles.rowActions}>
          <IconButton
            icon="create-outline"
            iconSize={20}
            color="textMuted"
            label={getText('bookshelf.shelves.rename', { name })}
            onPress={onRename}
          />
          <IconButton
            icon="trash-outline"
            iconSize={20}
            color="danger"
            label={getText('bookshelf.shelves.delete', { name })}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}

export function ShelfManagerScreen(): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showError = useShowError();
  const books = useBooks();
  const shelves = useShelves();
  const nameSheet = useSheet();
  const deleteSheet = useSheet();
  const [selectedShelf, setSelectedShelf] = useState<Shelf>();

  function openShelfSheet(sheet: SheetController, shelf?: Shelf): void {
    setSelectedShelf(shelf);
    sheet.openSheet();
  }

  const createButton = (
    <Button icon="add" label={getText('bookshelf.shelves.new')} onPress={() => openShelfSheet(nameSheet)} />
  );
  return (
    <Screen>
      <StackHeader title={getText('bookshelf.shelves.title')} />
      {shelves.length === 0 ? (
        <EmptyState
          icon="folder-open-outline"
          title={getText('bookshelf.shelves.emptyTitle')}
          message={getText('bookshelf.shelves.emptyMessage')}
        >
          {createButton}
        </EmptyState>
      ) : (
        <ScreenScrollView contentContainerStyle={styles.content}>
          <ListGroup>
            {shelves.map((shelf) => (
              <ShelfRow
                key={shelf.id}
                name={shelf.name}
                bookCount={books.filter((book) => book.shelfId === shelf.id).length}
                onRename={() => openShelfSheet(nameSheet, shelf)}
                onDelete={() => openShelfSheet(deleteSheet, shelf)}
              />
            ))}
          </ListGroup>
          {createButton}
        </ScreenScrollView>
      )}
      <ShelfNameSheet controller={nameSheet} shelf={selectedShelf} />
      {selectedShelf && (
        <ConfirmSheet
          isDestructive
          controller={deleteSheet}
          title={getText('bookshelf.shelves.deleteTitle', { name: selectedShelf.name })}
          message={getText('bookshelf.shelves.deleteMessage')}
          confirmLabel={getText('common.delete')}
          onConfirm={() => void deleteShelf(session, selectedShelf.id).catch(showError)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  rowActions: { flexDirection: 'row', marginRight: -SPACING.md },
});
