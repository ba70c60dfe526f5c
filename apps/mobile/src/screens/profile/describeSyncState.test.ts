import { expect, it } from 'vitest';
import { createLocalization } from '../../locales/localization';
import { ApiError } from '../../services/api/ApiError';
import type { SyncState } from '../../services/sync/syncEngine';
import { describeSyncState } from './describeSyncState';

const NOW = Date.parse('2026-03-02T15:00');
const SYNCED: SyncState = {
  isSyncing: false,
  lastSyncedAt: NOW,
  failure: null,
  pendingCount: 0,
  rejectedCount: 0,
};

it.each<[string, Partial<SyncState>]>([
  ['Synced just now', {}],
  ['Last synced: 2:05 PM', { lastSyncedAt: Date.parse('2026-03-02T14:05') }],
  ['Last synced: Mar 1, 2:05 PM', { lastSyncedAt: Date.parse('2026-03-01T14:05') }],
  ['Syncing…', { pendingCount: 1 }],
  [
    'No connection · 2 changes to sync',
    { failure: { error: new ApiError('unreachable', '') }, pendingCount: 2 },
  ],
  ['Sync failed', { failure: { error: new ApiError('internal_error', '') } }],
  ['1 change could not be synced', { pendingCount: 1, rejectedCount: 1 }],
])('shows %j', (expectedText, state) => {
  const { text } = describeSyncState({ ...SYNCED, ...state }, NOW, createLocalization('en'));
  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
