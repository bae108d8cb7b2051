import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { SignInsService } from '../accounts/sign-ins.service.js';
import { recordOwnersChange } from '../activity/actor.js';
import { lockShop, lockShopsOf } from '../database/locks.js';
import { MenuItem } from './menu-item.entity.js';
import { entryAbout } from './shop-activity.js';
import { ShopStatusService } from './shop-status.service.js';
import { Shop } from './shop.entity.js';

// A small shop's phone and business number identify its owner, so they go with the account.
const WITHOUT_OWNER = {
  ownerId: null,
  phone: null,
  businessNumber: null,
  statusReason: null,
  photoKeys: [],
};

// Shops that their owners close. The rows stay, for customers' history and reviews.
@Injectable()
@Dependencies(DataSource, ShopStatusService, SignInsService)
export class ClosureService {
  constructor(database, statuses, signIns) {
    this.database = database;
    this.statuses = statuses;
    this.signIns = signIns;
  }

  async closeOne(id) {
    await this.database.transaction(async (manager) =>
      this.close(manager, [await lockShop(manager, id)]),
    );
    await this.endCounters([id]);
  }

  // Call it after the closing has committed, since it also disconnects the counters' sockets.
  endCounters(shopIds) {
    return this.signIns.end({ shopId: Any(shopIds) });
  }

  // For an account that is being deleted. Gives the ids of every shop that it had.
  async closeAndDisown(manager, ownerId) {
    const shops = await lockShopsOf(manager, ownerId);
    const ids = shops.map(({ id }) => id);
    const stillOpen = shops.filter(({ status }) => status !== 'closed');
    await this.close(manager, stillOpen);

    await manager.update(Shop, { ownerId }, WITHOUT_OWNER);
    await manager.update(MenuItem, { shopId: Any(ids) }, { photoKey: null });
    return ids;
  }

  async close(manager, shops) {
    await this.statuses.change(manager, shops, 'closed');
    const entries = shops.map((shop) => entryAbout(shop, 'closedByOwner'));
    await recordOwnersChange(manager, entries);
  }
}
