import {
  translateRequestSchema,
  translateResponseSchema,
  type TranslateRequest,
  type TranslateResponse,
} from '@glosa/domain';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { TranslationService } from './translation.service';

@ApiBearerAuth()
@Controller('translate')
export class TranslationController {
  constructor(private readonly translation: TranslationService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: translateResponseSchema })
  translateText(@Body({ schema: translateRequestSchema }) request: TranslateRequest): TranslateResponse {
    return this.translation.translateText(request);
  }
}
