import { Dependencies, Injectable } from '@nestjs/common';
import { Any } from 'typeorm';
import { Ban } from '../accounts/ban.entity.js';
import { AppError } from '../common/errors.js';
import { ShopAnnouncer } from '../live/shop-announcer.js';
import { OffersService } from '../offers/offers.service.js';
import { ScheduleService } from '../offers/schedule.service.js';
import { refuseIfClosed } from './shop-refusals.js';
import { Shop } from './shop.entity.js';

// Gives shops a new status, with all that follows from it.
@Injectable()
@Dependencies(OffersService, ScheduleService, ShopAnnouncer)
export class ShopStatusService {
  constructor(offers, schedule, announcer) {
    this.offers = offers;
    this.schedule = schedule;
    this.announcer = announcer;
  }

  // The caller has locked the shops. Their owners can read the reason.
  async change(manager, shops, status, reason = null) {
    shops.forEach(refuseIfClosed);
    if (status === 'approved') await refuseIfOwnerIsBanned(manager, shops);
    const ids = shops.map(({ id }) => id);
    const approval = status === 'approved' && { wasApproved: true, approvedDetails: null };
    const changes = { status, statusReason: reason, statusSince: new Date(), ...approval };

    await manager.update(Shop, { id: Any(ids) }, changes);
    if (status !== 'approved') await this.offers.endWhere(manager, { shopId: Any(ids) });
    if (status === 'closed') await this.schedule.clear(manager, ids);
    await this.announcer.announceOnCommit(manager, ids);
  }
}

// Its quiet hours would send customers to a shop where nobody can sign in.
async function refuseIfOwnerIsBanned(manager, shops) {
  for (const { ownerId, name } of shops) {
    if (await manager.existsBy(Ban, { id: ownerId })) {
      throw new AppError('OWNER_BANNED', `The owner of ${name} is banned. Nothing was changed.`);
    }
  }
}
