import { updateBook, type Book, type Shelf } from '@glosa/domain';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useSheet, type SheetController } from '../../hooks/useSheet';
import { useShowError, useShowToast } from '../../hooks/useToast';
import { changeRecord } from '../../services/records/changeRecord';
import { ShelfNameSheet } from '../shelfManager/ShelfNameSheet';

interface MoveToShelfSheetProps {
  controller: SheetController;
  book: Book;
  shelves: Shelf[];
}

export function MoveToShelfSheet({ controller, book, shelves }: MoveToShelfSheetProps): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const showError = useShowError();
  const nameSheet = useSheet();
  const currentShelf = shelves.find((shelf) => shelf.id === book.shelfId) ?? null;

  async function moveBook(shelf: Shelf | null): Promise<void> {
    controller.closeSheet();
    const changes = { shelfId: shelf?.id ?? null };
    await changeRecord(session, 'book', book.id, (currentBook, now) => updateBook(currentBook, changes, now));
    if (shelf) showToast({ message: getText('bookshelf.menu.moved', { name: shelf.name }) });
  }

  return (
    <>
      <Sheet controller={controller} title={getText('bookshelf.menu.moveToShelf')}>
        <ListGroup>
          {[null, ...shelves].map((shelf) => (
            <ListRow
              key={shelf?.id ?? 'none'}
              label={shelf?.name ?? getText('bookshelf.menu.noShelf')}
              isChecked={shelf === currentShelf}
              onPress={() => void moveBook(shelf).catch(showError)}
            />
          ))}
        </ListGroup>
        <Button
          variant="secondary"
          icon="add"
          label={getText('bookshelf.shelves.new')}
          onPress={() => controller.closeSheetThen(nameSheet.openSheet)}
        />
      </Sheet>
      <ShelfNameSheet controller={nameSheet} onCreate={(shelf) => void moveBook(shelf).catch(showError)} />
    </>
  );
}
