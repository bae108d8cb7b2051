import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SETTINGS } from '../settings/settings.module.js';
import { databaseOptions } from './database-options.js';
import { HealthController } from './health.controller.js';
import { DEFAULT_POOL, POOL } from './pool.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS, { token: POOL, optional: true }],
      useFactory: (settings, pool = DEFAULT_POOL) => ({
        ...databaseOptions(settings.DATABASE_URL),
        extra: pool,
      }),
    }),
  ],
  controllers: [HealthController],
})
export class DatabaseModule {}
