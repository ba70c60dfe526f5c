import { describe, expect, it } from 'vitest';
import { PAGE_THEMES } from './themes';

const WCAG_AA_CONTRAST = 4.5;

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string): number {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PAGE_THEMES))('the %s theme', (_name, pageTheme) => {
  it.each([
    ['text', 'surface'],
    ['textMuted', 'background'],
    ['textMuted', 'surface'],
    ['accent', 'surface'],
    ['accent', 'accentContainer'],
    ['onAccent', 'accent'],
    ['success', 'successContainer'],
    ['warning', 'warningContainer'],
    ['danger', 'background'],
  ] as const)('has AA contrast for %s on %s', (foreground, background) => {
    const { colors } = pageTheme.sheetTheme;
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });

  it.each([
    ['muted', 'page'],
    ['text', 'selection'],
  ] as const)('has AA contrast on the page for %s on %s', (foreground, background) => {
    expect(calculateContrast(pageTheme[foreground], pageTheme[background])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});
