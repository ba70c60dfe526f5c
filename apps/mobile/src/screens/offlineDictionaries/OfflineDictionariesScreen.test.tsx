import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDictionaryServer, DICTIONARY_PAIR } from '../../../test/dictionaryServer';
import { pressButton } from '../../../test/pressButton';
import { renderSignedInApp } from '../../../test/renderApp';
import { createTestDependencies, createTestSession } from '../../../test/testDependencies';
import type { AppDependencies } from '../../services/dependencies';
import { getDictionaryDownloadStore } from '../../stores/dictionaryDownloadStore';

async function openScreen(dependencies: AppDependencies): Promise<void> {
  await renderSignedInApp(dependencies);
  fireEvent.press(screen.getByText('Profile'));
  await pressButton('Settings');
  await pressButton(/Offline dictionaries/);
}

async function createDeviceWithDictionary() {
  const server = createDictionaryServer();
  const session = await createTestSession(createTestDependencies({ fetch: server.fetch }));
  await getDictionaryDownloadStore(session).getState().downloadDictionary(DICTIONARY_PAIR);
  session.dispose();
  return { server, dependencies: session.dependencies };
}

it('lists a downloaded dictionary as installed', async () => {
  await openScreen(createTestDependencies({ fetch: createDictionaryServer().fetch }));
  await screen.findByText('3.2 MB');

  await pressButton('Download English → Polish');

  expect(await screen.findByText('EN → PL now works offline')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'On this device' })).toBeOnTheScreen();
  // The list is fetched again after a download.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
});

it('offers an update when the server has another version', async () => {
  const { server, dependencies } = await createDeviceWithDictionary();
  server.version = '2';

  await openScreen(dependencies);

  expect(await screen.findByRole('button', { name: 'Update English → Polish' })).toBeOnTheScreen();
});

it('lists the installed dictionaries without a connection', async () => {
  const { dependencies } = await createDeviceWithDictionary();

  await openScreen({ ...dependencies, fetch: createTestDependencies().fetch });

  await screen.findByText('The list of dictionaries could not be loaded.');
  expect(screen.getByRole('button', { name: 'Remove English → Polish' })).toBeOnTheScreen();
});
