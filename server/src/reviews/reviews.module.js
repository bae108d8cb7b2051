import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LiveModule } from '../live/live.module.js';
import { MediaModule } from '../media/media.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { VisitsModule } from '../visits/visits.module.js';
import { HiddenAuthor } from './hidden-author.entity.js';
import { HiddenAuthorsController } from './hidden-authors.controller.js';
import { HiddenAuthorsService } from './hidden-authors.service.js';
import { ModerationService } from './moderation.service.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';
import { ShopReviewsController } from './shop-reviews.controller.js';
import { ShopReviewsService } from './shop-reviews.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([HiddenAuthor, Review, ReviewReport]),
    LiveModule,
    MediaModule,
    OffersModule,
    ShopsModule,
    VisitsModule,
  ],
  controllers: [HiddenAuthorsController, ReviewsController, ShopReviewsController],
  providers: [HiddenAuthorsService, ModerationService, ReviewsService, ShopReviewsService],
  exports: [ReviewsService],
})
export class ReviewsModule {}
