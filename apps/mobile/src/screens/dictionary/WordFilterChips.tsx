import type { SavedWord } from '@glosa/domain';
import { useMemo, type ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useLocalization } from '../../hooks/contexts';
import { useTableState } from '../../hooks/useRecords';
import { useSheet } from '../../hooks/useSheet';
import { formatLanguagePair } from '../../locales/formatWord';
import { listFilterValues, type WordFilter } from '../../services/dictionary/wordFilter';

interface WordFilterChipsProps {
  /** All words, unfiltered. */
  words: SavedWord[];
  filter: WordFilter;
  onChange: (changes: Partial<WordFilter>) => void;
}

export function WordFilterChips({ words, filter, onChange }: WordFilterChipsProps): ReactNode {
  const { getText } = useLocalization();
  const pairSheet = useSheet();
  const bookSheet = useSheet();
  // Includes deleted books, whose words stay in the dictionary.
  const booksById = useTableState('book').recordsById;
  const { pairs, bookIds } = useMemo(() => listFilterValues(words), [words]);

  const selectedPairLabel = filter.pair && formatLanguagePair(filter.pair);
  const selectedBook = filter.bookId === null ? undefined : booksById.get(filter.bookId);
  const pairOptions = pairs.map((pair) => ({
    value: formatLanguagePair(pair),
    label: [pair.source, pair.target].map((language) => getText(`common.languages.${language}`)).join(' → '),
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
          onPress={pairSheet.openSheet}
        />
        <Chip
          hasMenu
          label={selectedBook?.title ?? getText('dictionary.filters.book')}
          isSelected={filter.bookId !== null}
          onPress={bookSheet.openSheet}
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
