import { Module, type DynamicModule } from '@nestjs/common';
import { ConfigModule } from './config/config.module';
import type { ServerConfig } from './config/serverConfig';
import { DatabaseModule } from './database/database.module';
import { AccountModule } from './modules/account/account.module';
import { AuthModule } from './modules/auth/auth.module';
import { CatalogModule } from './modules/catalog/catalog.module';
import { HealthModule } from './modules/health/health.module';
import { OfflineDictionariesModule } from './modules/offlineDictionaries/offlineDictionaries.module';
import { SyncModule } from './modules/sync/sync.module';
import { TranslationModule } from './modules/translation/translation.module';

@Module({
  imports: [
    DatabaseModule,
    AuthModule,
    AccountModule,
    SyncModule,
    CatalogModule,
    TranslationModule,
    OfflineDictionariesModule,
    HealthModule,
  ],
})
export class AppModule {
  static forRoot(config: ServerConfig): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.forRoot(config)] };
  }
}
