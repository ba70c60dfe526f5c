import { closeSheet, waitForSheetToClose } from '../test/controls';
import { test } from '../test/fixtures';
import { selectPhrase, tapWord } from '../test/reader';
import { blockLookups, getTranslation, saveShownWord, startReadingText } from '../test/translation';

test('translation: results', async ({ app, captureScreenshot }) => {
  async function captureResult(name: string): Promise<void> {
    await getTranslation(app).waitFor();
    await captureScreenshot(`translation-${name}`);
  }
  await startReadingText(app);
  await tapWord(app, 'shutters');
  await captureResult('word');
  await tapWord(app, 'up');
  await getTranslation(app).waitFor();
  await saveShownWord(app);
  await captureResult('expression-saved');
  await selectPhrase(app, 'Above', 'closed');
  await captureResult('word-by-word');
  await tapWord(app, 'saw');
  await captureResult('homograph');
  await app.tapButton('translation.meaningCount', { count: 3 });
  await captureScreenshot('translation-meanings');
  await closeSheet(app);
  await app.page.setViewportSize({ width: 667, height: 375 });
  await tapWord(app, 'shutters');
  await captureResult('landscape');
});

test('translation: no result', async ({ app, captureScreenshot }) => {
  await startReadingText(app);
  await blockLookups(app, 'house');
  await tapWord(app, 'house');
  await captureScreenshot('translation-loading');
  await tapWord(app, 'Zyxwq');
  await app.page.getByText(app.getText('translation.notFound')).waitFor();
  await captureScreenshot('translation-not-found');
  await app.page.context().setOffline(true);
  await tapWord(app, 'river');
  await captureScreenshot('translation-unavailable');
});

test('translation: languages', async ({ app, captureScreenshot }) => {
  async function chooseSourceLanguage(language: 'pl' | 'cs'): Promise<void> {
    await app.page
      .getByRole('button', { name: app.getText(`common.languages.${language}`) })
      .first()
      .tap();
  }
  await startReadingText(app, ['Мой дом стоял у самой реки, и это было хорошо.'], 'ru');
  await tapWord(app, 'дом');
  await captureScreenshot('translation-unsupported');
  await app.tapButton('translation.chooseLanguage');
  await chooseSourceLanguage('pl');
  await closeSheet(app);
  await captureScreenshot('translation-same-language');
  await app.tapButton('translation.chooseLanguage');
  await chooseSourceLanguage('cs');
  await captureScreenshot('translation-languages');
  await app.tapButton('common.done');
  await waitForSheetToClose(app);
  await app.tapButton('common.pronounce', { text: 'дом' });
  await captureScreenshot('translation-voice-missing');
});
