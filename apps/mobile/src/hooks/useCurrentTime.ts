import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDependencies } from './contexts';

const UPDATE_INTERVAL_MS = 30_000;

/** Advances while the screen is focused, so that the screen follows midnight. */
export function useCurrentTime(): number {
  const { getCurrentTime } = useDependencies();
  const [now, setNow] = useState(getCurrentTime);
  useFocusEffect(
    useCallback(() => {
      setNow(getCurrentTime());
      const intervalId = setInterval(() => setNow(getCurrentTime()), UPDATE_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [getCurrentTime]),
  );
  return now;
}
