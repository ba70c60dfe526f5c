import { ROOT_DIRECTORY } from '@glosa/dev/paths';
import { createApiClient } from '@glosa/dev/test/apiClient';
import { uiLanguageSchema } from '@glosa/domain';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { createLocalization } from '@glosa/mobile/src/locales/localization';
import { AppDriver } from './appDriver';
import { installFakeSpeech } from './fakeSpeech';

const ANIMATION_TIMEOUT_MS = 600;

interface Fixtures {
  /** Matches the logged errors that the test provokes. */
  expectedLogPattern: RegExp | null;
  /** A device that has not started the app yet. An uncaught error, or a logged error or warning, fails the test. */
  app: AppDriver;
  /** A second device, with storage of its own. */
  otherApp: AppDriver;
  /** Writes `screenshots/<project>/<name>.png`. */
  captureScreenshot: (name: string) => Promise<void>;
}

/** The returned array grows while the page runs. */
function collectErrorMessages(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // The browser's own messages, such as that of a failed request, have no arguments.
    const isFromScript = message.args().length > 0;
    if (isFromScript && ['error', 'warning'].includes(message.type())) messages.push(message.text());
  });
  return messages;
}

interface DriverOptions extends Pick<Fixtures, 'expectedLogPattern'> {
  page: Page;
  locale: string | undefined;
}

async function provideDriver(
  { page, locale, expectedLogPattern }: DriverOptions,
  use: (app: AppDriver) => Promise<void>,
) {
  const apiUrl = String(process.env.E2E_API_URL);
  const errorMessages = collectErrorMessages(page);
  await page.addInitScript((url) => localStorage.setItem('preview.apiUrl', url), apiUrl);
  await page.addInitScript(installFakeSpeech);
  // A development server at PREVIEW_URL would reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await use(
    new AppDriver(page, createApiClient(apiUrl), createLocalization(uiLanguageSchema.parse(locale)).getText),
  );
  expect(errorMessages.filter((message) => !expectedLogPattern?.test(message))).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.E2E_PREVIEW_URL,
  expectedLogPattern: [null, { option: true }],
  app: ({ page, locale, expectedLogPattern }, use) =>
    provideDriver({ page, locale, expectedLogPattern }, use),
  otherApp: async ({ browser, locale, expectedLogPattern }, use) => {
    const context = await browser.newContext();
    await provideDriver({ page: await context.newPage(), locale, expectedLogPattern }, use);
    await context.close();
  },
  captureScreenshot: ({ page }, use, { project }) =>
    use(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`) });
    }),
});

export { expect };
