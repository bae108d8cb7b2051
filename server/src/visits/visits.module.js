import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LiveModule } from '../live/live.module.js';
import { LocationModule } from '../location/location.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ArrivalsService } from './arrivals.service.js';
import { OwnerVisitsController } from './owner-visits.controller.js';
import { PositionSweeper } from './position-sweeper.js';
import { ResultsService } from './results.service.js';
import { VerificationService } from './verification.service.js';
import { Visit } from './visit.entity.js';
import { VisitsController } from './visits.controller.js';
import { VisitsService } from './visits.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Visit]), LiveModule, LocationModule, OffersModule],
  controllers: [OwnerVisitsController, VisitsController],
  providers: [ArrivalsService, PositionSweeper, ResultsService, VerificationService, VisitsService],
  exports: [VisitsService],
})
export class VisitsModule {}
