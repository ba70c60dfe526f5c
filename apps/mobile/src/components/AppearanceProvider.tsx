import { isUiLanguage } from '@glosa/domain';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { LocalizationContext, useAppStores } from '../hooks/contexts';
import { createLocalization } from '../locales/localization';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';

/** Provides the theme and the interface language: the user's choice, or else the system's. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { preferences } = useAppStores();

  const systemColorScheme = useColorScheme();
  const colorScheme = useStore(preferences, (state) => state.colorScheme) ?? systemColorScheme;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  const systemLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find(isUiLanguage);
  const language = useStore(preferences, (state) => state.uiLanguage) ?? systemLanguage ?? 'en';
  const localization = useMemo(() => createLocalization(language), [language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </ThemeContext>
  );
}
