import { ownerReportSchema, replySchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Put,
} from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop, CurrentUserId, Cursor, IdParam, Language } from '../common/parameters.js';
import { ReportsService } from './reports.service.js';
import { ShopReviewsService } from './shop-reviews.service.js';

@Controller()
@Dependencies(ShopReviewsService, ReportsService)
export class ShopReviewsController {
  constructor(shopReviews, reports) {
    this.shopReviews = shopReviews;
    this.reports = reports;
  }

  @Get('shops/:id/reviews')
  @Allow('customer')
  @Bind(CurrentUserId(), Language(), IdParam('id'), Cursor())
  findPageForCustomer(userId, language, shopId, cursor) {
    return this.shopReviews.findPageForCustomer({ id: userId, language }, shopId, cursor);
  }

  @Get('owner/shops/:id/reviews')
  @Allow('owner')
  @Bind(CurrentShop(), Cursor(), Language())
  findPageForOwner(shop, cursor, language) {
    return this.shopReviews.findPageForOwner(shop, cursor, language);
  }

  @Put('owner/shops/:id/reviews/:reviewId/reply')
  @Allow('owner')
  @Bind(CurrentShop(), IdParam('reviewId'), Body({ schema: replySchema }))
  reply(shop, reviewId, { text }) {
    return this.shopReviews.setReply(shop, reviewId, text);
  }

  @Delete('owner/shops/:id/reviews/:reviewId/reply')
  @Allow('owner')
  @HttpCode(204)
  @Bind(CurrentShop(), IdParam('reviewId'))
  async removeReply(shop, reviewId) {
    await this.shopReviews.setReply(shop, reviewId, null);
  }

  @Post('owner/shops/:id/reviews/:reviewId/report')
  @Allow('owner')
  @HttpCode(204)
  @Bind(CurrentShop(), IdParam('reviewId'), Body({ schema: ownerReportSchema }))
  report(shop, reviewId, report) {
    return this.reports.report(shop.ownerId, { id: reviewId, shopId: shop.id }, report);
  }
}
