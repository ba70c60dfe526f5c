import { COLLECTION_TYPES } from '@glosa/domain';
import { Module } from '@nestjs/common';
import { createSyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({ controllers: COLLECTION_TYPES.map(createSyncController), providers: [SyncService] })
export class SyncModule {}
