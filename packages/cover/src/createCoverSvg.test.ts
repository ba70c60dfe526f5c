import { expect, it } from 'vitest';
import { layOutCoverText } from './coverText';
import { createCoverSvg } from './createCoverSvg';

function getLines(title: string, author = ''): string[] {
  return layOutCoverText(title, author).map((line) => line.text);
}

it.each(['Pride and Prejudice', 'Pride_and_Prejudice'])('wraps the title %s', (title) => {
  expect(getLines(title)).toEqual(['Pride and', 'Prejudice']);
});

it.each([
  ['pride-and-prejudice', ['pride-and-', 'prejudice']],
  ['Moby-Dick', ['Moby-Dick']],
])('wraps %s at a hyphen only where the line is full', (title, expectedLines) => {
  expect(getLines(title)).toEqual(expectedLines);
});

it('sets the author in upper case', () => {
  expect(getLines('Emma', 'Jane Austen')).toEqual(['Emma', 'JANE AUSTEN']);
});

it('reduces the font size until a long word fits', () => {
  expect(layOutCoverText('Metamorphosis', '')).toMatchObject([{ text: 'Metamorphosis', fontSize: 21 }]);
});

it('cuts a title that does not fit at the smallest size', () => {
  expect(getLines('word '.repeat(100)).at(-1)).toBe('word word word word…');
});

it('keeps markup in a title as text', () => {
  expect(createCoverSvg({ title: ']]><b>&', author: '' })).toContain(
    '<![CDATA[]]]]><![CDATA[><b>&]]></text>',
  );
});

it('uses the requested palette', () => {
  expect(createCoverSvg({ title: 'Emma', author: '', palette: 'rose' })).toContain('stop-color="#B04D6A"');
});
