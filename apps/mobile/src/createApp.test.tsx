import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../test/pressButton';
import { renderApp, renderSignedInApp } from '../test/renderApp';
import { createTestDependencies, TEST_CREDENTIALS } from '../test/testDependencies';
import { saveCredentials } from './services/session/storedCredentials';

afterEach(() => jest.restoreAllMocks());

it('shows the Bookshelf while the words and the network have not answered', async () => {
  let failRequests: (error: Error) => void = () => undefined;
  const response = new Promise<Response>((_resolve, reject) => (failRequests = reject));
  const dependencies = createTestDependencies({ fetch: () => response });
  const { readRecords } = dependencies.recordStorage;
  dependencies.recordStorage.readRecords = (scope, afterId, limit) =>
    scope.type === 'word' ? new Promise(() => undefined) : readRecords(scope, afterId, limit);

  await renderSignedInApp(dependencies);

  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  // The timeout of a pending request would keep Jest running.
  await act(async () => failRequests(new TypeError('Network request failed')));
});

it('restarts from the recovery screen after an error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const dependencies = createTestDependencies();
  await saveCredentials(dependencies, TEST_CREDENTIALS);
  jest
    .spyOn(dependencies.recordStorage, 'readRecords')
    .mockRejectedValueOnce(new Error('database is locked'));
  renderApp(dependencies);

  await pressButton('Restart Glosa');

  expect(await screen.findByRole('heading', { name: 'Bookshelf' })).toBeOnTheScreen();
});
