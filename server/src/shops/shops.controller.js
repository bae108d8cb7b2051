import { mapQuerySchema, searchQuerySchema, upcomingQuerySchema } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Header, Query } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { distanceCursorSchema } from '../database/pages.js';
import { MapService } from './map.service.js';
import { SearchService } from './search.service.js';
import { ShopsService } from './shops.service.js';

@Controller('shops')
@Allow('customer')
@Dependencies(ShopsService, MapService, SearchService)
export class ShopsController {
  constructor(shops, map, search) {
    this.shops = shops;
    this.map = map;
    this.search = search;
  }

  @Get()
  @Header('Content-Type', 'application/json')
  @Bind(Query({ schema: mapQuerySchema }))
  findOnMap(viewport) {
    return this.map.findCardsAsJson(viewport);
  }

  @Get('search')
  @Bind(
    CurrentUserId(),
    Query({ schema: searchQuerySchema }),
    Query('cursor', { schema: distanceCursorSchema }),
  )
  findPage(userId, query, cursor) {
    return this.search.findPage(userId, query, cursor);
  }

  @Get('upcoming')
  @Bind(CurrentUserId(), Query({ schema: upcomingQuerySchema }))
  findUpcoming(userId, point) {
    return this.search.findUpcoming(userId, point);
  }

  @Get(':id')
  @Bind(CurrentUserId(), IdParam('id'))
  findOne(userId, shopId) {
    return this.shops.findDetail(userId, shopId);
  }
}
