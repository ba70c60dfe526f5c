import { expect, it, vi } from 'vitest';
import { createRecordStorage } from './recordStorage';

const openDatabaseAsync = vi.hoisted(() => vi.fn());
vi.mock('expo-sqlite', () => ({ openDatabaseAsync }));

const SCOPE = { userId: 'user', type: 'book' };

it('opens the database again after a failed attempt', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('SQLITE_FULL')).mockResolvedValueOnce({
    execAsync: async () => undefined,
    getAllAsync: async () => [{ json: '{}' }],
  });
  const storage = createRecordStorage();
  await expect(storage.readRecords(SCOPE, '', 1)).rejects.toThrow('SQLITE_FULL');

  expect(await storage.readRecords(SCOPE, '', 1)).toEqual(['{}']);
});
