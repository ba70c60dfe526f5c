import { updateSettings, type UiLanguage } from '@glosa/domain';
import { expect, it } from 'vitest';
import { createTestDependencies, TEST_CREDENTIALS } from '../../test/testDependencies';
import { getSettings } from '../services/account/userSettings';
import type { UserSession } from '../services/session/userSession';
import { createAppStores, type AppStores } from './appStores';
import { linkUiLanguage } from './linkUiLanguage';

function createLinkedStores(storedLanguage: UiLanguage | null): AppStores {
  const stores = createAppStores(createTestDependencies());
  stores.preferences.setState({ uiLanguage: storedLanguage });
  linkUiLanguage(stores);
  return stores;
}

/** Without `uiLanguage`, the account has never chosen one. */
async function signIn({ auth }: AppStores, uiLanguage?: UiLanguage | null): Promise<UserSession> {
  const { token, user } = TEST_CREDENTIALS;
  const settings = updateSettings(user, uiLanguage === undefined ? {} : { uiLanguage }, 1);
  await auth.getState().startSession({ token, user: { ...user, ...settings } });
  const { session } = auth.getState();
  if (!session) throw new Error('startSession opened no session');
  return session;
}

it.each(['cs', null] as const)(
  'replaces the previous user’s language with the account’s %s',
  async (uiLanguage) => {
    const stores = createLinkedStores('pl');
    await signIn(stores, uiLanguage);
    expect(stores.preferences.getState().uiLanguage).toBe(uiLanguage);
  },
);

it('gives the device’s language to an account that has none', async () => {
  expect(getSettings(await signIn(createLinkedStores('pl'))).uiLanguage).toBe('pl');
});

it('prefers a language chosen on the Welcome screen to the account’s', async () => {
  const stores = createLinkedStores(null);
  stores.preferences.setState({ uiLanguage: 'uk' });
  expect(getSettings(await signIn(stores, 'cs')).uiLanguage).toBe('uk');
});

it('applies a language that arrives from another device without pushing it back', async () => {
  const stores = createLinkedStores(null);
  const session = await signIn(stores);

  await session.tables.settings.putRecords([updateSettings(getSettings(session), { uiLanguage: 'cs' }, 2)]);

  expect(stores.preferences.getState().uiLanguage).toBe('cs');
  expect(session.syncQueue.countEntries()).toBe(0);
});
