import { scheduleSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop } from '../common/parameters.js';
import { ScheduleService } from './schedule.service.js';

@Controller('owner/shops/:id/schedule')
@Allow('owner')
@Dependencies(ScheduleService)
export class ScheduleController {
  constructor(schedule) {
    this.schedule = schedule;
  }

  @Get()
  @Bind(CurrentShop())
  findOne(shop) {
    return this.schedule.findOne(shop.id);
  }

  @Put()
  @Bind(CurrentShop(), Body({ schema: scheduleSchema }))
  replace(shop, { slots }) {
    return this.schedule.replace(shop.id, slots);
  }
}
