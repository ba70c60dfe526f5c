import type { SavedWord } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useLocalization } from '../../hooks/contexts';
import { useTableState } from '../../hooks/useRecords';
import { useSheet, type SheetController } from '../../hooks/useSheet';
import { formatLanguagePair, formatPairName } from '../../locales/formatWord';
import { listFilterValues, type WordFilter } from '../../services/dictionary/wordFilter';

interface WordFilterChipsProps {
  /** All words, unfiltered. */
  words: SavedWord[];
  filter: WordFilter;
  onChange: (changes: Partial<WordFilter>) => void;
}

export function WordFilterChips({ words, filter, onChange }: WordFilterChipsProps): ReactNode {
  const localization = useLocalization();
  const { getText } = localization;
  const pairSheet = useSheet();
  const bookSheet = useSheet();
  // Includes deleted books, whose words stay in the dictionary.
  const booksById = useTableState('book').recordsById;
  const [{ pairs, bookIds }, setFilterValues] = useState(() => listFilterValues([]));

  /** Collects the options now, instead of on every change to `words`. */
  function openMenu(sheet: SheetController): void {
    Keyboard.dismiss();
    setFilterValues(listFilterValues(words));
    sheet.openSheet();
  }

  const selectedPairLabel = filter.pair && formatLanguagePair(filter.pair);
  const selectedBook = filter.bookId === null ? undefined : booksById.get(filter.bookId);
  const pairOptions = pairs.map((pair) => ({
    value: formatLanguagePair(pair),
    label: formatPairName(pair, localization),
  }));
  const bookOptions = bookIds
    .flatMap((bookId) => booksById.get(bookId) ?? [])
    .map(({ id, title, author }) => ({ value: id, label: title, description: author || undefined }));

  return (
    <>
      <ChipRow>
        <Chip
          label={getText('dictionary.filters.needsReview')}
          isSelected={filter.isDueOnly}
          onPress={() => onChange({ isDueOnly: !filter.isDueOnly })}
        />
        <Chip
          hasMenu
          label={selectedPairLabel ?? getText('dictionary.filters.pair')}
          isSelected={filter.pair !== null}
          onPress={() => openMenu(pairSheet)}
        />
        <Chip
          hasMenu
          label={selectedBook?.title ?? getText('dictionary.filters.book')}
          isSelected={filter.bookId !== null}
          onPress={() => openMenu(bookSheet)}
        />
      </ChipRow>
      <OptionSheet
        controller={pairSheet}
        title={getText('dictionary.filters.pair')}
        options={[{ value: null, label: getText('dictionary.filters.allPairs') }, ...pairOptions]}
        value={selectedPairLabel}
        onChange={(label) =>
          onChange({ pair: pairs.find((pair) => formatLanguagePair(pair) === label) ?? null })
        }
      />
      <OptionSheet
        controller={bookSheet}
        title={getText('dictionary.filters.book')}
        options={[{ value: null, label: getText('dictionary.filters.allBooks') }, ...bookOptions]}
        value={filter.bookId}
        onChange={(bookId) => onChange({ bookId })}
      />
    </>
  );
}
