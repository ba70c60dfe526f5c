import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT_THEME, type Theme } from './themes';

/** The Reader provides its page theme's `sheetTheme` here for its sheets. */
export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Turns a style factory into a hook that returns its styles for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
