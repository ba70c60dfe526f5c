import { useFocusEffect } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../hooks/contexts';

const STALE_TIME_MS = 60_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses a query while offline, and retries would delay the offline message.
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        // The cache is released with the screen. A finite time would leave timers running after that.
        gcTime: Infinity,
      },
    },
  });
}

/** Refetches when the screen is focused, when the app returns to the foreground, and on reconnect. */
export function ScreenQueryProvider({ children }: PropsWithChildren): ReactNode {
  const { subscribeToReconnect } = useDependencies();
  const [client] = useState(createQueryClient);

  // The library's online and focus managers listen to browser events, which React Native does not have.
  useFocusEffect(
    useCallback(() => {
      function refetchQueries(): void {
        void client.refetchQueries({ type: 'active' }, { cancelRefetch: false });
      }
      refetchQueries();
      const unsubscribeFromReconnect = subscribeToReconnect(refetchQueries);
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') refetchQueries();
      });
      return () => {
        unsubscribeFromReconnect();
        appStateSubscription.remove();
      };
    }, [client, subscribeToReconnect]),
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
