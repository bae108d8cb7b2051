import { formatQrPayload } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { randomSecret } from '../common/random.js';
import { ShopQr } from './shop-qr.entity.js';

@Injectable()
@Dependencies(getRepositoryToken(ShopQr))
export class QrService {
  constructor(qrs) {
    this.qrs = qrs;
  }

  async findOne(shopId) {
    return presentQr(await this.qrs.findOneBy({ shopId }));
  }

  // Gives the shop a new code, in place of any that it had.
  async rotate(shopId, manager = this.qrs.manager) {
    const qr = { shopId, secret: randomSecret(16), rotatedAt: new Date() };
    await manager.upsert(ShopQr, qr, ['shopId']);
    return presentQr(qr);
  }
}

function presentQr(qr) {
  return { payload: formatQrPayload(qr), rotatedAt: qr.rotatedAt };
}
