import { createShelf, type Book } from '@glosa/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createBookRecord, createPickedFile, createTextFile } from '../../../test/bookImport';
import { renderSignedInApp } from '../../../test/renderApp';
import { createTestDependencies, createTestSession } from '../../../test/testDependencies';
import type { AppDependencies } from '../../services/dependencies';

async function renderBookshelf(books: Book[], overrides?: Partial<AppDependencies>): Promise<void> {
  const dependencies = createTestDependencies(overrides);
  const { tables } = await createTestSession(dependencies);
  await tables.book.putRecords(books);
  await tables.shelf.putRecords([createShelf(dependencies.createId(), 'Gothic', 1)]);
  await renderSignedInApp(dependencies);
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows a picked file on the shelf', async () => {
  const pickFiles = async () => [createPickedFile(createTextFile('Emma.txt'))];
  await renderBookshelf([createBookRecord('Dracula')], { documentPicker: { pickFiles } });

  await pressButton('Import');

  await screen.findByText('Added to your shelf');
  expect(screen.getByRole('button', { name: 'Emma · Unread · 0%' })).toBeOnTheScreen();
});

it('opens the menu through a screen-reader action', async () => {
  await renderBookshelf([createBookRecord('Emma', { lastOpenedAt: 5, finishedAt: 5 })]);

  fireEvent(screen.getByTestId('shelf-book'), 'accessibilityAction', {
    nativeEvent: { actionName: 'openMenu' },
  });
  await pressButton('Mark unread');

  expect(await screen.findByText('Unread')).toBeOnTheScreen();
});

it('downloads a catalog book once after a double tap', async () => {
  const requestUrls: string[] = [];
  await renderBookshelf([createBookRecord('Emma', { catalogId: 'emma' })], {
    fetch: (url) => new Promise(() => requestUrls.push(url)),
  });

  fireEvent.press(screen.getByTestId('shelf-book'));
  fireEvent.press(screen.getByTestId('shelf-book'));

  await screen.findByText('Downloading');
  expect(requestUrls.filter((url) => url.endsWith('/epub'))).toEqual(['http://localhost/catalog/emma/epub']);
});

it('reports a catalog book that cannot be downloaded offline', async () => {
  await renderBookshelf([createBookRecord('Emma', { catalogId: 'emma' })]);

  fireEvent.press(screen.getByTestId('shelf-book'));

  expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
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
