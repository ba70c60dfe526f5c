import { useEffect, useState } from 'react';
import { useSession, useSyncEngine } from '../../hooks/contexts';

/** A slow network delays the empty state by at most this long. */
const FIRST_SYNC_TIMEOUT_MS = 3000;

/** True while a device without book records waits for its first sync, which can bring another device's books. */
export function useIsLibraryLoading(): boolean {
  const { tables } = useSession();
  const syncEngine = useSyncEngine();
  const [isLoading, setIsLoading] = useState(() => tables.book.listRecords().length === 0);

  useEffect(() => {
    if (!isLoading) return;
    const timeoutId = setTimeout(() => setIsLoading(false), FIRST_SYNC_TIMEOUT_MS);
    void syncEngine.requestSync().then(() => setIsLoading(false));
    return () => clearTimeout(timeoutId);
  }, [isLoading, syncEngine]);

  return isLoading;
}
