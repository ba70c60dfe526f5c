export { applyEmphasis, getTextMeasurer, type Font } from './font';
export * from './fontMetrics';
export * from './hitTesting';
export type * from './layoutOptions';
export type * from './page';
export { paginateSection, type SectionLayout } from './paginateSection';
export { splitTableCells } from './tableRows';
export { createTextBoxes, type TextBox } from './textBoxes';
