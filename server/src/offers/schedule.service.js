import { comingRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { Any, DataSource } from 'typeorm';
import { notFound } from '../common/errors.js';
import { lockShop } from '../database/locks.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { MenuItem } from '../shops/menu-item.entity.js';
import { Slot } from './slot.entity.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(Slot), JobSender)
export class ScheduleService {
  constructor(database, slots, jobs) {
    this.database = database;
    this.slots = slots;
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
      const countOnMenu = await manager.countBy(MenuItem, { id: Any(itemIds), shopId });
      if (countOnMenu < itemIds.length) throw notFound();

      const rows = slots.map((slot) => ({ ...slot, shopId, dueAt: comingRun(slot).startsAt }));
      await manager.delete(Slot, { shopId });
      await manager.insert(Slot, rows);

      const hasSlotUnderWay = rows.some((row) => row.dueAt <= new Date());
      if (hasSlotUnderWay) await this.jobs.send(manager, QUEUES.startQuietHours);
    });
    return this.findOne(shopId);
  }
}

function presentSlot({ weekday, start, end, menuItemId, quantity }) {
  return { weekday, start, end, menuItemId, quantity };
}
