import { Global, Module } from '@nestjs/common';
import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig';
import { DatabaseService, openDatabase } from './database.service';

@Global()
@Module({
  providers: [
    {
      provide: DatabaseService,
      inject: [SERVER_CONFIG],
      useFactory: (config: ServerConfig) => openDatabase(config.DATABASE_URL),
    },
  ],
  exports: [DatabaseService],
})
export class DatabaseModule {}
