import { formatQrPayload } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { newQr } from './new-qr.js';
import { ShopQr } from './shop-qr.entity.js';
import { ShopsService } from './shops.service.js';

@Injectable()
@Dependencies(DataSource, ShopsService)
export class QrService {
  constructor(database, shops) {
    this.qrs = database.getRepository(ShopQr);
    this.shops = shops;
  }

  async get(ownShop) {
    const shop = await this.shops.get(ownShop);
    return presentQr(await this.qrs.findOneBy({ shopId: shop.id }));
  }

  async rotate(ownShop) {
    const shop = await this.shops.get(ownShop);
    return presentQr(await this.qrs.save(newQr(shop)));
  }
}

function presentQr(qr) {
  return { payload: formatQrPayload(qr), rotatedAt: qr.rotatedAt };
}
