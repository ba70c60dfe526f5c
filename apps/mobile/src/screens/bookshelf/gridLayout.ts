import { SCREEN_PADDING, SPACING } from '../../theme/tokens';

export const GRID_GAP = SPACING.md;

/** Gives three columns from a screen width of 360, at a font scale of 1. */
const MIN_PHONE_CELL_WIDTH = 100;
const MIN_TABLET_CELL_WIDTH = 120;
const MIN_TABLET_WIDTH = 600;

export interface GridLayout {
  columnCount: number;
  cellWidth: number;
}

export function calculateGridLayout(screenWidth: number, fontScale: number): GridLayout {
  const baseCellWidth = screenWidth < MIN_TABLET_WIDTH ? MIN_PHONE_CELL_WIDTH : MIN_TABLET_CELL_WIDTH;
  const minCellWidth = Math.max(baseCellWidth, MIN_PHONE_CELL_WIDTH * fontScale);
  // Counting a gap after the last cell too gives every column the same width.
  const rowWidth = screenWidth - 2 * SCREEN_PADDING + GRID_GAP;
  const columnCount = Math.max(2, Math.floor(rowWidth / (minCellWidth + GRID_GAP)));
  return { columnCount, cellWidth: rowWidth / columnCount - GRID_GAP };
}

export function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
