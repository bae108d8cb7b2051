import { formatQrPayload } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { randomSecret } from '../common/random.js';
import { LiveGateway } from '../live/live.gateway.js';
import { ShopQr } from './shop-qr.entity.js';

@Injectable()
@Dependencies(getRepositoryToken(ShopQr), LiveGateway)
export class QrService {
  constructor(qrs, live) {
    this.qrs = qrs;
    this.live = live;
  }

  async findOne(shopId) {
    return presentQr(await this.qrs.findOneBy({ shopId }));
  }

  async rotate(shopId) {
    const qr = await this.issue(this.qrs.manager, shopId);
    this.live.shopChanged(shopId);
    return qr;
  }

  // Gives the shop a new code, in place of any that it had.
  async issue(manager, shopId) {
    const qr = { shopId, secret: randomSecret(16), rotatedAt: new Date() };
    await manager.upsert(ShopQr, qr, ['shopId']);
    return presentQr(qr);
  }
}

function presentQr(qr) {
  return { payload: formatQrPayload(qr), rotatedAt: qr.rotatedAt };
}
