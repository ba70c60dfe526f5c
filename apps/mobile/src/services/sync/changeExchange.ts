import { refreshSession } from '../account/authRequests';
import type { UserSession } from '../session/userSession';
import { fillPendingTranslations } from '../translation/fillPendingTranslations';
import { adoptPulledItems, pullChanges } from './pullChanges';
import { pushChanges, type RejectedRecords } from './pushChanges';

const CLOCK_TOLERANCE_MS = 1000;

/** A `push` only uploads the queue. A `full` sync also downloads the other devices' changes. */
export type SyncScope = 'push' | 'full';

/** Makes the requests of one sync run, and returns the number of queued records that the server has rejected. */
type ChangeExchange = (scope: SyncScope) => Promise<number>;

export function createChangeExchange(session: UserSession): ChangeExchange {
  let rejectedRecords: RejectedRecords = new WeakSet();
  /** The server's time at the last refresh, if the device's clock was ahead of it. */
  let maxTimestamp: number | null = null;

  async function refreshAccount(): Promise<void> {
    const requestTime = session.dependencies.getCurrentTime();
    const { user, serverTime } = await refreshSession(session.api);
    maxTimestamp = requestTime > serverTime + CLOCK_TOLERANCE_MS ? serverTime : null;
    await adoptPulledItems(session, 'settings', [user]);
  }

  return async (scope) => {
    const isFullSync = scope === 'full';
    if (isFullSync) rejectedRecords = new WeakSet();
    if (isFullSync || maxTimestamp !== null) await refreshAccount();
    // A run that only pushes page turns cannot meet a new untranslated word.
    const canHavePendingWords = isFullSync || session.syncQueue.listIds('word').length > 0;
    const rejectedCount = await pushChanges(session, rejectedRecords, maxTimestamp);
    if (isFullSync) await pullChanges(session);
    if (canHavePendingWords) await fillPendingTranslations(session);
    return rejectedCount;
  };
}
