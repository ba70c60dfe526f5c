import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ProfileScreen(): ReactNode {
  return <Screen />;
}
