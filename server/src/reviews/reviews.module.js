import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CompanyModule } from '../company/company.module.js';
import { LiveModule } from '../live/live.module.js';
import { MailModule } from '../mail/mail.module.js';
import { MediaModule } from '../media/media.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { VisitsModule } from '../visits/visits.module.js';
import { HiddenAuthor } from './hidden-author.entity.js';
import { HiddenAuthorsController } from './hidden-authors.controller.js';
import { HiddenAuthorsService } from './hidden-authors.service.js';
import { HidingService } from './hiding.service.js';
import { ModerationService } from './moderation.service.js';
import { ReportsService } from './reports.service.js';
import { ReviewDirectory } from './review-directory.js';
import { Review } from './review.entity.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';
import { ShopReviewsController } from './shop-reviews.controller.js';
import { ShopReviewsService } from './shop-reviews.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([HiddenAuthor, Review]),
    CompanyModule,
    LiveModule,
    MailModule,
    MediaModule,
    ShopsModule,
    VisitsModule,
  ],
  controllers: [HiddenAuthorsController, ReviewsController, ShopReviewsController],
  providers: [
    HiddenAuthorsService,
    HidingService,
    ModerationService,
    ReportsService,
    ReviewDirectory,
    ReviewsService,
    ShopReviewsService,
  ],
  exports: [ModerationService, ReviewDirectory, ReviewsService],
})
export class ReviewsModule {}
