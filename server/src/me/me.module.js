import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { LiveModule } from '../live/live.module.js';
import { MediaModule } from '../media/media.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { VisitsModule } from '../visits/visits.module.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { MeController } from './me.controller.js';

@Module({
  imports: [AccountsModule, LiveModule, MediaModule, ShopsModule, VisitsModule, ReviewsModule],
  controllers: [MeController],
  providers: [AccountDeletionService],
  exports: [AccountDeletionService],
})
export class MeModule {}
