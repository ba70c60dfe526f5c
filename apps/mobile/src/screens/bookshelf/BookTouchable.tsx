import { getBookStatus, type Book } from '@glosa/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useDependencies, useLocalization } from '../../hooks/contexts';
import { useLocalBook } from '../../hooks/useRecords';
import { joinDetails } from '../../locales/formatWord';

export interface BookHandlers {
  onOpenBook: (book: Book) => void;
  onOpenMenu: (book: Book) => void;
}

interface BookTouchableProps extends BookHandlers, PropsWithChildren {
  book: Book;
  style: StyleProp<ViewStyle>;
}

/** The control of a grid cell or a list row. A screen reader gets one label, and the menu as an action. */
export function BookTouchable({
  book,
  onOpenBook,
  onOpenMenu,
  style,
  children,
}: BookTouchableProps): ReactNode {
  const { playHaptic } = useDependencies();
  const { getText, formatPercent } = useLocalization();
  const localBook = useLocalBook(book.id);
  const label = joinDetails([
    book.title,
    book.author,
    getText(`bookshelf.status.${getBookStatus(book)}`),
    formatPercent(book.progressPercent),
    !localBook && getText('bookshelf.missingFile.label'),
  ]);
  return (
    <Touchable
      testID="shelf-book"
      aria-label={label}
      accessibilityActions={[{ name: 'openMenu', label: getText('bookshelf.menu.open') }]}
      onAccessibilityAction={() => onOpenMenu(book)}
      onPress={() => onOpenBook(book)}
      onLongPress={() => {
        playHaptic();
        onOpenMenu(book);
      }}
      style={style}
    >
      {children}
    </Touchable>
  );
}
