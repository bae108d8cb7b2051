import { resultsQuerySchema } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Patch, Query } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop, Cursor, IdParam } from '../common/parameters.js';
import { ArrivalsService } from './arrivals.service.js';
import { ResultsService } from './results.service.js';

@Controller('owner/shops/:id')
@Allow('owner')
@Dependencies(ArrivalsService, ResultsService)
export class OwnerVisitsController {
  constructor(arrivals, results) {
    this.arrivals = arrivals;
    this.results = results;
  }

  @Get('visits')
  @Bind(CurrentShop(), Cursor())
  findPage(shop, cursor) {
    return this.arrivals.findPage(shop.id, cursor);
  }

  @Patch('visits/:visitId/redeem')
  @Bind(CurrentShop(), IdParam('visitId'))
  redeem(shop, visitId) {
    return this.arrivals.redeem(shop.id, visitId);
  }

  @Get('results')
  @Bind(CurrentShop(), Query({ schema: resultsQuerySchema }))
  summarise(shop, { days }) {
    return this.results.summarise(shop.id, days);
  }
}
