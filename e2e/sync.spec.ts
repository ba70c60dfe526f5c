import { createTestBook } from '@glosa/dev/test/recordFactories';
import { seedRecords } from '@glosa/dev/test/seedRecords';
import { openSettings } from './test/account';
import type { AppDriver } from './test/appDriver';
import { getShelfBook } from './test/bookshelf';
import { selectOption, tapRow } from './test/controls';
import { expect, test } from './test/fixtures';

/** The preview's `AppState` follows the page's visibility. */
async function setVisibility({ page }: AppDriver, visibilityState: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a book imported offline reaches a second device after reconnecting', async ({
  app,
  otherApp,
  page,
}) => {
  const account = await app.startSignedIn();
  await page.context().setOffline(true);
  await app.importFiles({ 'Emma.txt': 'Emma Woodhouse had lived nearly twenty-one years in the world.' });
  await getShelfBook(app, 'Emma').waitFor();
  await app.openTab('profile');
  await expect(page.getByText(/No connection · \d changes? to sync/)).toBeVisible();

  await page.context().setOffline(false);
  await page.getByText('Synced just now').waitFor();
  await otherApp.startSignedIn(account);

  await expect(getShelfBook(otherApp, 'Emma')).toContainText('On another device');
});

test('returning to the foreground pulls the changes of other devices', async ({ app, page }) => {
  const { token, user } = await app.startSignedIn();
  await app.openTab('profile');
  await page.getByText('Synced just now').waitFor();
  await app.openTab('bookshelf');
  await seedRecords(app.api, token, 'book', [createTestBook(user.id, 'Emma')]);

  await setVisibility(app, 'visible');

  await expect(getShelfBook(app, 'Emma')).toBeVisible();
});

test('going to the background pushes a change although timers stop', async ({ app, page }) => {
  await page.clock.install();
  const { token } = await app.startSignedIn();
  await openSettings(app);
  await tapRow(app, 'settings.translateTo');
  await page.getByRole('radio', { name: 'French' }).tap({ trial: true });
  await page.clock.pauseAt(Date.now() + 10_000);
  await selectOption(app, 'French');

  await setVisibility(app, 'hidden');

  await expect
    .poll(() => app.api.sendRequest('GET', '/account', { token }))
    .toMatchObject({ body: { defaultTargetLang: 'fr' } });
});
