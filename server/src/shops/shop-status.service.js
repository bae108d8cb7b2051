import { Dependencies, Injectable } from '@nestjs/common';
import { Any } from 'typeorm';
import { ShopAnnouncer } from '../live/shop-announcer.js';
import { OffersService } from '../offers/offers.service.js';
import { refuseIfClosed } from './shop-refusals.js';
import { Shop } from './shop.entity.js';

// Gives shops a new status, with all that follows from it.
@Injectable()
@Dependencies(OffersService, ShopAnnouncer)
export class ShopStatusService {
  constructor(offers, announcer) {
    this.offers = offers;
    this.announcer = announcer;
  }

  // The caller has locked the shops. Their owners can read the reason.
  async change(manager, shops, status, reason = null) {
    shops.forEach(refuseIfClosed);
    const ids = shops.map(({ id }) => id);
    const approval = status === 'approved' && { wasApproved: true, approvedDetails: null };
    const changes = { status, statusReason: reason, statusSince: new Date(), ...approval };

    await manager.update(Shop, { id: Any(ids) }, changes);
    if (status !== 'approved') await this.offers.endWhere(manager, { shopId: Any(ids) });
    await this.announcer.announceOnCommit(manager, ids);
  }
}
