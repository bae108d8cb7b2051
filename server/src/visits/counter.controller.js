import { resultsQuerySchema } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Patch, Query } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { Cursor, IdParam, OwnShop } from '../common/parameters.js';
import { CounterService } from './counter.service.js';
import { ResultsService } from './results.service.js';

@Controller('owner/shops/:id')
@Allow('owner')
@Dependencies(CounterService, ResultsService)
export class CounterController {
  constructor(counter, results) {
    this.counter = counter;
    this.results = results;
  }

  @Get('visits')
  @Bind(OwnShop(), Cursor())
  listArrivals(ownShop, cursor) {
    return this.counter.list(ownShop, cursor);
  }

  @Patch('visits/:visitId/redeem')
  @Bind(OwnShop(), IdParam('visitId'))
  handOver(ownShop, visitId) {
    return this.counter.handOver(ownShop, visitId);
  }

  @Get('results')
  @Bind(OwnShop(), Query({ schema: resultsQuerySchema }))
  getResults(ownShop, { days }) {
    return this.results.get(ownShop, days);
  }
}
