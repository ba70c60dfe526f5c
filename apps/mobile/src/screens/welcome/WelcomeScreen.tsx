import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function WelcomeScreen(): ReactNode {
  return <Screen />;
}
