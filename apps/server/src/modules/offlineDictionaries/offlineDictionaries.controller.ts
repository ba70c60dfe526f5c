import {
  offlineDictionaryFileParametersSchema,
  offlineDictionaryListSchema,
  offlineDictionaryParametersSchema,
  offlineDictionaryStatusSchema,
  type LanguagePair,
  type OfflineDictionaryFileParameters,
  type OfflineDictionaryList,
  type OfflineDictionaryStatus,
} from '@glosa/domain';
import {
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Res,
  StreamableFile,
} from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { OfflineDictionariesService } from './offlineDictionaries.service';

@ApiBearerAuth()
@Controller('offline-dictionaries')
export class OfflineDictionariesController {
  constructor(private readonly dictionaries: OfflineDictionariesService) {}

  @Get()
  @Header('Cache-Control', 'no-cache')
  @ApiOkResponse({ standardSchema: offlineDictionaryListSchema })
  listDictionaries(): Promise<OfflineDictionaryList> {
    return this.dictionaries.listDictionaries();
  }

  @Post(':source/:target')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: offlineDictionaryStatusSchema })
  prepareDictionary(
    @Param({ schema: offlineDictionaryParametersSchema }) pair: LanguagePair,
  ): Promise<OfflineDictionaryStatus> {
    return this.dictionaries.prepareDictionary(pair);
  }

  @Get('files/:sha256')
  @ApiProduces('application/octet-stream')
  async getFile(
    @Param({ schema: offlineDictionaryFileParametersSchema }) { sha256 }: OfflineDictionaryFileParameters,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const { stream, byteCount } = await this.dictionaries.openGzipContent(sha256);
    // The phone's HTTP client inflates natively. `no-store` keeps a second copy out of its cache.
    reply.headers({ 'Content-Encoding': 'gzip', 'Cache-Control': 'no-store' });
    return new StreamableFile(stream, { length: byteCount });
  }
}
