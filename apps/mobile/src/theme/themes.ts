import type { PageThemeName } from '../stores/preferencesStore';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F3F4F6',
  /** A control or card that lies on `surface`. */
  raised: '#FFFFFF',
  border: '#E5E7EB',
  text: '#1F2937',
  textMuted: '#626A78',
  accent: '#2569BD',
  onAccent: '#FFFFFF',
  accentContainer: '#E7F0FB',
  success: '#047857',
  successContainer: '#DDF5EB',
  warning: '#9A5B00',
  warningContainer: '#FEF1D6',
  danger: '#C62F2F',
  highlight: '#F59E0B',
  selection: '#CFE2F9',
};
export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#111827',
    surface: '#1F2937',
    raised: '#374151',
    border: '#374151',
    text: '#F9FAFB',
    textMuted: '#9CA3AF',
    accent: '#60A5FA',
    onAccent: '#111827',
    accentContainer: '#1B2F4D',
    success: '#34D399',
    successContainer: '#12352D',
    warning: '#FBBF24',
    warningContainer: '#3A2E12',
    danger: '#F87171',
    highlight: '#F59E0B',
    selection: '#274A78',
  },
};

const SEPIA_THEME: Theme = {
  isDark: false,
  colors: {
    ...LIGHT_COLORS,
    background: '#FBF7F0',
    surface: '#F1E8D5',
    border: '#E3D6BA',
    textMuted: '#6F5E48',
    accent: '#2364B5',
  },
};

export interface PageTheme {
  page: string;
  text: string;
  muted: string;
  selection: string;
  /** The theme of the sheets that open over the page. */
  sheetTheme: Theme;
}

export const PAGE_THEMES: Record<PageThemeName, PageTheme> = {
  light: {
    page: '#FFFFFF',
    text: '#1A1A1A',
    muted: '#6B6B6B',
    selection: '#CFE2F9',
    sheetTheme: LIGHT_THEME,
  },
  sepia: {
    page: '#F4ECD8',
    text: '#5C4B37',
    muted: '#7A6750',
    selection: '#E6D3A3',
    sheetTheme: SEPIA_THEME,
  },
  dark: { page: '#1A1A1A', text: '#E0E0E0', muted: '#9A9A9A', selection: '#274A78', sheetTheme: DARK_THEME },
};
