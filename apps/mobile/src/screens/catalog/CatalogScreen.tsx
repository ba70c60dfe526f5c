import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function CatalogScreen(): ReactNode {
  return <Screen />;
}
