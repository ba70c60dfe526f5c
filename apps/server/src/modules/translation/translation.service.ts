import type { TranslateRequest, TranslateResponse } from '@glosa/domain';
import { translateText } from '@glosa/translator';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../../common/apiError';
import { Lexicon } from './lexicon/lexicon';

@Injectable()
export class TranslationService {
  constructor(private readonly lexicon: Lexicon) {}

  translateText({ text, source, target }: TranslateRequest): TranslateResponse {
    const response = translateText(this.lexicon.createStore({ source, target }), text);
    if (!response)
      throw new ApiError('translation_not_found', `text has no entry from ${source} to ${target}`);
    return response;
  }
}
