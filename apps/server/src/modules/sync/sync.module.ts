import { COLLECTION_TYPES } from '@glosa/domain';
import { Module } from '@nestjs/common';
import { createSyncController } from './sync.controller';
import { SyncService } from './sync.service';
import { SyncRateLimiterService } from './syncRateLimiter.service';

@Module({
  controllers: COLLECTION_TYPES.map(createSyncController),
  providers: [SyncRateLimiterService, SyncService],
})
export class SyncModule {}
