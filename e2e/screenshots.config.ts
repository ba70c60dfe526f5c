import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig(testConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small-uk', use: { locale: 'uk', viewport: SMALL_PHONE } },
    { name: 'small-pl', use: { locale: 'pl', viewport: SMALL_PHONE } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
  ],
});
