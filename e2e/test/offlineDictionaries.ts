import type { LanguagePair } from '@glosa/domain';
import {
  createDictionaryServer,
  DICTIONARY_PAIR,
  type DictionaryServer,
} from '@glosa/mobile/test/dictionaryServer';
import { openSettings } from './account';
import type { AppDriver } from './appDriver';
import { tapRow } from './controls';
import { tapWord } from './reader';
import { getTranslation, getTranslationSheet } from './translation';

export async function openOfflineDictionaries(app: AppDriver): Promise<void> {
  await openSettings(app);
  await tapRow(app, 'offlineDictionaries.title');
}

export async function tapDictionaryAction(
  app: AppDriver,
  action: 'download' | 'update' | 'cancel' | 'remove',
  { source, target }: LanguagePair = DICTIONARY_PAIR,
): Promise<void> {
  const pair = [source, target].map((language) => app.getText(`common.languages.${language}`)).join(' → ');
  await app.tapButton(`offlineDictionaries.actions.${action}`, { pair });
}

/** Replaces the API's English to Polish dictionary, which takes long to build, with one of a single word. */
export async function serveSmallDictionary({ page }: AppDriver): Promise<DictionaryServer> {
  const server = createDictionaryServer();
  await page.route(/\/offline-dictionaries/, async (route) => {
    const response = await server.fetch(route.request().url(), {});
    await route.fulfill({
      contentType: response.headers.get('Content-Type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  return server;
}

/** Waits for the shown translation, swipes the sheet down, then opens it on `word`. */
export async function reopenTranslationSheet(app: AppDriver, word: string): Promise<void> {
  await getTranslation(app).click({ trial: true });
  const { x, y } = await getTranslationSheet(app).evaluate((sheet) => sheet.getBoundingClientRect());
  await app.dragTouch({ x: x + 8, y }, { x: x + 8, y: y + 200 });
  await getTranslationSheet(app).waitFor({ state: 'hidden' });
  await tapWord(app, word);
  await getTranslation(app).waitFor();
}
