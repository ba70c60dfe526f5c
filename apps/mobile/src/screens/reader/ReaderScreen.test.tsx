import { createEpub } from '@glosa/book-parser/test';
import { createTestWord } from '@glosa/dev/test/recordFactories';
import { moveBookPosition } from '@glosa/domain';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton } from '../../../test/pressButton';
import { createTestSession, TEST_USER_ID } from '../../../test/testDependencies';
import { AppearanceProvider } from '../../components/AppearanceProvider';
import { SessionProvider } from '../../components/SessionProvider';
import { AppStoresContext, DependenciesContext } from '../../hooks/contexts';
import type { SignedInRoutes } from '../../navigation/routes';
import { importBook } from '../../services/books/importBook';
import { createAppStores } from '../../stores/appStores';
import { ReaderScreen } from './ReaderScreen';

const Stack = createNativeStackNavigator<SignedInRoutes>();
const INCLUDE_HIDDEN = { includeHiddenElements: true };
const CHAPTERS = [
  { title: 'One', html: '<p>Harbour lights shone on the house.</p>' },
  { title: 'Two', html: `<p>Ferries came. ${'The tide turned. '.repeat(30)}</p>` },
  { title: 'Three', html: '<p>Gulls slept.</p>' },
];

async function importTestBook() {
  const session = await createTestSession();
  const { book } = await importBook(session, {
    fileName: 'book.epub',
    bytes: await createEpub({ chapters: CHAPTERS }),
  });

  function renderReader(previewLocator?: string): void {
    render(
      <DependenciesContext value={session.dependencies}>
        <AppStoresContext value={createAppStores(session.dependencies)}>
          <GestureHandlerRootView>
            <AppearanceProvider>
              <SessionProvider session={session}>
                <NavigationContainer>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen
                      name="Reader"
                      component={ReaderScreen}
                      initialParams={{ bookId: book.id, previewLocator }}
                    />
                  </Stack.Navigator>
                </NavigationContainer>
              </SessionProvider>
            </AppearanceProvider>
          </GestureHandlerRootView>
        </AppStoresContext>
      </DependenciesContext>,
    );
  }
  return { session, book, renderReader, getStoredBook: () => session.tables.book.getRecord(book.id) };
}

async function turnToSecondChapter(): Promise<void> {
  fireEvent(await screen.findByLabelText(/^Harbour lights/), 'accessibilityAction', {
    nativeEvent: { actionName: 'nextPage' },
  });
  await screen.findByRole('heading', { name: 'Two' });
}

async function openSearch(): Promise<void> {
  await pressButton('More');
  await pressButton('Search in book');
}

async function findLine(word: string) {
  await screen.findByTestId('reader-page');
  return screen.findByText(word, { ...INCLUDE_HIDDEN, exact: false });
}

/** A line's style is a new object on each render. */
async function findLineStyle(word: string): Promise<unknown> {
  return (await findLine(word)).props.style;
}

afterEach(() => jest.restoreAllMocks());

it('draws a line without the styles that the platforms measure differently', async () => {
  (await importTestBook()).renderReader();

  const line = await findLine('lights');

  expect(line.props).toMatchObject({ allowFontScaling: false, numberOfLines: 1, ellipsizeMode: 'clip' });
  expect(JSON.stringify(line.props.style)).not.toMatch(/fontWeight|fontStyle|letterSpacing|lineHeight/);
});

it('renders no word again on a page turn', async () => {
  (await importTestBook()).renderReader();
  const [currentStyle, neighborStyle] = [await findLineStyle('lights'), await findLineStyle('Ferries')];

  await turnToSecondChapter();

  expect(await findLineStyle('lights')).toBe(currentStyle);
  expect(await findLineStyle('Ferries')).toBe(neighborStyle);
});

it('renders no word again on a tap', async () => {
  (await importTestBook()).renderReader();
  const [currentStyle, neighborStyle] = [await findLineStyle('lights'), await findLineStyle('Ferries')];

  act(() => fireGestureHandler(getByGestureTestId('reader-tap'), [{ state: State.ACTIVE, x: 90, y: 15 }]));
  await screen.findByTestId('reader-highlight');

  expect(await findLineStyle('lights')).toBe(currentStyle);
  expect(await findLineStyle('Ferries')).toBe(neighborStyle);
});

it('opens a preview without moving the reading position', async () => {
  const { renderReader, getStoredBook } = await importTestBook();

  renderReader('99/100');

  expect(await screen.findByLabelText('Gulls slept.')).toBeOnTheScreen();
  expect(getStoredBook()).toMatchObject({ positionLocator: '', finishedAt: null });
});

it('finishes the book through "Mark finished" near its end', async () => {
  const { renderReader, getStoredBook } = await importTestBook();
  renderReader('99/100');

  fireEvent.press(await screen.findByRole('button', { name: 'Mark finished' }));

  await waitFor(() => expect(getStoredBook()?.finishedAt).toEqual(expect.any(Number)));
});

it('goes to the position of another device when the user accepts', async () => {
  const { session, book, renderReader } = await importTestBook();
  renderReader();
  await screen.findByRole('heading', { name: 'One' });
  const remoteBook = moveBookPosition(book, { offset: 10, charCount: 100, isLastPage: false }, Date.now());
  await act(() => session.tables.book.putRecords([remoteBook]));

  fireEvent.press(screen.getByRole('button', { name: 'Go there' }));

  expect(await screen.findByRole('heading', { name: 'Two' })).toBeOnTheScreen();
});

it('removes the underline of a saved word when the user turns it off', async () => {
  const { session, renderReader } = await importTestBook();
  await session.tables.word.putRecords([createTestWord(TEST_USER_ID, 'house')]);
  renderReader();
  await screen.findByTestId('reader-underline');

  fireEvent.press(screen.getByRole('button', { name: 'Appearance' }));
  fireEvent.press(await screen.findByRole('switch', { name: 'Underline saved words', checked: true }));

  await waitFor(() => expect(screen.queryByTestId('reader-underline', INCLUDE_HIDDEN)).toBeNull());
});

it('shows the last search results when the search is opened again', async () => {
  (await importTestBook()).renderReader();
  await openSearch();
  fireEvent.changeText(await screen.findByPlaceholderText('Search in book'), 'gulls');
  fireEvent.press(await screen.findByTestId('reader-excerpt'));
  await screen.findByRole('heading', { name: 'Three' });

  await openSearch();

  expect(await screen.findByTestId('reader-excerpt')).toHaveTextContent(/Gulls slept/);
});

it('says that a book without its file is not on this device', async () => {
  const { session, book, renderReader } = await importTestBook();
  await session.localBooks.removeRecord(book.id);

  renderReader();

  expect(await screen.findByText('This book is not on this device')).toBeOnTheScreen();
});

it('opens the book on a retry after a failed read', async () => {
  const { session, renderReader } = await importTestBook();
  const { fileStorage } = session.dependencies;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const readText = jest.spyOn(fileStorage, 'readText').mockRejectedValue(new Error('read failed'));
  jest.spyOn(fileStorage, 'readBytes').mockRejectedValue(new Error('read failed'));
  renderReader();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  readText.mockRestore();

  fireEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'One' })).toBeOnTheScreen();
});
