import { fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { createBookRecord } from '../../../test/bookImport';
import {
  createDictionarySession,
  createDictionaryWord,
  type WordFields,
} from '../../../test/dictionaryFixtures';
import { pressButton } from '../../../test/pressButton';
import { renderSignedInApp } from '../../../test/renderApp';

const NOW = Date.now();
const DELETED_BOOK = { ...createBookRecord('Emma'), deletedAt: 1 };

async function renderDictionary(...words: WordFields[]): Promise<void> {
  const { tables, dependencies } = await createDictionarySession(
    words.map((fields) => createDictionaryWord(fields)),
  );
  await tables.book.putRecords([DELETED_BOOK]);
  await renderSignedInApp({ ...dependencies, getCurrentTime: () => NOW });
  fireEvent.press(screen.getByLabelText('Dictionary'));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

it('explains how to save a word when there are none', async () => {
  await renderDictionary();
  expect(await screen.findByText('Tap any word while reading to save it')).toBeOnTheScreen();
});

it('says that a word awaits its translation', async () => {
  await renderDictionary({ text: 'house', translation: '', lookupStatus: 'pending' });
  expect(await screen.findByText('Waiting for translation')).toBeOnTheScreen();
});

it('deletes a word through its accessibility action', async () => {
  await renderDictionary({ text: 'house' });

  fireEvent(await screen.findByTestId('dictionary-word'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(await screen.findByRole('alert')).toHaveTextContent('“house” deleted');
  expect(screen.queryByTestId('dictionary-word')).toBeNull();
});

it('shows the sentence and the title of a deleted book in Word Detail', async () => {
  await renderDictionary({ text: 'house', bookId: DELETED_BOOK.id });

  fireEvent.press(await screen.findByTestId('dictionary-word'));

  expect(await screen.findByTestId('context-mark')).toHaveTextContent('house');
  expect(screen.getByText('Emma')).toBeOnTheScreen();
  expect(screen.getByText('No longer on your shelf')).toBeOnTheScreen();
});

it.each(['Translation → word', 'Fill the gap'])(
  'hides the word and its speaker on a "%s" card',
  async (name) => {
    await renderDictionary({ text: 'house' });
    fireEvent.press(await screen.findByLabelText('Review'));

    fireEvent.press(await screen.findByLabelText('Word → translation'));
    fireEvent.press(await screen.findByRole('radio', { name }));

    const card = within(screen.getByTestId('review-card'));
    expect(await card.findByText('dom')).toBeOnTheScreen();
    expect(card.queryByText(/house/)).toBeNull();
    expect(card.queryByLabelText(/house/)).toBeNull();
  },
);

it('does not answer a card on a double tap on "Show answer"', async () => {
  await renderDictionary({ text: 'house' });
  fireEvent.press(await screen.findByLabelText('Review'));
  await pressButton('Show answer');

  await fireEventAsync.press(screen.getByLabelText('Knew it'));

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});
