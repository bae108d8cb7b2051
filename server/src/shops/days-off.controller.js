import { daysOffSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop } from '../common/parameters.js';
import { DaysOffService } from './days-off.service.js';

@Controller('owner/shops/:id/days-off')
@Allow('owner')
@Dependencies(DaysOffService)
export class DaysOffController {
  constructor(daysOff) {
    this.daysOff = daysOff;
  }

  @Get()
  @Bind(CurrentShop())
  findComing(shop) {
    return this.daysOff.findComing(shop);
  }

  @Put()
  @Bind(CurrentShop(), Body({ schema: daysOffSchema }))
  save(shop, form) {
    return this.daysOff.save(shop.id, form);
  }
}
