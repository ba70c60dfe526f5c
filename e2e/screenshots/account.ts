import { createTestBook } from '@glosa/dev/test/recordFactories';
import { seedRecords } from '@glosa/dev/test/seedRecords';
import { markBookFinished } from '@glosa/domain';
import { randomBytes } from 'node:crypto';
import { createReadingHistory, openSettings, submitCredentials } from '../test/account';
import { fillField, selectOption, tapRow } from '../test/controls';
import { test } from '../test/fixtures';

test('welcome and password reset', async ({ app, page, captureScreenshot }) => {
  await page.goto('/');
  await page.getByText(app.getText('auth.tagline')).waitFor();
  await captureScreenshot('account-welcome');

  await submitCredentials(app, 'signIn', { email: 'reader@example.com', password: 'incorrect' });
  await page.getByText(app.getText('auth.errors.invalidCredentials')).waitFor();
  await captureScreenshot('account-welcome-refused');

  await app.tapButton('auth.reset.title');
  await captureScreenshot('account-reset-request');
  await app.tapButton('auth.reset.sendCode');
  await app.tapButton('auth.reset.confirm');
  await captureScreenshot('account-reset-confirm');
});

test('sign-up', async ({ app, page, captureScreenshot }) => {
  await page.goto('/');
  await submitCredentials(app, 'signUp', { email: 'reader', password: '' });
  await captureScreenshot('account-sign-up-invalid');
  await submitCredentials(app, 'signIn', await app.api.createAccount());
  await page.getByText(app.getText('auth.languageChoice.title')).waitFor();
  await captureScreenshot('account-language-choice');
});

test('profile', async ({ app, page, captureScreenshot }) => {
  const email = `reader.${randomBytes(2).toString('hex')}@example.com`;
  const { token, user } = await app.startSignedIn(
    await app.api.createAccount({ email, defaultTargetLang: 'pl' }),
  );
  await app.openTab('profile');
  await page.getByText(app.getText('profile.sync.syncedJustNow')).waitFor();
  await captureScreenshot('account-profile-empty');

  const days = createReadingHistory(user.id, [11, 19, 16, 26, 14, 23, 31, 18, 0, 0, 15, 24, 21, 29]).map(
    (day) => ({
      ...day,
      translatedWordKeys: Array.from({ length: 92 }, () => randomBytes(6).toString('hex')),
    }),
  );
  const books = Array.from({ length: 7 }, () => markBookFinished(createTestBook(user.id), Date.now()));
  await seedRecords(app.api, token, 'readingDay', days);
  await seedRecords(app.api, token, 'book', books);
  await tapRow(app, 'profile.sync.syncedJustNow');
  await page.getByText(app.getText('profile.dayCount', { count: 4 }), { exact: true }).waitFor();
  await captureScreenshot('account-profile');

  await page.context().setOffline(true);
  await tapRow(app, 'profile.sync.syncedJustNow');
  await app.tapButton('profile.signOut');
  await captureScreenshot('account-sign-out');
  await app.tapButton('common.cancel');
  await captureScreenshot('account-profile-offline');

  await app.api.sendRequest('POST', '/auth/signout', { token });
  await page.context().setOffline(false);
  await page.getByText(app.getText('auth.sessionExpired')).waitFor();
  await captureScreenshot('account-session-expired');
});

test('settings', async ({ app, captureScreenshot }) => {
  await app.startSignedIn();
  await openSettings(app);
  await captureScreenshot('account-settings');

  await tapRow(app, 'settings.uiLanguage');
  await captureScreenshot('account-settings-language');
  await selectOption(app, app.getText('settings.followDevice'));

  await tapRow(app, 'settings.reminder.title');
  await captureScreenshot('account-settings-reminder');
  await app.tapButton('settings.reminder.turnOn');

  await tapRow(app, 'settings.readerDefaults');
  await captureScreenshot('account-reader-defaults');
  await app.tapButton('common.back');

  await tapRow(app, 'settings.about.title');
  await captureScreenshot('account-about');
  await app.tapButton('common.back');

  await tapRow(app, 'settings.deletion.title');
  await fillField(app, app.getText('settings.deletion.prompt', { word: 'DELETE' }), 'DELETE');
  await captureScreenshot('account-deletion');
});
