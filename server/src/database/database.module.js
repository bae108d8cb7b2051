import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SETTINGS } from '../settings/settings.module.js';
import { databaseOptions } from './database-options.js';
import { HealthController } from './health.controller.js';
import { POOL_OPTIONS } from './pool.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: (settings) => ({
        ...databaseOptions(settings.DATABASE_URL),
        extra: POOL_OPTIONS,
      }),
    }),
  ],
  controllers: [HealthController],
})
export class DatabaseModule {}
