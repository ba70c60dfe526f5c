import type { Shelf } from '@glosa/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { useLocalization } from '../../hooks/contexts';
import { useSignedInNavigation } from '../../navigation/routes';
import type { BookFilter } from './bookQuery';

const STATUS_FILTER_TYPES = ['all', 'reading', 'finished'] as const;

interface FilterChipsProps {
  shelves: Shelf[];
  filter: BookFilter;
  onChange: (filter: BookFilter) => void;
}

export function FilterChips({ shelves, filter, onChange }: FilterChipsProps): ReactNode {
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  return (
    <ChipRow>
      {STATUS_FILTER_TYPES.map((type) => (
        <Chip
          key={type}
          label={getText(`bookshelf.filters.${type}`)}
          isSelected={filter.type === type}
          onPress={() => onChange({ type })}
        />
      ))}
      {shelves.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={filter.type === 'shelf' && filter.shelfId === id}
          onPress={() => onChange({ type: 'shelf', shelfId: id })}
        />
      ))}
      <Chip
        icon="folder-open-outline"
        label={getText('bookshelf.shelves.manage')}
        onPress={() => navigation.navigate('ShelfManager')}
      />
    </ChipRow>
  );
}
