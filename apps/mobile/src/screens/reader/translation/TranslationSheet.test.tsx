import { createTestBook } from '@glosa/dev/test/recordFactories';
import type { TextRange } from '@glosa/text';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createSelection, ENTRIES, saveSelection } from '../../../../test/translationFixtures';
import { createTranslationSession } from '../../../../test/translationSession';
import { AppearanceProvider } from '../../../components/AppearanceProvider';
import { ToastHost } from '../../../components/ToastHost';
import { AppStoresContext, DependenciesContext, SessionContext } from '../../../hooks/contexts';
import { createAppStores } from '../../../stores/appStores';
import { TranslationSheet } from './TranslationSheet';

async function renderSheet(language = 'en') {
  const { session, network } = await createTranslationSession({
    speech: { speakText: async () => 'voiceMissing', stopSpeaking: async () => undefined },
  });
  const stores = createAppStores(session.dependencies);
  let highlightedRanges: TextRange[] = [];
  const props = {
    book: { ...createTestBook(session.user.id), language },
    charCount: 100,
    onClose: () => undefined,
    onHeightChange: () => undefined,
    onHighlightChange: (ranges: TextRange[]) => (highlightedRanges = ranges),
  };
  const TestProviders = ({ children }: PropsWithChildren) => (
    <DependenciesContext value={session.dependencies}>
      <AppStoresContext value={stores}>
        <SessionContext value={session}>
          <GestureHandlerRootView>
            <AppearanceProvider>
              <NavigationContainer>{children}</NavigationContainer>
              <ToastHost />
            </AppearanceProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </AppStoresContext>
    </DependenciesContext>
  );
  render(<TranslationSheet {...props} selection={null} />, { wrapper: TestProviders });

  async function selectText(markedText: string): Promise<void> {
    await screen.rerenderAsync(
      <TranslationSheet {...props} selection={{ ...createSelection(markedText), blockOffset: 0 }} />,
    );
  }
  return { session, network, selectText, getHighlightedRanges: () => highlightedRanges };
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function expectTranslation(text: string): Promise<void> {
  expect(await screen.findByTestId('translation-result')).toHaveTextContent(text);
}

it('ignores a slow answer for an earlier word', async () => {
  const { network, selectText } = await renderSheet();
  network.stalledText = 'moss';
  await selectText('Green [moss].');
  await selectText('A [house].');
  await expectTranslation('dom');

  network.resumeLookup?.();
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  expect(screen.getByTestId('translation-result')).toHaveTextContent('dom');
});

it('saves a word while it is loading', async () => {
  const { network, selectText } = await renderSheet();
  network.stalledText = 'house';
  await selectText('A [house].');

  await pressButton('Save to dictionary');
  network.resumeLookup?.();

  await expectTranslation('dom');
  expect(screen.getByText('Saved ✓')).toBeOnTheScreen();
});

it('repeats a failed look-up on retry', async () => {
  const { network, selectText } = await renderSheet();
  network.isOnline = false;
  await selectText('A [house].');
  network.isOnline = true;

  await pressButton('Translation unavailable — retry');

  await expectTranslation('dom');
});

it('does not count a word without an entry', async () => {
  const { session, selectText } = await renderSheet();

  await selectText('It was [Zyxwq].');

  expect(await screen.findByText('No translation found')).toBeOnTheScreen();
  expect(session.tables.readingDay.listRecords()).toEqual([]);
});

it.each([true, false])(
  "shows the user's translation of another inflected form (online: %s)",
  async (isOnline) => {
    const { session, network, selectText } = await renderSheet();
    const table = session.tables.word;
    await saveSelection(session, 'A [house].', ENTRIES.house);
    await table.putRecords(table.listRecords().map((word) => ({ ...word, editedTranslation: 'chata' })));
    network.isOnline = isOnline;

    await selectText('Two [houses].');

    await expectTranslation('chata');
    expect(screen.getByText('Saved ✓')).toBeOnTheScreen();
  },
);

it('highlights every part of an expression', async () => {
  const { selectText, getHighlightedRanges } = await renderSheet();

  await selectText('I gave it [up].');

  await expectTranslation('porzucić');
  expect(getHighlightedRanges()).toEqual([
    { start: 2, end: 6 },
    { start: 10, end: 12 },
  ]);
});

it('offers the other entries of a homograph', async () => {
  await (await renderSheet()).selectText('She [saw] it.');

  await pressButton('2 meanings');
  fireEvent.press(await screen.findByText('piła'));

  await expectTranslation('piła');
});

it('labels a word-by-word gloss', async () => {
  await (await renderSheet()).selectText('Then [moss covered houses].');

  expect(await screen.findByText('word by word')).toBeOnTheScreen();
});

it('says when the voice is missing', async () => {
  await (await renderSheet()).selectText('A [house].');

  await pressButton('Pronounce “house”');

  expect(await screen.findByText('Voice not installed for this language')).toBeOnTheScreen();
});

it('shows a toast above the sheet', async () => {
  await (await renderSheet()).selectText('A [house].');
  fireEvent(screen.getByTestId('translation-sheet'), 'layout', { nativeEvent: { layout: { height: 250 } } });

  await pressButton('Pronounce “house”');

  expect(await screen.findByTestId('toast')).toHaveStyle({ bottom: 258 });
});

it('says that Russian is not supported', async () => {
  await (await renderSheet('ru')).selectText('Мой [дом].');

  expect(await screen.findByText('This language is not supported')).toBeOnTheScreen();
});
