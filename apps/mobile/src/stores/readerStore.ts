import type { Section } from '@glosa/book-parser';
import type { ReadingPosition } from '@glosa/domain';
import { paginateSection, type LayoutOptions, type Page, type SectionLayout } from '@glosa/page-layout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MoveType } from '../services/reader/createPositionWriter';
import type { OpenedBook } from '../services/reader/openBook';

/** After this many turns the user is reading on, and the offer to go back is withdrawn. */
const MAX_TURNS_WITH_RETURN_OFFER = 10;

const PAGE_CONTAINER_COUNT = 3;

export interface PageSlot {
  page: Page;
  /** The position of `page` in the pager. A turn changes it by 1, and a jump keeps it. */
  slot: number;
}

export interface ReaderState extends PageSlot {
  layout: SectionLayout;
  /** The other mounted pages. They are the previous and the next one once `hasLoadedNeighbors` is true. */
  neighbors: PageSlot[];
  hasLoadedNeighbors: boolean;
  /** True while the pager shows the slot after the book's last page. */
  isPastEnd: boolean;
  /** A new object asks the pager to slide, for a move that no swipe has animated. */
  slideRequest: { slot: number } | null;
  /** The book offset from which the user jumped. */
  returnOffset: number | null;
}

export interface ReaderActions {
  /** Catches up with the pager after a swipe. */
  turnToSlot: (slot: number) => Promise<void>;
  turnPage: (direction: 1 | -1) => Promise<void>;
  jumpTo: (offset: number) => Promise<void>;
  /** A jump to a link's target or a search result, which does not finish the book on its last page. */
  visitReference: (offset: number) => Promise<void>;
  returnFromJump: () => Promise<void>;
  /** Brings the book offset into view without an offer to go back, and keeps it there when the layout changes. */
  revealOffset: (offset: number) => Promise<void>;
  loadNeighbors: () => Promise<void>;
  setLayoutOptions: (options: LayoutOptions) => void;
}

export interface ReaderStore extends StoreApi<ReaderState> {
  actions: ReaderActions;
}

export interface ReaderStoreOptions {
  openedBook: OpenedBook;
  layoutOptions: LayoutOptions;
  /** The reading position. If the book opens on another page, the store offers to go back to it. */
  storedOffset: number;
  onPositionChange: (position: ReadingPosition, moveType: MoveType) => void;
  onPageTurn: () => void;
  /** Receives the failure of any action. The actions themselves never reject. */
  onError: (error: unknown) => void;
}

/** The pager reuses three containers in rotation, which is cheaper than mounting a page's lines anew. */
export function getContainerIndex(slot: number): number {
  return ((slot % PAGE_CONTAINER_COUNT) + PAGE_CONTAINER_COUNT) % PAGE_CONTAINER_COUNT;
}

function getVisibleSlot({ slot, isPastEnd }: ReaderState): number {
  return isPastEnd ? slot + 1 : slot;
}

export function getPagePosition(page: Page, charCount: number): ReadingPosition {
  return { offset: page.start, charCount, isLastPage: page.end >= charCount };
}

export function isOffsetOnPage(page: Page, offset: number): boolean {
  return page.start <= offset && offset < page.end;
}

/** There is nothing to go back to on the page that holds `returnOffset`. */
function resolveReturnOffset(page: Page, returnOffset: number | null): number | null {
  return returnOffset === null || isOffsetOnPage(page, returnOffset) ? null : returnOffset;
}

export function createReaderStore(options: ReaderStoreOptions): ReaderStore {
  const { source } = options.openedBook;
  let { layoutOptions } = options;
  /** `anchorOffset` is the character that stays on screen when the layout changes. */
  let { offset: anchorOffset, section: currentSection } = options.openedBook;
  let layouts = new WeakMap<Section, SectionLayout>();
  let turnCountSinceJump = 0;
  let lastTask = Promise.resolve();

  function getLayout(section: Section): SectionLayout {
    const layout = layouts.get(section) ?? paginateSection(section, layoutOptions);
    layouts.set(section, layout);
    return layout;
  }

  function moveAnchor(
    section: Section,
    offset: number,
  ): Pick<ReaderState, 'layout' | 'page' | 'neighbors' | 'hasLoadedNeighbors'> {
    currentSection = section;
    anchorOffset = offset;
    const layout = getLayout(section);
    return { layout, page: layout.getPageAt(offset), neighbors: [], hasLoadedNeighbors: false };
  }

  const initialPages = moveAnchor(currentSection, anchorOffset);
  const store = createStore<ReaderState>(() => ({
    ...initialPages,
    slot: 0,
    isPastEnd: false,
    slideRequest: null,
    returnOffset: resolveReturnOffset(initialPages.page, options.storedOffset),
  }));
  const { getState, setState } = store;

  /** Actions run in order, so that a turn which waits for a section is not overtaken by the next one. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task).catch(options.onError);
    return lastTask;
  }

  function reportPosition(moveType: MoveType, canFinishBook: boolean): void {
    const position = getPagePosition(getState().page, source.charCount);
    options.onPositionChange({ ...position, isLastPage: position.isLastPage && canFinishBook }, moveType);
  }

  /** Returns false when there is no slot in that direction. */
  async function moveOneSlot(isForward: boolean): Promise<boolean> {
    const { page, isPastEnd } = getState();
    const offset = isForward ? page.end : page.start - 1;
    if (isPastEnd) {
      setState({ isPastEnd: isForward });
      return !isForward;
    }
    if (offset < 0) return false;
    if (offset >= source.charCount) setState({ isPastEnd: true });
    else showAdjacentPage(await source.loadSectionAt(offset), offset, isForward);
    reportPosition('turn', true);
    options.onPageTurn();
    return true;
  }

  function showAdjacentPage(section: Section, offset: number, isForward: boolean): void {
    const previousState = getState();
    const pages = moveAnchor(section, offset);
    const slot = previousState.slot + (isForward ? 1 : -1);
    const neighbors = [
      ...previousState.neighbors,
      { page: previousState.page, slot: previousState.slot },
    ].filter((neighbor) => getContainerIndex(neighbor.slot) !== getContainerIndex(slot));
    anchorOffset = pages.page.start;
    turnCountSinceJump += 1;
    const returnOffset = turnCountSinceJump < MAX_TURNS_WITH_RETURN_OFFER ? previousState.returnOffset : null;
    setState({ ...pages, slot, neighbors, returnOffset: resolveReturnOffset(pages.page, returnOffset) });
  }

  function requestSlide(): void {
    setState((state) => ({ slideRequest: { slot: getVisibleSlot(state) } }));
  }

  async function turnToSlot(slot: number): Promise<void> {
    while (getVisibleSlot(getState()) !== slot) {
      if (!(await moveOneSlot(slot > getVisibleSlot(getState())))) return requestSlide();
    }
  }

  async function turnPage(direction: 1 | -1): Promise<void> {
    if (await moveOneSlot(direction === 1)) requestSlide();
  }

  async function showOffset(
    offset: number,
    returnOffset: number | null,
    canFinishBook: boolean,
  ): Promise<void> {
    const pages = moveAnchor(await source.loadSectionAt(offset), offset);
    turnCountSinceJump = 0;
    setState({
      ...pages,
      returnOffset: resolveReturnOffset(pages.page, returnOffset),
      slot: getVisibleSlot(getState()),
      isPastEnd: false,
    });
    reportPosition('jump', canFinishBook);
  }

  /** Consecutive jumps keep the first one's origin, which is where the user was reading. */
  function jumpTo(offset: number, canFinishBook: boolean): Promise<void> {
    return showOffset(offset, getState().returnOffset ?? anchorOffset, canFinishBook);
  }

  async function loadPageAt(offset: number): Promise<Page | null> {
    if (offset < 0 || offset >= source.charCount) return null;
    const layout = getLayout(await source.loadSectionAt(offset));
    // The footer would otherwise count a new section's pages during the turn into it.
    layout.countPages();
    return layout.getPageAt(offset);
  }

  async function revealOffset(offset: number): Promise<void> {
    if (!isOffsetOnPage(getState().page, offset)) {
      const nextPage = await loadPageAt(getState().page.end);
      if (nextPage && isOffsetOnPage(nextPage, offset)) await turnPage(1);
      else await showOffset(offset, getState().returnOffset, true);
    }
    anchorOffset = offset;
  }

  async function loadNeighbors(): Promise<void> {
    const { page, slot, hasLoadedNeighbors } = getState();
    if (hasLoadedNeighbors) return;
    const [previousPage, nextPage] = await Promise.all([loadPageAt(page.start - 1), loadPageAt(page.end)]);
    const neighbors = [
      ...(previousPage ? [{ page: previousPage, slot: slot - 1 }] : []),
      ...(nextPage ? [{ page: nextPage, slot: slot + 1 }] : []),
    ];
    // The layout options can have changed while the sections were loading.
    if (getState().page === page) setState({ neighbors, hasLoadedNeighbors: true });
  }

  const actions: ReaderActions = {
    turnToSlot: (slot) => enqueueTask(() => turnToSlot(slot)),
    turnPage: (direction) => enqueueTask(() => turnPage(direction)),
    jumpTo: (offset) => enqueueTask(() => jumpTo(offset, true)),
    visitReference: (offset) => enqueueTask(() => jumpTo(offset, false)),
    returnFromJump: () => enqueueTask(() => showOffset(getState().returnOffset ?? anchorOffset, null, true)),
    revealOffset: (offset) => enqueueTask(() => revealOffset(offset)),
    loadNeighbors: () => enqueueTask(loadNeighbors),
    setLayoutOptions(newOptions) {
      if (newOptions === layoutOptions) return;
      layoutOptions = newOptions;
      layouts = new WeakMap();
      // The neighbors are off screen, so they stay mounted until `loadNeighbors` updates their lines.
      setState(({ neighbors }) => ({ ...moveAnchor(currentSection, anchorOffset), neighbors }));
    },
  };
  return { ...store, actions };
}
