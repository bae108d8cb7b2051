import { newShopSchema, shopChangesSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, Patch, Post } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, OwnShop } from '../common/parameters.js';
import { OwnerShopsService } from './owner-shops.service.js';

@Controller('owner/shops')
@Allow('owner')
@Dependencies(OwnerShopsService)
export class OwnerShopsController {
  constructor(ownerShops) {
    this.ownerShops = ownerShops;
  }

  @Get()
  @Bind(CurrentUserId())
  list(ownerId) {
    return this.ownerShops.list(ownerId);
  }

  @Post()
  @Bind(CurrentUserId(), Body({ schema: newShopSchema }))
  register(ownerId, form) {
    return this.ownerShops.register(ownerId, form);
  }

  @Get(':id')
  @Bind(OwnShop())
  get(ownShop) {
    return this.ownerShops.get(ownShop);
  }

  @Patch(':id')
  @Bind(OwnShop(), Body({ schema: shopChangesSchema }))
  edit(ownShop, changes) {
    return this.ownerShops.edit(ownShop, changes);
  }
}
