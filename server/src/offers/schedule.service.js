import { comingRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { MenuService } from '../shops/menu.service.js';
import { ShopsService } from '../shops/shops.service.js';
import { Slot } from './slot.entity.js';

@Injectable()
@Dependencies(DataSource, ShopsService, MenuService, JobSender)
export class ScheduleService {
  constructor(database, shops, menu, jobs) {
    this.database = database;
    this.shops = shops;
    this.menu = menu;
    this.jobs = jobs;
  }

  async get(ownShop) {
    const shop = await this.shops.get(ownShop);
    const slots = await this.database.manager.find(Slot, {
      where: { shopId: shop.id },
      order: { weekday: 'ASC', start: 'ASC' },
    });
    return { slots: slots.map(presentSlot) };
  }

  async replace(ownShop, slots) {
    await this.database.transaction(async (manager) => {
      const shop = await this.shops.lock(manager, ownShop);
      for (const itemId of new Set(slots.map((slot) => slot.menuItemId))) {
        await this.menu.getItem(manager, shop, itemId);
      }

      const rows = slots.map((slot) => ({
        ...slot,
        shopId: shop.id,
        dueAt: comingRun(slot).startsAt,
      }));
      await manager.delete(Slot, { shopId: shop.id });
      await manager.insert(Slot, rows);

      const hasSlotUnderWay = rows.some((row) => row.dueAt <= new Date());
      if (hasSlotUnderWay) await this.jobs.send(manager, QUEUES.startQuietHours);
    });
    return this.get(ownShop);
  }
}

function presentSlot({ weekday, start, end, menuItemId, quantity }) {
  return { weekday, start, end, menuItemId, quantity };
}
