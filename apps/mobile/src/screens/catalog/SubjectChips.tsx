import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { useLocalization } from '../../hooks/contexts';
import { formatSubject } from '../../locales/formatSubject';
import { useCatalogSubjects } from './catalogQueries';

interface SubjectChipsProps {
  selectedSubject: string | undefined;
  /** Listed first, so that it is on screen. It need not be one of the common subjects. */
  pinnedSubject: string | undefined;
  onSelect: (subject: string | undefined) => void;
}

export function SubjectChips({ selectedSubject, pinnedSubject, onSelect }: SubjectChipsProps): ReactNode {
  const { getText } = useLocalization();
  const { data: commonSubjects = [] } = useCatalogSubjects();
  const subjects = pinnedSubject ? [...new Set([pinnedSubject, ...commonSubjects])] : commonSubjects;
  return (
    <ChipRow>
      <Chip
        label={getText('catalog.allSubjects')}
        isSelected={!selectedSubject}
        onPress={() => onSelect(undefined)}
      />
      {subjects.map((subject) => (
        <Chip
          key={subject}
          label={formatSubject(subject, getText)}
          isSelected={subject === selectedSubject}
          onPress={() => onSelect(subject === selectedSubject ? undefined : subject)}
        />
      ))}
    </ChipRow>
  );
}
