import { translateRequestSchema, translateResponseSchema, type TranslateRequest } from '@glosa/domain';
import { Body, Controller, Header, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { TranslationService } from './translation.service';

@ApiBearerAuth()
@Controller('translate')
export class TranslationController {
  constructor(private readonly translation: TranslationService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @Header('Content-Type', 'application/json; charset=utf-8')
  @ApiOkResponse({ standardSchema: translateResponseSchema })
  translateText(@Body({ schema: translateRequestSchema }) request: TranslateRequest): Promise<string> {
    return this.translation.translateText(request);
  }
}
