import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LiveModule } from '../live/live.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ArrivalsService } from './arrivals.service.js';
import { OwnerVisitsController } from './owner-visits.controller.js';
import { ResultsService } from './results.service.js';
import { VerificationService } from './verification.service.js';
import { Visit } from './visit.entity.js';
import { VisitsController } from './visits.controller.js';
import { VisitsService } from './visits.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Visit]), LiveModule, OffersModule],
  controllers: [OwnerVisitsController, VisitsController],
  providers: [ArrivalsService, ResultsService, VerificationService, VisitsService],
  exports: [VisitsService],
})
export class VisitsModule {}
