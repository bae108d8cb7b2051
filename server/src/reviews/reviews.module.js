import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaModule } from '../media/media.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { VisitsModule } from '../visits/visits.module.js';
import { ModerationService } from './moderation.service.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';
import { ShopReviewsController } from './shop-reviews.controller.js';
import { ShopReviewsService } from './shop-reviews.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Review, ReviewReport]),
    MediaModule,
    ShopsModule,
    VisitsModule,
  ],
  controllers: [ReviewsController, ShopReviewsController],
  providers: [ModerationService, ReviewsService, ShopReviewsService],
  exports: [ReviewsService],
})
export class ReviewsModule {}
