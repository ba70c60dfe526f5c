import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, renderSignedInApp } from '../test/renderApp';
import { createTestDependencies, TEST_CREDENTIALS } from '../test/testDependencies';
import { saveCredentials } from './services/session/storedCredentials';

afterEach(() => jest.restoreAllMocks());

it('shows the Bookshelf while the words and the network have not answered', async () => {
  const dependencies = createTestDependencies({ fetch: () => new Promise(() => undefined) });
  const { readRecords } = dependencies.recordStorage;
  dependencies.recordStorage.readRecords = (scope, afterId, limit) =>
    scope.type === 'word' ? new Promise(() => undefined) : readRecords(scope, afterId, limit);

  await renderSignedInApp(dependencies);

  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

it('restarts from the recovery screen after an error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const dependencies = createTestDependencies();
  await saveCredentials(dependencies, TEST_CREDENTIALS);
  jest
    .spyOn(dependencies.recordStorage, 'readRecords')
    .mockRejectedValueOnce(new Error('database is locked'));
  renderApp(dependencies);

  fireEvent.press(await screen.findByRole('button', { name: 'Restart Glosa' }));

  expect(await screen.findByRole('heading', { name: 'Bookshelf' })).toBeOnTheScreen();
});
