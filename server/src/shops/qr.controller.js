import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { OwnShop } from '../common/parameters.js';
import { QrService } from './qr.service.js';

@Controller('owner/shops/:id/qr')
@Allow('owner')
@Dependencies(QrService)
export class QrController {
  constructor(qr) {
    this.qr = qr;
  }

  @Get()
  @Bind(OwnShop())
  get(ownShop) {
    return this.qr.get(ownShop);
  }

  @Post('rotate')
  @HttpCode(200)
  @Bind(OwnShop())
  rotate(ownShop) {
    return this.qr.rotate(ownShop);
  }
}
