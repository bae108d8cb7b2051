import { replySchema } from '@hanip/rules';
import { Bind, Body, Controller, Delete, Dependencies, Get, HttpCode, Put } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop, CurrentUserId, Cursor, IdParam } from '../common/parameters.js';
import { NotWhileSuspended } from '../shops/suspension.js';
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
  findPageForCustomer(userId, shopId, cursor) {
    return this.shopReviews.findPageForCustomer(userId, shopId, cursor);
  }

  @Get('owner/shops/:id/reviews')
  @Allow('owner')
  @Bind(CurrentShop(), Cursor())
  findPageForOwner(shop, cursor) {
    return this.shopReviews.findPageForOwner(shop.id, cursor);
  }

  @Put('owner/shops/:id/reviews/:reviewId/reply')
  @Allow('owner')
  @NotWhileSuspended()
  @Bind(CurrentShop(), IdParam('reviewId'), Body({ schema: replySchema }))
  reply(shop, reviewId, { text }) {
    return this.shopReviews.setReply(shop.id, reviewId, text);
  }

  @Delete('owner/shops/:id/reviews/:reviewId/reply')
  @Allow('owner')
  @NotWhileSuspended()
  @HttpCode(204)
  @Bind(CurrentShop(), IdParam('reviewId'))
  async removeReply(shop, reviewId) {
    await this.shopReviews.setReply(shop.id, reviewId, null);
  }
}
