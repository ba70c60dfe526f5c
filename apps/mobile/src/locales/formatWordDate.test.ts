import { expect, it } from 'vitest';
import { formatRelativeDate, formatSavedDate } from './formatWordDate';
import { createLocalization } from './localization';

const NOW = new Date(2026, 2, 10, 0, 10).getTime();

it.each([
  [new Date(2026, 2, 10, 0, 0), 'Today', 'Saved today'],
  [new Date(2026, 2, 9, 23, 59), 'Yesterday', 'Saved yesterday'],
  [new Date(2026, 0, 5), 'Jan 5', 'Saved Jan 5'],
  [new Date(2025, 0, 5), 'Jan 5, 2025', 'Saved Jan 5, 2025'],
])('formats %s by its local calendar day', (date, expectedRelativeDate, expectedSavedDate) => {
  const localization = createLocalization('en');
  expect(formatRelativeDate(date.getTime(), NOW, localization)).toBe(expectedRelativeDate);
  expect(formatSavedDate(date.getTime(), NOW, localization)).toBe(expectedSavedDate);
});
