import {
  catalogFileParametersSchema,
  catalogPageSchema,
  catalogQuerySchema,
  catalogSubjectsSchema,
  type CatalogFileParameters,
  type CatalogPage,
  type CatalogQuery,
  type CatalogSubjects,
} from '@glosa/domain';
import { Controller, Get, Header, Param, Query, Res, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Public } from '../../common/public.decorator';
import { CatalogService, type CatalogFileType } from './catalog.service';

const MEDIA_TYPES: Record<CatalogFileType, string> = { epub: 'application/epub+zip', cover: 'image/jpeg' };
/** An id is derived from the EPUB's bytes, so the content at a file's URL never changes. */
const FILE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

@Public()
@Controller('catalog')
export class CatalogController {
  constructor(private readonly catalog: CatalogService) {}

  @Get()
  @Header('Cache-Control', 'no-cache')
  @ApiOkResponse({ standardSchema: catalogPageSchema })
  searchEntries(@Query({ schema: catalogQuerySchema }) query: CatalogQuery): Promise<CatalogPage> {
    return this.catalog.searchEntries(query);
  }

  @Get('subjects')
  @Header('Cache-Control', 'public, max-age=60')
  @ApiOkResponse({ standardSchema: catalogSubjectsSchema })
  listSubjects(): Promise<CatalogSubjects> {
    return this.catalog.listSubjects();
  }

  @Get(':id/epub')
  @ApiProduces(MEDIA_TYPES.epub)
  getEpub(
    @Param({ schema: catalogFileParametersSchema }) { id }: CatalogFileParameters,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    return this.streamFile(id, 'epub', reply);
  }

  @Get(':id/cover')
  @ApiProduces(MEDIA_TYPES.cover)
  getCover(
    @Param({ schema: catalogFileParametersSchema }) { id }: CatalogFileParameters,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    return this.streamFile(id, 'cover', reply);
  }

  private async streamFile(id: string, type: CatalogFileType, reply: FastifyReply): Promise<StreamableFile> {
    const byteCount = await this.catalog.getFileByteCount(id, type);
    // @fastify/etag answers 304 to a matching `If-None-Match`, and the stream is then never read.
    reply.headers({ 'Cache-Control': FILE_CACHE_CONTROL, ETag: `"${id}"` });
    const stream = this.catalog.createFileStream(id, type, byteCount);
    return new StreamableFile(stream, { type: MEDIA_TYPES[type], length: byteCount });
  }
}
