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
  /** A device that has not started the app yet. An uncaught error in it fails the test. */
  app: AppDriver;
  /** A second device, with storage of its own. */
  otherApp: AppDriver;
  /** Writes `screenshots/<project>/<name>.png`. */
  captureScreenshot: (name: string) => Promise<void>;
}

async function provideDriver(page: Page, locale: string | undefined, use: (app: AppDriver) => Promise<void>) {
  const apiUrl = String(process.env.E2E_API_URL);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.addInitScript((url) => localStorage.setItem('preview.apiUrl', url), apiUrl);
  await page.addInitScript(installFakeSpeech);
  // A development server at PREVIEW_URL would reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await use(
    new AppDriver(page, createApiClient(apiUrl), createLocalization(uiLanguageSchema.parse(locale)).getText),
  );
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.E2E_PREVIEW_URL,
  app: ({ page, locale }, use) => provideDriver(page, locale, use),
  otherApp: async ({ browser, locale }, use) => {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), locale, use);
    await context.close();
  },
  captureScreenshot: ({ page }, use, { project }) =>
    use(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`) });
    }),
});

export { expect };
