import { createRequire } from 'node:module';
import type { FontMetrics, Hyphenator, LayoutOptions } from '../src';

const requireModule: <Module>(path: string) => Module = createRequire(import.meta.url);

/** The Reader's default options on a 390 × 844 phone with an English book, for use in Node. */
export function createLayoutOptions(overrides: Partial<LayoutOptions> = {}): LayoutOptions {
  let hyphenator: Hyphenator | undefined;
  return {
    width: 338,
    height: 660,
    typeface: 'Literata',
    fontSize: 18,
    lineSpacing: 1.55,
    isJustified: true,
    pixelDensity: 3,
    loadFontMetrics: (face) => requireModule<FontMetrics>(`../metrics/${face}.generated.json`),
    hyphenateWord(word) {
      hyphenator ??= requireModule<{ hyphenateSync: Hyphenator }>('hyphen/en').hyphenateSync;
      return hyphenator(word);
    },
    ...overrides,
  };
}
