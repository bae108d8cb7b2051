import { regionCheckSchema } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { RegionsService } from './regions.service.js';

@Controller('regions')
@Allow('customer')
@Dependencies(RegionsService)
export class RegionsController {
  constructor(regions) {
    this.regions = regions;
  }

  @Get('check')
  @Bind(Query({ schema: regionCheckSchema }))
  check(point) {
    return this.regions.check(point);
  }
}
