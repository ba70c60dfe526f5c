import { isSameDay } from 'date-fns/isSameDay';
import type { IconName } from '../../components/Icon';
import { joinDetails } from '../../locales/formatWord';
import type { Localization } from '../../locales/localization';
import { isApiError } from '../../services/api/ApiError';
import type { SyncState } from '../../services/sync/syncEngine';
import type { ColorName } from '../../theme/themes';

const RECENT_SYNC_MS = 60_000;

interface SyncDescription {
  icon: IconName;
  color: ColorName;
  text: string;
}

function formatSyncTime(syncedAt: number, now: number, { getText, language }: Localization): string {
  if (now - syncedAt < RECENT_SYNC_MS) return getText('profile.sync.syncedJustNow');
  const format = new Intl.DateTimeFormat(language, {
    hour: 'numeric',
    minute: '2-digit',
    ...(!isSameDay(syncedAt, now) && { month: 'short', day: 'numeric' }),
  });
  return getText('profile.sync.syncedAt', { time: format.format(syncedAt) });
}

export function describeSyncState(
  { isSyncing, lastSyncedAt, failure, pendingCount, rejectedCount }: SyncState,
  now: number,
  localization: Localization,
): SyncDescription {
  const { getText } = localization;
  if (failure && !isSyncing) {
    const isOffline = isApiError(failure.error, 'unreachable');
    const text = joinDetails([
      getText(isOffline ? 'common.errors.noConnection' : 'profile.sync.failed'),
      pendingCount > 0 && getText('profile.sync.pending', { count: pendingCount }),
    ]);
    return { icon: 'cloud-offline-outline', color: 'warning', text };
  }
  if (isSyncing || lastSyncedAt === null || pendingCount > rejectedCount) {
    return { icon: 'sync-outline', color: 'accent', text: getText('profile.sync.syncing') };
  }
  if (rejectedCount > 0) {
    const text = getText('profile.sync.rejected', { count: rejectedCount });
    return { icon: 'alert-circle-outline', color: 'danger', text };
  }
  return {
    icon: 'cloud-done-outline',
    color: 'success',
    text: formatSyncTime(lastSyncedAt, now, localization),
  };
}
