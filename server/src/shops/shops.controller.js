import { mapQuerySchema } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Header, Query } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { MapService } from './map.service.js';
import { ShopsService } from './shops.service.js';

@Controller('shops')
@Allow('customer')
@Dependencies(ShopsService, MapService)
export class ShopsController {
  constructor(shops, map) {
    this.shops = shops;
    this.map = map;
  }

  @Get()
  @Header('Content-Type', 'application/json')
  @Bind(Query({ schema: mapQuerySchema }))
  findOnMap(viewport) {
    return this.map.findCardsAsJson(viewport);
  }

  @Get(':id')
  @Bind(CurrentUserId(), IdParam('id'))
  findOne(userId, shopId) {
    return this.shops.findDetail(userId, shopId);
  }
}
