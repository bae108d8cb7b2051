import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { MediaModule } from '../media/media.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { ModerationService } from './moderation.service.js';
import { ReportsService } from './reports.service.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';
import { ShopReviewsController } from './shop-reviews.controller.js';
import { ShopReviewsService } from './shop-reviews.service.js';

@Module({
  imports: [AccountsModule, MediaModule, ShopsModule],
  controllers: [ReviewsController, ShopReviewsController],
  providers: [ModerationService, ReportsService, ReviewsService, ShopReviewsService],
  exports: [ReviewsService],
})
export class ReviewsModule {}
