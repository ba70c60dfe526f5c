import {
  COLLECTION_PATHS,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  RECORD_DEFINITIONS,
  type CollectionType,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@glosa/domain';
import { Body, Controller, Get, Header, Put, Query, type Type } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { CurrentSession } from '../auth/auth.guard';
import type { Session } from '../auth/session.service';
import { statsResponseSchema } from './statsTotals';
import { SyncService } from './sync.service';

/** The collections' routes differ only in their path and record schema. */
export function createSyncController(type: CollectionType): Type {
  const envelopeSchema = type === 'readingDay' ? statsResponseSchema : pullResponseSchema;
  const pageSchema = z.object({ ...envelopeSchema.shape, items: z.array(RECORD_DEFINITIONS[type].schema) });

  @ApiBearerAuth()
  @Controller(COLLECTION_PATHS[type])
  class SyncController {
    constructor(private readonly sync: SyncService) {}

    @Get()
    @Header('Cache-Control', 'no-store')
    @ApiOperation({ operationId: `SyncController_pull_${type}` })
    @ApiOkResponse({ standardSchema: pageSchema })
    pullRecords(
      @CurrentSession() { userId }: Session,
      @Query({ schema: pullQuerySchema }) { cursor }: PullQuery,
    ): Promise<PullResponse> {
      return this.sync.pullRecords({ userId, type }, cursor);
    }

    @Put()
    @ApiOperation({
      operationId: `SyncController_push_${type}`,
      description: '`items` has the schema that `GET` returns.',
    })
    @ApiOkResponse({ standardSchema: pushResponseSchema })
    pushRecords(
      @CurrentSession() { userId }: Session,
      @Body({ schema: pushRequestSchema }) { items }: PushRequest,
    ): Promise<PushResponse> {
      return this.sync.pushRecords({ userId, type }, items);
    }
  }
  return SyncController;
}
