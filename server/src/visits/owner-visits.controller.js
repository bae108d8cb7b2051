import { resultsQuerySchema, spentSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, Patch, Put, Query } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop, CurrentSignIn, Cursor, IdParam } from '../common/parameters.js';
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
  @Allow('owner', 'counter')
  @Bind(CurrentSignIn(), CurrentShop(), Cursor())
  findPage(signIn, shop, cursor) {
    return this.arrivals.findPage(signIn, shop.id, cursor);
  }

  @Patch('visits/:visitId/redeem')
  @Allow('owner', 'counter')
  @Bind(CurrentSignIn(), CurrentShop(), IdParam('visitId'))
  redeem(signIn, shop, visitId) {
    return this.arrivals.redeem(signIn, shop.id, visitId);
  }

  @Put('visits/:visitId/spent')
  @Allow('owner', 'counter')
  @Bind(CurrentSignIn(), CurrentShop(), IdParam('visitId'), Body({ schema: spentSchema }))
  noteSpent(signIn, shop, visitId, { spentKrw }) {
    return this.arrivals.noteSpent(signIn, shop.id, visitId, spentKrw);
  }

  @Get('results')
  @Bind(CurrentShop(), Query({ schema: resultsQuerySchema }))
  summarise(shop, { days }) {
    return this.results.summarise(shop.id, days);
  }
}
