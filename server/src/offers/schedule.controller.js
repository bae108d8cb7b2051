import { scheduleSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { OwnShop } from '../common/parameters.js';
import { ScheduleService } from './schedule.service.js';

@Controller('owner/shops/:id/schedule')
@Allow('owner')
@Dependencies(ScheduleService)
export class ScheduleController {
  constructor(schedule) {
    this.schedule = schedule;
  }

  @Get()
  @Bind(OwnShop())
  get(ownShop) {
    return this.schedule.get(ownShop);
  }

  @Put()
  @Bind(OwnShop(), Body({ schema: scheduleSchema }))
  replace(ownShop, { slots }) {
    return this.schedule.replace(ownShop, slots);
  }
}
