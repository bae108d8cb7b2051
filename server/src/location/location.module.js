import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LocationUse } from './location-use.entity.js';
import { LocationUsesController } from './location-uses.controller.js';
import { LocationUsesService } from './location-uses.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([LocationUse])],
  controllers: [LocationUsesController],
  providers: [LocationUsesService],
  exports: [LocationUsesService],
})
export class LocationModule {}
