import { calculateProgressPercent } from '@glosa/domain';
import { useLocalization } from '../../hooks/contexts';
import { useReader } from './readerContext';

/** Returns a function that formats a book offset as a percentage of the open book. */
export function useFormatOffset(): (offset: number) => string {
  const { formatPercent } = useLocalization();
  const { charCount } = useReader().source;
  return (offset) => formatPercent(calculateProgressPercent({ offset, charCount, isLastPage: false }));
}
