import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SETTINGS } from '../settings/settings.module.js';
import { databaseOptions } from './database-options.js';
import { HealthController } from './health.controller.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: (settings) => databaseOptions(settings.DATABASE_URL),
    }),
  ],
  controllers: [HealthController],
})
export class DatabaseModule {}
