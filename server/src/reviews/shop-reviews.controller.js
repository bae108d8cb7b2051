import { replySchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, Cursor, IdParam, OwnShop } from '../common/parameters.js';
import { ShopReviewsService } from './shop-reviews.service.js';

@Controller()
@Dependencies(ShopReviewsService)
export class ShopReviewsController {
  constructor(shopReviews) {
    this.shopReviews = shopReviews;
  }

  @Get('shops/:id/reviews')
  @Allow('customer')
  @Bind(CurrentUserId(), IdParam('id'), Cursor())
  listForCustomer(userId, shopId, cursor) {
    return this.shopReviews.listForCustomer(userId, shopId, cursor);
  }

  @Get('owner/shops/:id/reviews')
  @Allow('owner')
  @Bind(OwnShop(), Cursor())
  listForOwner(ownShop, cursor) {
    return this.shopReviews.listForOwner(ownShop, cursor);
  }

  @Put('owner/shops/:id/reviews/:reviewId/reply')
  @Allow('owner')
  @Bind(OwnShop(), IdParam('reviewId'), Body({ schema: replySchema }))
  reply(ownShop, reviewId, { text }) {
    return this.shopReviews.reply(ownShop, reviewId, text);
  }
}
