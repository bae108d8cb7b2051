import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, Cursor } from '../common/parameters.js';
import { LocationUsesService } from './location-uses.service.js';

@Controller('location-uses')
@Allow('customer')
@Dependencies(LocationUsesService)
export class LocationUsesController {
  constructor(locationUses) {
    this.locationUses = locationUses;
  }

  @Post()
  @HttpCode(204)
  @Bind(CurrentUserId())
  recordNearby(userId) {
    return this.locationUses.recordNearby(userId);
  }

  @Get()
  @Bind(CurrentUserId(), Cursor())
  findPage(userId, cursor) {
    return this.locationUses.findPage(userId, cursor);
  }
}
