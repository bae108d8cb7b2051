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
import { OwnShop } from '../common/parameters.js';
import { OffersService } from './offers.service.js';

@Controller('owner/shops/:id/session')
@Allow('owner')
@Dependencies(OffersService)
export class OffersController {
  constructor(offers) {
    this.offers = offers;
  }

  @Post()
  @Bind(OwnShop(), Body({ schema: newOfferSchema }))
  start(ownShop, form) {
    return this.offers.start(ownShop, form);
  }

  @Patch()
  @Bind(OwnShop(), Body({ schema: offerChangesSchema }))
  extend(ownShop, changes) {
    return this.offers.extend(ownShop, changes);
  }

  @Delete()
  @HttpCode(204)
  @Bind(OwnShop())
  end(ownShop) {
    return this.offers.end(ownShop);
  }
}
