import { Mutex } from 'async-mutex';

/**
 * Held during every change to a user's book and dictionary files. It is shared by all sessions, because the rollback
 * of an import that a sign-out canceled can still be running when the same user signs in again.
 */
export const userDirectoryMutex = new Mutex();
