import { createUniqueEmail } from '@glosa/dev/test/apiClient';
import { createServerDependencies } from '@glosa/dev/test/createServerDependencies';
import { startServerProcess } from '@glosa/dev/test/startServerProcess';
import { openSettings, signOut, submitCredentials } from './test/account';
import { getShelfBooks, startWithLibrary } from './test/bookshelf';
import { fillField, selectOption, tapRow } from './test/controls';
import { expect, test } from './test/fixtures';

const PASSWORD = 'test-password';

test('a new user with the English interface chooses a language pair in one tap', async ({ app, page }) => {
  await page.goto('/');
  await submitCredentials(app, 'signUp', { email: createUniqueEmail(), password: PASSWORD });

  await page.getByRole('button', { name: 'Deutsch' }).tap();

  await openSettings(app);
  await expect(page.getByRole('button', { name: 'Translate to' })).toContainText('German');
});

test('a new user with the Polish interface starts with English to Polish', async ({ app, page }) => {
  const credentials = { email: createUniqueEmail(), password: PASSWORD };
  await page.goto('/');
  await tapRow(app, 'settings.uiLanguage');
  await selectOption(app, 'Polski');

  await selectOption(app, 'Załóż konto');
  await fillField(app, 'E-mail', credentials.email);
  await fillField(app, 'Hasło', credentials.password);
  await page.getByRole('button', { name: 'Załóż konto' }).tap();

  await expect(page.getByRole('tab', { name: 'Półka' })).toBeVisible();
  const response = await app.api.sendRequest('POST', '/auth/signin', { body: credentials });
  expect(response.body).toMatchObject({ user: { defaultSourceLang: 'en', defaultTargetLang: 'pl' } });
});

test('the e-mailed code sets a new password and signs in', async ({ app, page }) => {
  // The shared API's mailbox is in another process, so this test starts an API of its own.
  const dependencies = await createServerDependencies();
  const api = await startServerProcess({
    ...dependencies.environment,
    CORS_ORIGINS: String(process.env.E2E_PREVIEW_URL),
  });
  try {
    const { email } = await api.createAccount({ defaultTargetLang: 'pl' });
    await page.addInitScript((url) => localStorage.setItem('preview.apiUrl', url), api.url);
    await page.goto('/');

    await fillField(app, 'E-mail', email);
    await app.tapButton('auth.reset.title');
    await app.tapButton('auth.reset.sendCode');
    await fillField(app, '8-digit code', await dependencies.mailbox.readResetCode(email));
    await fillField(app, 'New password', 'new-password');
    await app.tapButton('auth.reset.confirm');

    await expect(page.getByText('Your shelf is empty')).toBeVisible();
    const response = await api.sendRequest('POST', '/auth/signin', {
      body: { email, password: 'new-password' },
    });
    expect(response.status).toBe(200);
  } finally {
    await api.close();
    await dependencies.close();
  }
});

test('the next user of the device sees none of the previous user’s books', async ({ app, page }) => {
  await startWithLibrary(app, [{ title: 'Emma' }]);
  await signOut(app);

  await submitCredentials(app, 'signIn', await app.createAccount());

  await expect(page.getByText('Your shelf is empty')).toBeVisible();
});

test('an expired session returns to Sign-in and keeps a book that was not synced', async ({ app, page }) => {
  const account = await app.startSignedIn();
  await page.context().setOffline(true);
  await app.importFiles({ 'Emma.txt': 'Emma Woodhouse had lived nearly twenty-one years in the world.' });
  await getShelfBooks(app).waitFor();

  await app.api.sendRequest('POST', '/auth/signout', { token: account.token });
  await page.context().setOffline(false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submitCredentials(app, 'signIn', account);

  await expect(getShelfBooks(app)).toHaveCount(1);
});

test('typing DELETE deletes the account and signs out', async ({ app, page }) => {
  const account = await app.startSignedIn();
  await openSettings(app);
  await tapRow(app, 'settings.deletion.title');

  await fillField(app, 'Type DELETE to confirm', 'DELETE');
  await app.tapButton('settings.deletion.title');

  await submitCredentials(app, 'signIn', account);
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
});
