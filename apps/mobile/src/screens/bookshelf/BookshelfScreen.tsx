import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ShelvedBookCover } from '../../components/ShelvedBookCover';
import { TabHeader } from '../../components/TabHeader';
import { Touchable } from '../../components/Touchable';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useRecordList } from '../../hooks/useRecords';
import { useShowError } from '../../hooks/useToast';
import { useSignedInNavigation } from '../../navigation/routes';
import { importBook } from '../../services/books/importBook';

export function BookshelfScreen(): ReactNode {
  const session = useSession();
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  const showError = useShowError();
  const { records: books } = useRecordList('book');

  async function importPickedFiles(): Promise<void> {
    for (const file of await session.dependencies.documentPicker.pickFiles()) {
      await importBook(session, { fileName: file.fileName, bytes: await file.readBytes() });
    }
  }

  return (
    <Screen isFullWidth>
      <TabHeader title={getText('common.tabs.bookshelf')}>
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={getText('bookshelf.import')}
          onPress={() => void importPickedFiles().catch(showError)}
        />
      </TabHeader>
      <ScreenScrollView>
        {books.map((book) => (
          <Touchable
            key={book.id}
            testID="shelf-book"
            aria-label={book.title}
            onPress={() => navigation.navigate('Reader', { bookId: book.id })}
          >
            <ShelvedBookCover book={book} width={111} />
          </Touchable>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
