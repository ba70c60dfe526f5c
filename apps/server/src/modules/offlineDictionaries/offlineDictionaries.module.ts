import { Module } from '@nestjs/common';
import { DatabaseService } from '../../database/database.service';
import { Lexicon } from '../translation/lexicon/lexicon';
import { TranslationModule } from '../translation/translation.module';
import { runBuildProcess } from './buildDictionary';
import { BuildQueue } from './buildQueue';
import { OfflineDictionariesController } from './offlineDictionaries.controller';
import { OfflineDictionariesService } from './offlineDictionaries.service';

const BUILD_TIMEOUT_MS = 10 * 60_000;

function createBuildQueue(database: DatabaseService, lexicon: Lexicon): BuildQueue {
  return new BuildQueue(database, lexicon.getVersion(), (pair, signal) =>
    runBuildProcess(pair, { signal, timeout: BUILD_TIMEOUT_MS }),
  );
}

@Module({
  imports: [TranslationModule],
  controllers: [OfflineDictionariesController],
  providers: [
    OfflineDictionariesService,
    { provide: BuildQueue, useFactory: createBuildQueue, inject: [DatabaseService, Lexicon] },
  ],
})
export class OfflineDictionariesModule {}
