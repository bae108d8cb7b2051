import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module.js';
import { RegionsModule } from '../regions/regions.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { OfferSweeper } from './offer-sweeper.js';
import { OffersController } from './offers.controller.js';
import { OffersService } from './offers.service.js';
import { QuietHoursStarter } from './quiet-hours-starter.js';
import { ScheduleController } from './schedule.controller.js';
import { ScheduleService } from './schedule.service.js';

@Module({
  imports: [LiveModule, RegionsModule, ShopsModule],
  controllers: [OffersController, ScheduleController],
  providers: [OffersService, OfferSweeper, QuietHoursStarter, ScheduleService],
  exports: [OffersService],
})
export class OffersModule {}
