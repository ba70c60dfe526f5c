import type { Settings, User } from '@glosa/domain';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DatabaseService } from '../../database/database.service';
import { users } from '../../database/schema';
import { AttemptCounterService } from '../auth/attemptCounter.service';
import { getUser, lockUser } from './userQueries';
import { mergePushedSettings, serializeUser } from './userSettings';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: DatabaseService,
    private readonly attemptCounter: AttemptCounterService,
  ) {}

  async getAccount(userId: string): Promise<User> {
    return serializeUser(await getUser(this.database.orm, userId));
  }

  pushSettings(userId: string, pushedSettings: Settings): Promise<User> {
    return this.database.runTransaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      const settings = mergePushedSettings(user.settings, pushedSettings, Date.now());
      await transaction.update(users).set({ settings }).where(eq(users.id, userId));
      return serializeUser({ ...user, settings });
    });
  }

  /** Foreign keys cascade to the user's sessions, reset code and records. */
  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { email } = await lockUser(transaction, userId);
      await transaction.delete(users).where(eq(users.id, userId));
      await this.attemptCounter.clearAttempts(transaction, email);
    });
  }
}
