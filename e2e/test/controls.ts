import type { MessageKey } from '@glosa/mobile/src/locales/messages';
import type { Locator } from '@playwright/test';
import type { AppDriver, Point } from './appDriver';

export async function fillField(app: AppDriver, label: string, text: string): Promise<void> {
  // The last match is on the topmost screen.
  await app.page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function selectOption(app: AppDriver, label: string): Promise<void> {
  await app.page.getByRole('radio', { name: label, exact: true }).tap();
}

/** Taps a row by its label, whatever its value is. */
export async function tapRow(app: AppDriver, labelKey: MessageKey): Promise<void> {
  await app.page.getByRole('button', { name: app.getText(labelKey) }).tap();
}

export async function waitUntilStable(locator: Locator): Promise<void> {
  await (await locator.elementHandle())?.waitForElementState('stable');
}

/** Waits until the element is still, and returns a point at `widthRatio` of its width. */
export async function findTouchPoint(locator: Locator, widthRatio = 0.5): Promise<Point> {
  await waitUntilStable(locator);
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width * widthRatio, y: box.y + box.height / 2 };
}

export async function dragSlider(app: AppDriver, labelKey: MessageKey, ratio: number): Promise<void> {
  const slider = app.page.getByRole('slider', { name: app.getText(labelKey) });
  // A sheet ignores touches until it is fully open.
  await slider.click({ trial: true });
  await app.dragTouch(await findTouchPoint(slider, 0.3), await findTouchPoint(slider, ratio));
}

export async function waitForSheetToClose(app: AppDriver): Promise<void> {
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function closeSheet(app: AppDriver): Promise<void> {
  await app.tapButton('common.close');
  await waitForSheetToClose(app);
}

export async function selectSheetOption(app: AppDriver, name: string): Promise<void> {
  await selectOption(app, name);
  await waitForSheetToClose(app);
}
