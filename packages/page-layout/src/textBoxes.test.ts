import { expect, it } from 'vitest';
import { createParagraph, layOutPages, type BlockContent } from '../test/sections';
import { createTextBoxes } from './textBoxes';

function listBoxTexts(block: BlockContent): string[] {
  return createTextBoxes(layOutPages([block])[0]).map(({ text }) => text);
}

it('draws a line of one style as one box', () => {
  expect(listBoxTexts(createParagraph('“Call me Ishmael.”'))).toEqual(['“Call me Ishmael.”']);
});

it.each([
  ['italics', { isItalic: true }],
  ['a superscript', { script: 'super' as const }],
  ['a link', { link: { type: 'internal' as const, offset: 0 } }],
])('starts a new box at %s', (_name, style) => {
  const block = { ...createParagraph('We saw the white whale'), runs: [{ start: 11, end: 16, ...style }] };
  expect(listBoxTexts(block)).toEqual(['We saw the', 'white', 'whale']);
});

it('draws a list marker in its own box', () => {
  expect(listBoxTexts({ type: 'listItem', text: 'Trim the wick', marker: '1.' })).toEqual([
    '1.',
    'Trim the wick',
  ]);
});

it('draws a word with a character that the font lacks in its own box', () => {
  expect(listBoxTexts(createParagraph('It is 鯨 in Japanese'))).toEqual(['It is', '鯨', 'in Japanese']);
});

it('draws adjacent right-to-left words as one box', () => {
  expect(listBoxTexts(createParagraph('He said שלום עולם twice.'))).toEqual([
    'He said',
    'שלום עולם',
    'twice.',
  ]);
});
