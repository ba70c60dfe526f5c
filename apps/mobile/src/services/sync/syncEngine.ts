import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../dependencies';
import { logUnexpectedError } from '../logError';
import type { UserSession } from '../session/userSession';
import { createChangeExchange, type SyncScope } from './changeExchange';

/** The changes made within this time of the first one, such as a run of page turns, share one push. */
const PUSH_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncState {
  isSyncing: boolean;
  /** When a run last succeeded, or null before the first one of this session. */
  lastSyncedAt: number | null;
  /** Why the last run failed, or null if it succeeded. */
  failure: { error: unknown } | null;
  /** The number of records with changes that the server has not confirmed, rejected ones included. */
  pendingCount: number;
  rejectedCount: number;
}

/** Runs one sync at a time. The promises never reject: a failure is reported in `store`. */
export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Resolves after a run that started no earlier than this call. */
  requestSync: (scope?: SyncScope) => Promise<void>;
  /** Syncs now, after changes, on reconnect and after failures, until the returned function is called. */
  startAutomaticSync: () => Unsubscribe;
}

export function createSyncEngine(session: UserSession): SyncEngine {
  const { syncQueue, dependencies, signal } = session;
  const store = createStore<SyncState>(() => ({
    isSyncing: false,
    lastSyncedAt: null,
    failure: null,
    pendingCount: syncQueue.countEntries(),
    rejectedCount: 0,
  }));
  const exchangeChanges = createChangeExchange(session);
  let nextScope: SyncScope = 'full';
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let isAutomatic = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(delayMs: number): void {
    if (isAutomatic) timeoutId ??= setTimeout(() => void requestSync('push'), delayMs);
  }

  function cancelScheduledSync(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function scheduleRetry(): void {
    cancelScheduledSync();
    scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    failureCount += 1;
  }

  async function runSync(): Promise<void> {
    const scope = nextScope;
    nextScope = 'push';
    isRunQueued = false;
    cancelScheduledSync();
    if (signal.aborted) return;

    store.setState({ isSyncing: true });
    let failure: SyncState['failure'] = null;
    try {
      const rejectedCount = await exchangeChanges(scope);
      failureCount = 0;
      store.setState({ rejectedCount, lastSyncedAt: dependencies.getCurrentTime() });
    } catch (error) {
      logUnexpectedError(error);
      failure = { error };
      // Other devices can change records during the outage, so the retry also pulls.
      nextScope = 'full';
      scheduleRetry();
    }
    store.setState({ isSyncing: false, failure, pendingCount: syncQueue.countEntries() });
  }

  function requestSync(scope: SyncScope = 'full'): Promise<void> {
    if (scope === 'full') nextScope = 'full';
    if (!isRunQueued) lastRun = lastRun.then(runSync);
    isRunQueued = true;
    return lastRun;
  }

  function handleLocalChange(): void {
    store.setState({ pendingCount: syncQueue.countEntries() });
    scheduleSync(PUSH_DELAY_MS);
  }

  function startAutomaticSync(): Unsubscribe {
    isAutomatic = true;
    const unsubscribeFromQueue = syncQueue.subscribeToAdditions(handleLocalChange);
    const unsubscribeFromReconnect = dependencies.subscribeToReconnect(() => void requestSync());
    void requestSync();
    return () => {
      isAutomatic = false;
      cancelScheduledSync();
      unsubscribeFromQueue();
      unsubscribeFromReconnect();
    };
  }

  return { store, requestSync, startAutomaticSync };
}
