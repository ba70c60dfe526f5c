import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ReaderScreen(): ReactNode {
  return <Screen />;
}
