import { comingRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { Any, DataSource } from 'typeorm';
import { invalid, notFound } from '../common/errors.js';
import { lockShop } from '../database/locks.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { MenuItem } from '../shops/menu-item.entity.js';
import { OffersService } from './offers.service.js';
import { Slot } from './slot.entity.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(Slot), OffersService, LiveGateway, JobSender)
export class ScheduleService {
  constructor(database, slots, offers, live, jobs) {
    this.database = database;
    this.slots = slots;
    this.offers = offers;
    this.live = live;
    this.jobs = jobs;
  }

  async findOne(shopId) {
    const order = { weekday: 'ASC', start: 'ASC' };
    const slots = await this.slots.find({ where: { shopId }, order });
    return { slots: slots.map(presentSlot) };
  }

  async replace(shopId, slots) {
    await this.database.transaction(async (manager) => {
      await lockShop(manager, shopId);
      const itemIds = [...new Set(slots.map((slot) => slot.menuItemId))];
      const items = await manager.findBy(MenuItem, { id: Any(itemIds), shopId });
      if (items.length < itemIds.length) throw notFound();
      if (items.some((item) => item.hasAlcohol)) throw invalid({ slots: 'hasAlcohol' });

      const rows = slots.map((slot) => ({ ...slot, shopId, dueAt: comingRun(slot).startsAt }));
      await this.clear(manager, [shopId]);
      await manager.insert(Slot, rows);
      await this.offers.keepRunUnderWay(manager, shopId);

      const hasSlotUnderWay = rows.some((row) => row.dueAt <= new Date());
      if (hasSlotUnderWay) await this.jobs.send(manager, QUEUES.startQuietHours);
    });
    this.live.shopChanged(shopId);
    return this.findOne(shopId);
  }

  async clear(manager, shopIds) {
    await manager.delete(Slot, { shopId: Any(shopIds) });
  }

  // Has QuietHoursStarter look at the shop's slots again, since a run that it passed over may be owed.
  async recheck(manager, shopId) {
    await manager.update(Slot, { shopId }, { dueAt: new Date() });
    await this.jobs.send(manager, QUEUES.startQuietHours);
  }
}

function presentSlot({ weekday, start, end, menuItemId, quantity }) {
  return { weekday, start, end, menuItemId, quantity };
}
