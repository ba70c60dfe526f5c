import { expect, it } from 'vitest';
import { convertCapitalsToItalics, countLowerCaseUses } from './capitals';

it.each([
  ['so VERY LATE I fear', 'so <em>very late</em> I fear'],
  ['No. THAT is it.', 'No. <em>That</em> is it.'],
  ['but NOT ELINOR', 'but <em>not Elinor</em>'],
  ['under Henry VIII', 'under Henry VIII'],
  ['JOHN WILLOUGHBY.', 'JOHN WILLOUGHBY.'],
  ['the words DRINK ME', 'the words DRINK ME'],
])('renders %s as %s', (html, expectedHtml) => {
  expect(convertCapitalsToItalics(html, countLowerCaseUses('said Elinor'), /DRINK ME/g)).toBe(expectedHtml);
});
