import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { hours } from '@nestjs/throttler';
import { lte } from 'drizzle-orm';
import { DatabaseService } from '../../database/database.service';
import { unwrapQueryError } from '../../database/databaseErrors';
import { attemptCounters, passwordResets, sessions } from '../../database/schema';

const CLEANUP_INTERVAL_MS = hours(1);

@Injectable()
export class ExpiredRowCleanupService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(ExpiredRowCleanupService.name);
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly database: DatabaseService) {}

  async onModuleInit(): Promise<void> {
    await this.deleteExpiredRows();
    this.timer = setInterval(() => void this.deleteExpiredRows(), CLEANUP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async deleteExpiredRows(): Promise<void> {
    try {
      for (const table of [sessions, passwordResets, attemptCounters]) {
        await this.database.orm.delete(table).where(lte(table.expiresAt, new Date()));
      }
    } catch (error) {
      this.logger.error('Deleting expired rows failed', unwrapQueryError(error));
    }
  }
}
