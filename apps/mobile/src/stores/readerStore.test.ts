import { describe, expect, it } from 'vitest';
import { createLayoutOptions, createTestSource, openTestReader } from '../../test/readerFixtures';

/** The pages are `a b`, `c d`, `e f` and `g h`, at offsets 0, 4, 8 and 12. */
const SECTIONS = [
  ['a', 'b', 'c', 'd'],
  ['e', 'f', 'g', 'h'],
];

function openReader(offset?: number, storedOffset?: number) {
  return openTestReader(createTestSource(SECTIONS), offset, storedOffset);
}

describe('page turns', () => {
  it('saves the start of the new page', async () => {
    const reader = await openReader();
    await reader.actions.turnPage(1);
    expect(reader.savedPositions).toEqual([{ offset: 4, charCount: 16, isLastPage: false }]);
  });

  it('loses no turn while a section is loading', async () => {
    const reader = await openReader();
    await Promise.all([1, 2, 3].map(reader.actions.turnToSlot));
    expect([reader.getPageText(), reader.getTurnCount()]).toEqual(['g h', 3]);
  });

  it('turns back to the last page of the previous section', async () => {
    const reader = await openReader(8);
    await reader.actions.turnPage(-1);
    expect(reader.getPageText()).toBe('c d');
  });

  it('returns the pager to the first page after a swipe past it', async () => {
    const reader = await openReader(4);
    await reader.actions.turnToSlot(-3);
    expect(reader.getState().slideRequest).toEqual({ slot: -1 });
  });

  it('mounts the first page of the next section as a neighbour', async () => {
    const reader = await openReader();
    await reader.actions.turnPage(1);
    await reader.actions.loadNeighbors();
    expect(reader.getState().neighbors).toMatchObject([
      { slot: 0, page: { start: 0 } },
      { slot: 2, page: { start: 8 } },
    ]);
  });

  it('reports the last page of the book', async () => {
    const reader = await openReader(8);
    await reader.actions.turnPage(1);
    expect(reader.savedPositions).toMatchObject([{ isLastPage: true }]);
  });

  it('finishes a book of one page on the turn past its end', async () => {
    const reader = await openTestReader(createTestSource([['a']]));
    await reader.actions.turnPage(1);
    expect([reader.getState().isPastEnd, reader.savedPositions[0].isLastPage]).toEqual([true, true]);
  });

  it('reports a section that cannot be read', async () => {
    const source = createTestSource(SECTIONS);
    const reader = await openTestReader(source, 4);
    source.loadSectionAt = () => Promise.reject(new Error('read failed'));
    await reader.actions.turnPage(1);
    expect(reader.errors).toEqual([new Error('read failed')]);
  });
});

describe('layout changes', () => {
  it('returns to the same character after several changes', async () => {
    const reader = await openReader(4);
    for (const height of [90, 120, 30]) reader.actions.setLayoutOptions(createLayoutOptions({ height }));
    expect(reader.getPageText()).toBe('c');
  });

  it('replaces the neighbours of the previous layout when they are loaded', async () => {
    const reader = await openReader(4);
    await reader.actions.loadNeighbors();
    reader.actions.setLayoutOptions(createLayoutOptions({ height: 30 }));
    await reader.actions.loadNeighbors();
    expect(reader.getState().neighbors).toMatchObject([
      { slot: -1, page: { start: 2 } },
      { slot: 1, page: { start: 6 } },
    ]);
  });

  it('turns to a page of the new layout before the neighbours are loaded', async () => {
    const reader = await openReader(4);
    await reader.actions.loadNeighbors();
    reader.actions.setLayoutOptions(createLayoutOptions({ height: 30 }));
    await reader.actions.turnPage(1);
    expect(reader.getPageText()).toBe('d');
  });

  it('saves no position', async () => {
    const reader = await openReader(4);
    reader.actions.setLayoutOptions(createLayoutOptions({ fontSize: 30 }));
    expect(reader.savedPositions).toEqual([]);
  });
});

describe('jumps', () => {
  it('goes back to the origin of consecutive jumps', async () => {
    const reader = await openReader(4);
    await reader.actions.jumpTo(8);
    await reader.actions.jumpTo(0);
    await reader.actions.returnFromJump();
    expect([reader.getPageText(), reader.getState().returnOffset]).toEqual(['c d', null]);
  });

  it('counts no page turn', async () => {
    const reader = await openReader();
    await reader.actions.jumpTo(8);
    expect(reader.getTurnCount()).toBe(0);
  });

  it('does not finish the book for a reference on its last page', async () => {
    const reader = await openReader();
    await reader.actions.visitReference(14);
    expect(reader.savedPositions).toEqual([{ offset: 12, charCount: 16, isLastPage: false }]);
  });

  it('offers the stored position when the book opens elsewhere', async () => {
    expect((await openReader(12, 4)).getState().returnOffset).toBe(4);
  });

  it('withdraws the offer when a turn reaches its page', async () => {
    const reader = await openReader(8, 4);
    await reader.actions.turnPage(-1);
    expect(reader.getState().returnOffset).toBeNull();
  });
});

it('saves the position on a page turn in a book that opened away from it', async () => {
  const reader = await openReader(0, 12);
  await reader.actions.turnPage(1);
  expect(reader.savedPositions).toMatchObject([{ offset: 4 }]);
});
