import type { PageThemeName } from '../../stores/preferencesStore';
import { PAGE_THEMES, type PageTheme, type Theme } from '../../theme/themes';

/** Alpha channels in hexadecimal, which tint the page with its text color. */
const SURFACE_ALPHA = '14';
const BORDER_ALPHA = '29';

function createSurfaceTheme({ page, text, muted, selection, sheetTheme }: PageTheme): Theme {
  return {
    isDark: sheetTheme.isDark,
    colors: {
      ...sheetTheme.colors,
      background: page,
      surface: text + SURFACE_ALPHA,
      border: text + BORDER_ALPHA,
      text,
      textMuted: muted,
      selection,
    },
  };
}

/** Each page theme as an app theme, so that the shared components draw in the page's colors. */
export const PAGE_SURFACE_THEMES: Record<PageThemeName, Theme> = {
  light: createSurfaceTheme(PAGE_THEMES.light),
  sepia: createSurfaceTheme(PAGE_THEMES.sepia),
  dark: createSurfaceTheme(PAGE_THEMES.dark),
};
