import { getRangeRectangles, type Point } from '@glosa/page-layout';
import { expect, it } from 'vitest';
import { createTestSource, openTestReader } from '../../test/readerFixtures';
import { createSelectionStore } from './selectionStore';

async function openPage(paragraphs: string[], language = 'en') {
  const reader = await openTestReader(createTestSource([paragraphs]));
  const store = createSelectionStore(reader);

  function findPoint(text: string): Point {
    const start = paragraphs.join('\n').indexOf(text);
    const [{ left, top, width, height }] = getRangeRectangles(reader.getState().page, {
      start,
      end: start + 1,
    });
    return { x: left + width / 2, y: top + height / 2 };
  }

  /** Touches the first character of `firstText`, drags to that of `lastText` and returns the selected text. */
  function selectText(firstText: string, lastText?: string): string | undefined {
    store.getState().startSelection(findPoint(firstText), language);
    if (lastText) store.getState().extendSelection(findPoint(lastText));
    store.getState().commitSelection();
    const { selection } = store.getState();
    return selection?.blockText.slice(selection.range.start, selection.range.end);
  }
  return { reader, store, selectText };
}

it.each([
  ["це п'ять", 'я', 'uk', "п'ять"],
  ['це пʼять', 'п', 'uk', 'пʼять'],
  ['I don’t', 't', 'en', 'don’t'],
  ['aujourd’hui', 'hui', 'fr', 'aujourd’hui'],
  ['l’homme', 'l', 'fr', 'homme'],
  ['She waited—nobody came.', 'ed', 'en', 'waited'],
  ['She waited—nobody came.', 'nobody', 'en', 'nobody'],
  ['ten „Dom”', '„', 'pl', 'Dom'],
  ['la «maison» est', '»', 'fr', 'maison'],
  ['¿Dónde…', 'D', 'es', 'Dónde'],
  ['my mother-in-law', 'law', 'en', 'mother-in-law'],
  ['доро́га', 'га', 'uk', 'доро́га'],
])('in "%s" a tap on "%s" (%s) selects "%s"', async (text, tappedText, language, expectedText) => {
  expect((await openPage([text], language)).selectText(tappedText)).toBe(expectedText);
});

it('selects nothing for a dash between spaces', async () => {
  expect((await openPage(['yes — no'])).selectText('—')).toBeUndefined();
});

it('selects the whole of a word that is hyphenated across pages', async () => {
  const { selectText } = await openPage(['Yes.\nIt was a very long and most incomprehensible day.']);
  expect(selectText('incom')).toBe('incomprehensible');
});

it.each([
  ['two', 'four', 'two three four'],
  ['four', 'two', 'two three four'],
  ['one', 'eleven', 'one two three four five six seven eight'],
  ['eleven', 'one', 'four five six seven eight nine ten eleven'],
])('a drag from "%s" to "%s" selects "%s"', async (firstText, lastText, expectedText) => {
  const { selectText } = await openPage(['one two three four five six seven eight nine ten eleven']);
  expect(selectText(firstText, lastText)).toBe(expectedText);
});

it('ends a phrase at the end of its paragraph', async () => {
  expect((await openPage(['one two', 'three'])).selectText('one', 'three')).toBe('one two');
});

it('clears the selection when the page turns', async () => {
  const { reader, store, selectText } = await openPage(['one', 'two', 'three']);
  selectText('one');
  await reader.actions.turnPage(1);
  expect(store.getState()).toMatchObject({ selection: null, highlightedRanges: [] });
});
