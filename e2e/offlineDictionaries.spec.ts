import { expect, test } from './test/fixtures';
import { reopenTranslationSheet, tapDictionaryAction } from './test/offlineDictionaries';
import { tapWord } from './test/reader';
import { getTranslation, getTranslationSheet, startReadingText } from './test/translation';

const BUILD_TIMEOUT_MS = 300_000;

// Ukrainian has the fewest headwords, so its dictionaries are the quickest to build.
test('translates an inflected word offline with the dictionary that the sheet offered', async ({
  app,
  page,
}) => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await startReadingText(app, ['Над річкою стояв будинок.'], 'uk');
  await tapWord(app, 'будинок');
  await reopenTranslationSheet(app, 'будинок');
  await tapDictionaryAction(app, 'download', { source: 'uk', target: 'pl' });
  await getTranslationSheet(app)
    .getByText('UK → PL now works offline')
    .waitFor({ timeout: BUILD_TIMEOUT_MS });

  await page.context().setOffline(true);
  await tapWord(app, 'річкою');

  await expect(getTranslation(app)).toHaveText('rzeka');
});

test('offers a dictionary in only the second opening of the sheet', async ({ app, page }) => {
  const countOffers = (): Promise<number> => page.getByText('Translate offline too').count();
  await startReadingText(app);
  await tapWord(app, 'house');
  await getTranslation(app).waitFor();

  const offerCounts = [await countOffers()];
  for (const word of ['river', 'wind']) {
    await reopenTranslationSheet(app, word);
    offerCounts.push(await countOffers());
  }

  expect(offerCounts).toEqual([0, 1, 0]);
});
