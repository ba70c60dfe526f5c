import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/AppearanceProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { StartupGate } from './components/StartupGate';
import { ToastHost } from './components/ToastHost';
import { AppStoresContext, DependenciesContext } from './hooks/contexts';
import { AppNavigation } from './navigation/AppNavigation';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { AppDependencies } from './services/dependencies';
import { logError } from './services/logError';
import { createAppStores } from './stores/appStores';

export function createApp(dependencies: AppDependencies): ComponentType {
  const stores = createAppStores(dependencies);
  preventAutoHideAsync().catch(logError);

  return function App() {
    return (
      <DependenciesContext value={dependencies}>
        <AppStoresContext value={stores}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppearanceProvider>
                <ErrorBoundary renderFallback={(resetError) => <RecoveryScreen onRestart={resetError} />}>
                  <StartupGate>
                    <AppNavigation />
                    <ToastHost />
                  </StartupGate>
                </ErrorBoundary>
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </AppStoresContext>
      </DependenciesContext>
    );
  };
}
