import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAppStores } from '../hooks/contexts';
import { useThrowToBoundary } from '../hooks/useThrowToBoundary';
import { restoreAppStores } from '../stores/appStores';
import { FONT_ASSETS } from '../theme/fontAssets';

/** Keeps the splash screen up until the fonts and the stored session are loaded. It makes no request. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const stores = useAppStores();
  const throwToBoundary = useThrowToBoundary();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    Promise.all([loadFonts(FONT_ASSETS), restoreAppStores(stores)])
      .then(() => setIsReady(true))
      .finally(hideSplashScreen)
      .catch(throwToBoundary);
  }, [stores, throwToBoundary]);

  return isReady ? children : null;
}
