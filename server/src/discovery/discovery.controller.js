import { mapQuerySchema } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Header, Query } from '@nestjs/common';
import { ForCustomers } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { ShopCardsService } from './shop-cards.service.js';
import { ShopDetailService } from './shop-detail.service.js';

@Controller()
@ForCustomers()
@Dependencies(ShopCardsService, ShopDetailService)
export class DiscoveryController {
  constructor(shopCards, shopDetail) {
    this.shopCards = shopCards;
    this.shopDetail = shopDetail;
  }

  @Get('shops')
  @Header('Content-Type', 'application/json')
  @Bind(Query({ schema: mapQuerySchema }))
  map(view) {
    return this.shopCards.onMapAsJson(view);
  }

  @Get('shops/:id')
  @Bind(CurrentUserId(), IdParam('id'))
  shop(userId, shopId) {
    return this.shopDetail.get(userId, shopId);
  }

  @Get('bookmarks')
  @Bind(CurrentUserId())
  bookmarks(userId) {
    return this.shopCards.bookmarkedBy(userId);
  }
}
