export { COVER_HEIGHT, COVER_WIDTH, type CoverTextLine } from './coverText';
export { createCoverSvg, type CoverOptions } from './createCoverSvg';
export { ILLUSTRATION_NAMES } from './illustrations';
export { MOTIF_NAMES } from './motifs';
export { PALETTE_NAMES } from './palettes';
