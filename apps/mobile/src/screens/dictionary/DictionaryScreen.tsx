import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function DictionaryScreen(): ReactNode {
  return <Screen />;
}
