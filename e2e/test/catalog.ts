import type { Locator } from '@playwright/test';
import type { AppDriver } from './appDriver';

export const SEARCH_URL = /\/catalog\?/;
export const EPUB_URL = /\/catalog\/\w+\/epub$/;

export function getEntryRows(app: AppDriver): Locator {
  return app.page.getByTestId('catalog-entry');
}

export async function searchCatalog(app: AppDriver, text: string): Promise<void> {
  await app.page.getByRole('textbox', { name: app.getText('catalog.search') }).fill(text);
}

export async function openBookDetail(app: AppDriver, title: string): Promise<void> {
  await app.openTab('catalog');
  await getEntryRows(app).filter({ hasText: title }).tap();
}
