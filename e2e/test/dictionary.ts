import type { TestAccount } from '@glosa/dev/test/apiClient';
import { seedRecords } from '@glosa/dev/test/seedRecords';
import { createDictionaryWord, type WordFields } from '@glosa/mobile/test/dictionaryFixtures';
import type { Locator } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { findTouchPoint } from './controls';

/** The answer bar ignores a press that follows the previous one sooner. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Stores words on the server. Unless they have a `createdAt`, the Dictionary lists them in the given order. */
async function seedWords(
  { api }: AppDriver,
  { token, user }: TestAccount,
  words: WordFields[],
): Promise<void> {
  const now = Date.now();
  const records = words.map((fields, index) =>
    createDictionaryWord({ createdAt: now - index, ...fields }, user.id),
  );
  await seedRecords(api, token, 'word', records);
}

export function getWordRows({ page }: AppDriver, text?: string): Locator {
  return page.getByTestId('dictionary-word').filter({ hasText: text });
}

/** Signs in to an account that has `words`, and opens the Dictionary. */
export async function startDictionary(
  app: AppDriver,
  words: WordFields[],
  account?: TestAccount,
): Promise<TestAccount> {
  account ??= await app.createAccount();
  await seedWords(app, account, words);
  await app.startSignedIn(account);
  await app.openTab('dictionary');
  await getWordRows(app).first().waitFor();
  return account;
}

export function searchDictionary(app: AppDriver, query: string): Promise<void> {
  return app.page.getByLabel(app.getText('dictionary.search')).fill(query);
}

export async function swipeWordRow(app: AppDriver, text: string): Promise<void> {
  const start = await findTouchPoint(getWordRows(app, text), 0.8);
  await app.dragTouch(start, { x: start.x - 140, y: start.y });
}

export function getReviewCard({ page }: AppDriver): Locator {
  return page.getByTestId('review-card');
}

export async function answerCard(app: AppDriver, answer: 'again' | 'knewIt'): Promise<void> {
  await app.page.getByText(app.getText('dictionary.review.revealHint')).tap();
  await app.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await app.tapButton(`dictionary.review.${answer}`);
}
