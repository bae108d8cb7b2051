import { newOfferSchema, offerChangesSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop } from '../common/parameters.js';
import { OffersService } from './offers.service.js';

@Controller('owner/shops/:id/session')
@Allow('owner', 'counter')
@Dependencies(OffersService)
export class OffersController {
  constructor(offers) {
    this.offers = offers;
  }

  @Post()
  @Bind(CurrentShop(), Body({ schema: newOfferSchema }))
  start(shop, form) {
    return this.offers.start(shop.id, form);
  }

  @Patch()
  @Bind(CurrentShop(), Body({ schema: offerChangesSchema }))
  update(shop, changes) {
    return this.offers.update(shop.id, changes);
  }

  @Delete()
  @HttpCode(204)
  @Bind(CurrentShop())
  end(shop) {
    return this.offers.end(shop);
  }
}
