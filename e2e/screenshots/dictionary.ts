import { createTestBook } from '@glosa/dev/test/recordFactories';
import { seedRecords } from '@glosa/dev/test/seedRecords';
import type { WordFields } from '@glosa/mobile/test/dictionaryFixtures';
import type { AppDriver } from '../test/appDriver';
import { selectSheetOption, closeSheet } from '../test/controls';
import { answerCard, getWordRows, searchDictionary, startDictionary, swipeWordRow } from '../test/dictionary';
import { test } from '../test/fixtures';

const DAY_MS = 86_400_000;

const SHORT_WORD: WordFields = {
  text: 'shutters',
  translation: 'okiennica',
  context: 'Above the harbour stood the weathered house, its shutters closed against the wind.',
  grammar: { lemma: 'shutter', partOfSpeech: 'noun', gender: null, pronunciation: 'ˈʃʌtə', forms: [] },
};
const LONG_WORD: WordFields = {
  text: 'Geschwindigkeitsbegrenzung',
  sourceLang: 'de',
  translation: 'ograniczenie prędkości obowiązujące na drodze',
  context:
    'Obwohl es schon dunkel war und der Regen seit Stunden gegen die Scheiben schlug, hielt sich der alte Fahrer an keine Geschwindigkeitsbegrenzung, denn er wollte vor Mitternacht in der Stadt sein.',
};

async function startSampleDictionary(app: AppDriver): Promise<void> {
  const account = await app.createAccount();
  const book = createTestBook(account.user.id, 'The Ferry');
  await seedRecords(app.api, account.token, 'book', [book]);
  const now = Date.now();
  const words: WordFields[] = [
    { ...SHORT_WORD, bookId: book.id },
    { text: 'give up', translation: 'porzucić' },
    { text: 'lantern', translation: '', lookupStatus: 'pending' },
    { ...LONG_WORD, createdAt: now - DAY_MS },
    { text: 'weathered', translation: 'zwietrzały', createdAt: now - 2 * DAY_MS, knownAt: now },
    { text: 'harbour', translation: 'port', createdAt: now - 3 * DAY_MS, knownAt: now },
    { text: 'bolt', translation: 'zasuwa', createdAt: now - 400 * DAY_MS, knownAt: now },
  ];
  // Keeps `lantern` waiting for its translation.
  await app.page.route('**/translate', (route) => route.abort());
  await startDictionary(app, words, account);
}

test('dictionary: list', async ({ app, captureScreenshot }) => {
  await startSampleDictionary(app);
  await captureScreenshot('dictionary-list');
  await app.tapButton('dictionary.filters.pair');
  await captureScreenshot('dictionary-pair-filter');
  await closeSheet(app);
  await app.tapButton('dictionary.export.action');
  await captureScreenshot('dictionary-export');
  await closeSheet(app);
  await searchDictionary(app, 'xyz');
  await captureScreenshot('dictionary-no-match');
  await app.tapButton('dictionary.noMatch.action');
  await swipeWordRow(app, 'give up');
  await captureScreenshot('dictionary-swipe');
  await app.page.getByTestId('dictionary-delete').nth(1).tap();
  await captureScreenshot('dictionary-deleted');
});

test('dictionary: no words', async ({ app, captureScreenshot }) => {
  await app.page.route('**/words*', () => undefined);
  await app.startSignedIn();
  await app.openTab('dictionary');
  await captureScreenshot('dictionary-loading');
  await app.page.unrouteAll();
  await app.page.reload();
  await app.openTab('dictionary');
  await app.page.getByText(app.getText('dictionary.empty.message')).waitFor();
  await captureScreenshot('dictionary-empty');
});

test('dictionary: word detail', async ({ app, captureScreenshot }) => {
  await startSampleDictionary(app);
  await getWordRows(app, SHORT_WORD.text).tap();
  await captureScreenshot('dictionary-detail');
  await app.tapButton('common.back');
  await getWordRows(app, 'lantern').tap();
  await captureScreenshot('dictionary-detail-pending');
  await app.tapButton('common.back');
  await getWordRows(app, LONG_WORD.text).tap();
  await captureScreenshot('dictionary-detail-long');
});

test('dictionary: review', async ({ app, captureScreenshot }) => {
  await startDictionary(app, [SHORT_WORD, LONG_WORD]);
  await app.tapButton('dictionary.banner.start');
  await captureScreenshot('dictionary-review-front');
  await app.tapButton('dictionary.review.reveal');
  await captureScreenshot('dictionary-review-back');
  await app.tapButton('dictionary.review.again');
  await app.page.getByText(app.getText('dictionary.review.revealHint')).tap();
  await captureScreenshot('dictionary-review-long');
  await app.tapButton('dictionary.review.knewIt');
  await app.tapButton('dictionary.review.directions.wordToTranslation');
  await selectSheetOption(app, app.getText('dictionary.review.directions.cloze'));
  await captureScreenshot('dictionary-review-cloze');
  await answerCard(app, 'knewIt');
  await captureScreenshot('dictionary-review-summary');
  await app.tapButton('common.done');
  await captureScreenshot('dictionary-nothing-due');
});
