import { Module, type OnApplicationShutdown } from '@nestjs/common';
import { LEXICON_PATH } from '../../paths';
import { Lexicon } from './lexicon/lexicon';
import { TranslationController } from './translation.controller';
import { TranslationService } from './translation.service';

@Module({
  controllers: [TranslationController],
  providers: [TranslationService, { provide: Lexicon, useFactory: (): Lexicon => new Lexicon(LEXICON_PATH) }],
  exports: [Lexicon],
})
export class TranslationModule implements OnApplicationShutdown {
  constructor(private readonly lexicon: Lexicon) {}

  onApplicationShutdown(): void {
    this.lexicon.close();
  }
}
