import { render, screen } from '@testing-library/react-native';
import { createApp } from '../src/createApp';
import type { AppDependencies } from '../src/services/dependencies';
import { saveCredentials } from '../src/services/session/storedCredentials';
import { createTestDependencies, TEST_CREDENTIALS } from './testDependencies';

export function renderApp(dependencies: AppDependencies = createTestDependencies()): void {
  const App = createApp(dependencies);
  render(<App />);
}

/** Starts the app on the Bookshelf. Seed records first through `createTestSession(dependencies)`. */
export async function renderSignedInApp(
  dependencies: AppDependencies = createTestDependencies(),
): Promise<void> {
  await saveCredentials(dependencies, TEST_CREDENTIALS);
  renderApp(dependencies);
  await screen.findByRole('heading', { name: 'Bookshelf' });
}
