import { mapQuerySchema } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Header, Query } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { MapService } from '../shops/map.service.js';
import { ShopDetailService } from './shop-detail.service.js';

@Controller()
@Allow('customer')
@Dependencies(MapService, ShopDetailService)
export class DiscoveryController {
  constructor(shopCards, shopDetail) {
    this.shopCards = shopCards;
    this.shopDetail = shopDetail;
  }

  @Get('shops')
  @Header('Content-Type', 'application/json')
  @Bind(Query({ schema: mapQuerySchema }))
  map(view) {
    return this.shopCards.findCardsAsJson(view);
  }

  @Get('shops/:id')
  @Bind(CurrentUserId(), IdParam('id'))
  shop(userId, shopId) {
    return this.shopDetail.get(userId, shopId);
  }
}
