import { newShopSchema, shopChangesSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop, CurrentSignIn, CurrentUserId } from '../common/parameters.js';
import { ClosureService } from './closure.service.js';
import { OwnerShopsService } from './owner-shops.service.js';
import { QrService } from './qr.service.js';

@Controller('owner/shops')
@Allow('owner')
@Dependencies(OwnerShopsService, ClosureService, QrService)
export class OwnerShopsController {
  constructor(ownerShops, closure, qr) {
    this.ownerShops = ownerShops;
    this.closure = closure;
    this.qr = qr;
  }

  @Get()
  @Bind(CurrentUserId())
  findAll(ownerId) {
    return this.ownerShops.findAll(ownerId);
  }

  @Post()
  @Bind(CurrentUserId(), Body({ schema: newShopSchema }))
  create(ownerId, form) {
    return this.ownerShops.create(ownerId, form);
  }

  @Get(':id')
  @Allow('owner', 'counter')
  @Bind(CurrentSignIn(), CurrentShop())
  findOne(signIn, shop) {
    return this.ownerShops.findOne(signIn, shop);
  }

  @Patch(':id')
  @Bind(CurrentShop(), Body({ schema: shopChangesSchema }))
  update(shop, changes) {
    return this.ownerShops.update(shop.id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  @Bind(CurrentShop())
  close(shop) {
    return this.closure.closeOne(shop.id);
  }

  @Get(':id/qr')
  @Bind(CurrentShop())
  findQr(shop) {
    return this.qr.findOne(shop.id);
  }

  @Post(':id/qr/rotate')
  @HttpCode(200)
  @Bind(CurrentShop())
  rotateQr(shop) {
    return this.qr.rotate(shop.id);
  }
}
