import { newReviewSchema, reportSchema, reviewChangesSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Patch,
  Post,
  UseInterceptors,
} from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { DiscardRefusedPhotos } from './discard-refused-photos.interceptor.js';
import { ReportsService } from './reports.service.js';
import { ReviewsService } from './reviews.service.js';

@Controller('reviews')
@Allow('customer')
@Dependencies(ReviewsService, ReportsService)
export class ReviewsController {
  constructor(reviews, reports) {
    this.reviews = reviews;
    this.reports = reports;
  }

  @Post()
  @UseInterceptors(DiscardRefusedPhotos)
  @Bind(CurrentUserId(), Body({ schema: newReviewSchema }))
  create(userId, form) {
    return this.reviews.create(userId, form);
  }

  @Patch(':id')
  @UseInterceptors(DiscardRefusedPhotos)
  @Bind(CurrentUserId(), IdParam('id'), Body({ schema: reviewChangesSchema }))
  update(userId, id, changes) {
    return this.reviews.update(userId, id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  @Bind(CurrentUserId(), IdParam('id'))
  remove(userId, id) {
    return this.reviews.remove(userId, id);
  }

  @Post(':id/report')
  @HttpCode(204)
  @Bind(CurrentUserId(), IdParam('id'), Body({ schema: reportSchema }))
  report(userId, id, report) {
    return this.reports.report(userId, { id }, report);
  }
}
