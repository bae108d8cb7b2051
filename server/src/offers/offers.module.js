import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LiveModule } from '../live/live.module.js';
import { RegionsModule } from '../regions/regions.module.js';
import { CoverageService } from './coverage.service.js';
import { NextRunsService } from './next-runs.service.js';
import { Offer } from './offer.entity.js';
import { OffersController } from './offers.controller.js';
import { OffersService } from './offers.service.js';
import { QuietHoursStarter } from './quiet-hours-starter.js';
import { ScheduleController } from './schedule.controller.js';
import { ScheduleService } from './schedule.service.js';
import { Slot } from './slot.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Offer, Slot]), LiveModule, RegionsModule],
  controllers: [OffersController, ScheduleController],
  providers: [CoverageService, NextRunsService, OffersService, QuietHoursStarter, ScheduleService],
  exports: [CoverageService, NextRunsService, OffersService, ScheduleService],
})
export class OffersModule {}
