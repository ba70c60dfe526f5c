import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SessionProvider } from '../components/SessionProvider';
import { useAppStores } from '../hooks/contexts';
import { useIncomingFileListener } from '../hooks/useIncomingFileListener';
import { useDailyReminder } from '../hooks/useDailyReminder';
import { linkUiLanguage } from '../stores/linkUiLanguage';
import type { Theme } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { accent, background, text, border, danger } = colors;
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, background, card: background, text, border, notification: danger },
  };
}

export function AppNavigation(): ReactNode {
  const stores = useAppStores();
  const session = useStore(stores.auth, (state) => state.session);
  useEffect(() => linkUiLanguage(stores), [stores]);
  useDailyReminder(session !== null);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useIncomingFileListener();
  return (
    <NavigationContainer key={session?.user.id} theme={navigationTheme}>
      {session ? (
        <SessionProvider session={session}>
          <SignedInStack />
        </SessionProvider>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
