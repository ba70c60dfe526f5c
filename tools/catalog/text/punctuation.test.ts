import { expect, it } from 'vitest';
import { convertPunctuation } from './punctuation';

it.each([
  [`"It's the boys' dog."`, '“It’s the boys’ dog.”'],
  [`"'Never,' he said."`, '“‘Never,’ he said.”'],
  [`"But I--" she began--"wait."`, '“But I—” she began—“wait.”'],
  [`''Tis the voice'`, '‘’Tis the voice’'],
  ['"<em>Now</em>"', '“<em>Now</em>”'],
  ["by `success,' in ----shire...", 'by ‘success,’ in ——shire…'],
])('converts %s', (html, expectedHtml) => {
  expect(convertPunctuation(html)).toBe(expectedHtml);
});
