import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../services/dependencies';

// The default reachability probe sends requests to a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToReconnect(listener: () => void): Unsubscribe {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected !== false;
  });
}
