import { newCounterSchema, pairingSchema } from '@hanip/rules';
import { Bind, Body, Controller, Delete, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop, CurrentSignIn, IdParam } from '../common/parameters.js';
import { CountersService } from './counters.service.js';

@Controller()
@Allow('owner')
@Dependencies(CountersService)
export class CountersController {
  constructor(counters) {
    this.counters = counters;
  }

  @Get('owner/shops/:id/counters')
  @Bind(CurrentShop())
  findAll(shop) {
    return this.counters.findAll(shop.id);
  }

  @Post('owner/shops/:id/counters')
  @Bind(CurrentSignIn(), CurrentShop(), Body({ schema: newCounterSchema }))
  create(signIn, shop, form) {
    return this.counters.create(signIn, shop.id, form);
  }

  @Delete('owner/shops/:id/counters/:counterId')
  @HttpCode(204)
  @Bind(CurrentShop(), IdParam('counterId'))
  remove(shop, counterId) {
    return this.counters.remove(shop.id, counterId);
  }

  @Post('auth/counter')
  @Allow('anyone')
  @HttpCode(200)
  @Bind(Body({ schema: pairingSchema }))
  pair({ pairingCode }) {
    return this.counters.pair(pairingCode);
  }
}
