import { createShelf, type Book } from '@glosa/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createBookRecord, createPickedFile, createTextFile } from '../../../test/bookImport';
import { pressButton } from '../../../test/pressButton';
import { renderSignedInApp } from '../../../test/renderApp';
import { createTestDependencies, createTestSession } from '../../../test/testDependencies';
import type { AppDependencies, PickedFile } from '../../services/dependencies';

async function renderBookshelf(books: Book[], overrides?: Partial<AppDependencies>): Promise<void> {
  const dependencies = createTestDependencies(overrides);
  const { tables } = await createTestSession(dependencies);
  await tables.book.putRecords(books);
  await tables.shelf.putRecords([createShelf(dependencies.createId(), 'Gothic', 1)]);
  await renderSignedInApp(dependencies);
}

async function startImport(files: PickedFile[]): Promise<void> {
  await renderBookshelf([createBookRecord('Dracula')], { documentPicker: { pickFiles: async () => files } });
  await pressButton('Import');
}

it('names the cause of each failure in the import summary', async () => {
  await startImport(
    ['truncated.epub', 'Emma.txt', 'Copy.txt'].map((fileName) =>
      createPickedFile(createTextFile(fileName, 'Same text.')),
    ),
  );

  fireEvent.press(await screen.findByText('Added: 1 · Already there: 1 · Not added: 1'));

  expect(await screen.findByText('Could not open this book')).toBeOnTheScreen();
});

it('adds no book after Cancel', async () => {
  const file = createTextFile('Emma.txt');
  let finishRead: (bytes: Uint8Array) => void = () => undefined;
  const reading = new Promise<Uint8Array>((resolve) => (finishRead = resolve));
  await startImport([createPickedFile(file, { readBytes: () => reading })]);

  await pressButton('Cancel');
  finishRead(file.bytes);

  expect(await screen.findByRole('alert')).toHaveTextContent('Import canceled');
  expect(screen.getByText('1 book')).toBeOnTheScreen();
});

it('lists a book under Finished after it is marked in its long-press menu', async () => {
  await renderBookshelf([createBookRecord('Emma'), createBookRecord('Dracula')]);

  fireEvent(screen.getByRole('button', { name: /^Dracula/ }), 'longPress');
  await pressButton('Mark finished');
  fireEvent.press(await screen.findByLabelText('Finished'));

  expect(screen.getByTestId('shelf-book')).toHaveTextContent(/Dracula/);
});

it('opens the menu through a screen-reader action', async () => {
  await renderBookshelf([createBookRecord('Emma', { lastOpenedAt: 5, finishedAt: 5 })]);

  fireEvent(screen.getByTestId('shelf-book'), 'accessibilityAction', {
    nativeEvent: { actionName: 'openMenu' },
  });
  await pressButton('Mark unread');

  expect(await screen.findByText('Unread')).toBeOnTheScreen();
});

it('requests a catalog book once after a double tap', async () => {
  const requestUrls: string[] = [];
  await renderBookshelf([createBookRecord('Emma', { catalogId: 'emma' })], {
    fetch(url) {
      requestUrls.push(url);
      return Promise.reject(new TypeError('Network request failed'));
    },
  });

  fireEvent.press(screen.getByTestId('shelf-book'));
  fireEvent.press(screen.getByTestId('shelf-book'));

  await screen.findByRole('alert');
  expect(requestUrls.filter((url) => url.endsWith('/epub'))).toEqual(['http://localhost/catalog/emma/epub']);
});

it('reports a catalog book that cannot be downloaded offline', async () => {
  await renderBookshelf([createBookRecord('Emma', { catalogId: 'emma' })]);

  fireEvent.press(screen.getByTestId('shelf-book'));

  expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
});

it('renames a shelf', async () => {
  await renderBookshelf([createBookRecord('Emma')]);
  await pressButton('Manage shelves');
  await pressButton('Rename “Gothic”');

  fireEvent.changeText(await screen.findByLabelText('Shelf name'), ' GOTHIC ');
  await pressButton('Save');

  expect(await screen.findByLabelText('Rename “GOTHIC”')).toBeOnTheScreen();
});

it.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(41), 'Use at most 40 characters'],
  [' gothic', 'You already have a shelf with this name'],
])('rejects the shelf name %j', async (name, expectedMessage) => {
  await renderBookshelf([createBookRecord('Emma')]);
  await pressButton('Manage shelves');
  await pressButton('New shelf');

  fireEvent.changeText(await screen.findByLabelText('Shelf name'), name);
  await pressButton('Create');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await screen.findByRole('button', { name: 'Create', busy: false })).toBeOnTheScreen();
});
