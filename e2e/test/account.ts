import type { TestAccount } from '@glosa/dev/test/apiClient';
import { createReadingDay, formatLocalDate, shiftLocalDate, type ReadingDay } from '@glosa/domain';
import { randomUUID } from 'node:crypto';
import type { AppDriver } from './appDriver';
import { fillField, selectOption } from './controls';

type Credentials = Pick<TestAccount, 'email' | 'password'>;

export async function submitCredentials(
  app: AppDriver,
  action: 'signIn' | 'signUp',
  { email, password }: Credentials,
): Promise<void> {
  await selectOption(app, app.getText(`auth.${action}`));
  await fillField(app, app.getText('auth.email'), email);
  await fillField(app, app.getText('auth.password'), password);
  await app.tapButton(`auth.${action}`);
}

export async function openSettings(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.tapButton('settings.title');
}

export async function signOut(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.tapButton('profile.signOut');
  await app.page.getByText(app.getText('profile.signOutTitle')).waitFor();
  await app.tapButton('profile.signOut');
}

/** `pageCounts` has the pages turned on consecutive days, and ends with today. */
export function createReadingHistory(userId: string, pageCounts: number[]): ReadingDay[] {
  const today = formatLocalDate(Date.now());
  return pageCounts.map((pageCount, index) => ({
    ...createReadingDay(userId, shiftLocalDate(today, index + 1 - pageCounts.length)),
    pagesTurnedByDevice: { [randomUUID()]: pageCount },
  }));
}
