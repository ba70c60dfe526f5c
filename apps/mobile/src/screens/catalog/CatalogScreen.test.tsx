import type { CatalogEntry } from '@glosa/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../../../test/renderApp';
import { createTestDependencies } from '../../../test/testDependencies';

const TITLES = ['Emma', 'Persuasion'];

let isOnline: boolean;
let reconnectListeners: Set<() => void>;

function createEntry(title: string): CatalogEntry {
  return {
    id: title,
    title,
    author: 'Jane Austen',
    description: `The story of ${title}.`,
    coverUrl: `/catalog/${title}/cover`,
    epubUrl: `/catalog/${title}/epub`,
    subjects: ['Romance'],
    publicationYear: 1815,
    readingMinutes: 900,
    difficulty: 'medium',
  };
}

/** Serves one entry a page. */
async function fetchCatalog(url: string): Promise<Response> {
  if (!isOnline || !url.includes('/catalog')) throw new TypeError('Network request failed');
  if (url.endsWith('/subjects')) return Response.json({ subjects: ['Romance'] });
  const page = Number(/page=(\d+)/.exec(url)?.[1]);
  return Response.json({
    items: TITLES.slice(page - 1, page).map(createEntry),
    page,
    hasMore: page < TITLES.length,
  });
}

function subscribeToReconnect(listener: () => void): () => void {
  reconnectListeners.add(listener);
  return () => reconnectListeners.delete(listener);
}

async function openCatalog(): Promise<void> {
  await renderSignedInApp(createTestDependencies({ fetch: fetchCatalog, subscribeToReconnect }));
  fireEvent.press(screen.getByText('Catalog'));
}

beforeEach(() => {
  isOnline = true;
  reconnectListeners = new Set();
});

it("shows an entry's details", async () => {
  await openCatalog();

  fireEvent.press(await screen.findByText('Emma'));

  expect(await screen.findByText('The story of Emma.')).toBeOnTheScreen();
  expect(screen.getByText('1815')).toBeOnTheScreen();
  expect(screen.getByText('15 h')).toBeOnTheScreen();
});

it('appends a page that failed to load after Retry', async () => {
  await openCatalog();
  await screen.findByText('Emma');
  isOnline = false;
  fireEvent(screen.getByTestId('catalog-list'), 'endReached');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  isOnline = true;
  fireEvent.press(retryButton);

  expect(await screen.findByText('Persuasion')).toBeOnTheScreen();
  expect(screen.getByText('Emma')).toBeOnTheScreen();
});

it('loads when the connection returns', async () => {
  isOnline = false;
  await openCatalog();
  await screen.findByText('Catalog needs a connection');

  isOnline = true;
  await act(async () => reconnectListeners.forEach((listener) => listener()));

  expect(await screen.findByText('Emma')).toBeOnTheScreen();
});
