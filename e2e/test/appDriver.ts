import type { ApiClient, TestAccount } from '@glosa/dev/test/apiClient';
import type { Page } from '@playwright/test';
import type { Localization } from '@glosa/mobile/src/locales/localization';
import type { MessageKey } from '@glosa/mobile/src/locales/messages';
import { getDeviceKey } from '@glosa/mobile/src/services/storageKeys';

const DRAG_STEP_COUNT = 8;
/** A release in motion starts a fling, and Chromium suppresses the tap that follows one. */
const RELEASE_DELAY_MS = 120;

export interface Point {
  x: number;
  y: number;
}

/** Operates the app by touch, in the page's interface language. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly api: ApiClient,
    readonly getText: Localization['getText'],
  ) {}

  /** Creates an account whose language pair is English to Polish. */
  createAccount(): Promise<TestAccount> {
    return this.api.createAccount({ defaultSourceLang: 'en', defaultTargetLang: 'pl' });
  }

  /** Starts the app with a stored session of `account`, or of a new account. */
  async startSignedIn(account?: TestAccount): Promise<TestAccount> {
    account ??= await this.createAccount();
    const entries = {
      [getDeviceKey('sessionToken')]: account.token,
      [getDeviceKey('sessionUser')]: JSON.stringify(account.user),
    };
    const initScript = await this.page.addInitScript(
      (items) => void Object.assign(localStorage, items),
      entries,
    );
    await this.page.goto('/');
    await initScript.dispose();
    await this.page
      .getByRole('heading', { name: this.getText('common.tabs.bookshelf'), exact: true })
      .waitFor();
    return account;
  }

  async tapButton(labelKey: MessageKey, values?: Record<string, string | number>): Promise<void> {
    // The last match is in the topmost sheet.
    await this.page
      .getByRole('button', { name: this.getText(labelKey, values), exact: true })
      .last()
      .tap();
  }

  async openTab(tab: 'bookshelf' | 'catalog' | 'dictionary' | 'profile'): Promise<void> {
    await this.page.getByRole('tab', { name: this.getText(`common.tabs.${tab}`) }).tap();
  }

  async importFiles(
    files: Record<string, Uint8Array | string>,
    buttonLabelKey: MessageKey = 'bookshelf.import',
  ): Promise<void> {
    // The Import button moves when the first sync ends with an empty shelf.
    await this.page.getByTestId('bookshelf-skeleton').waitFor({ state: 'hidden' });
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonLabelKey);
    await (
      await fileChooser
    ).setFiles(
      Object.entries(files).map(([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      })),
    );
  }

  async openBook(title: string): Promise<void> {
    await this.page.getByTestId('shelf-book').and(this.page.getByLabel(title)).tap();
  }

  /** Drags a finger. A `holdMs` past the long-press delay makes it a long-press and drag. */
  async dragTouch(start: Point, end: Point, holdMs = 0): Promise<void> {
    const client = await this.page.context().newCDPSession(this.page);
    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const fraction = step / DRAG_STEP_COUNT;
      const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
      await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await this.page.waitForTimeout(RELEASE_DELAY_MS);
    await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await client.detach();
  }

  getSpokenTexts(): Promise<string[]> {
    return this.page.evaluate(() => window.fakeSpeech.spokenTexts);
  }
}
