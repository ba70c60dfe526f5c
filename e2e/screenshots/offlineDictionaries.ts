import { closeSheet, tapRow } from '../test/controls';
import { test } from '../test/fixtures';
import {
  openOfflineDictionaries,
  reopenTranslationSheet,
  serveSmallDictionary,
  tapDictionaryAction,
} from '../test/offlineDictionaries';
import { tapWord } from '../test/reader';
import { getTranslationSheet, startReadingText } from '../test/translation';

test('offline dictionaries: list', async ({ app, page, captureScreenshot }) => {
  const server = await serveSmallDictionary(app);
  await app.startSignedIn();
  await openOfflineDictionaries(app);
  server.isPreparing = true;
  await tapDictionaryAction(app, 'download');
  await captureScreenshot('offline-dictionaries-preparing');
  await page.route('**/offline-dictionaries/files/*', async (route) => {
    await captureScreenshot('offline-dictionaries-downloading');
    await route.fallback();
  });
  server.isPreparing = false;
  await page.getByText(app.getText('offlineDictionaries.installed'), { exact: true }).waitFor();
  await captureScreenshot('offline-dictionaries-installed');

  await app.tapButton('common.back');
  await captureScreenshot('offline-dictionaries-settings');
  server.version = '2';
  await tapRow(app, 'offlineDictionaries.title');
  await page.getByText(app.getText('offlineDictionaries.updateAvailable')).waitFor();
  await captureScreenshot('offline-dictionaries-update');
  await tapDictionaryAction(app, 'remove');
  await captureScreenshot('offline-dictionaries-remove');
  await closeSheet(app);

  await app.tapButton('common.back');
  await page.route('**/offline-dictionaries', (route) => route.abort());
  await tapRow(app, 'offlineDictionaries.title');
  await page.getByText(app.getText('offlineDictionaries.listUnavailable')).waitFor();
  await captureScreenshot('offline-dictionaries-offline');
});

test('offline dictionaries: offer', async ({ app, captureScreenshot }) => {
  await serveSmallDictionary(app);
  await startReadingText(app);
  await tapWord(app, 'house');
  await reopenTranslationSheet(app, 'shutters');
  await captureScreenshot('offline-dictionaries-offer');
  await tapDictionaryAction(app, 'download');
  await getTranslationSheet(app)
    .getByText(app.getText('offlineDictionaries.ready', { pair: 'EN → PL' }))
    .waitFor();
  await captureScreenshot('offline-dictionaries-offer-accepted');
});
