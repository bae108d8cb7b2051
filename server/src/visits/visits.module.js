import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { LiveModule } from '../live/live.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { CounterController } from './counter.controller.js';
import { CounterService } from './counter.service.js';
import { ResultsService } from './results.service.js';
import { VerificationController } from './verification.controller.js';
import { VerificationService } from './verification.service.js';
import { VisitsService } from './visits.service.js';

@Module({
  imports: [AccountsModule, LiveModule, ShopsModule, OffersModule],
  controllers: [CounterController, VerificationController],
  providers: [CounterService, ResultsService, VerificationService, VisitsService],
  exports: [VisitsService],
})
export class VisitsModule {}
