import { dateInSeoul, DAY_MS, MAX_DAYS_OFF, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { invalid } from '../common/errors.js';
import { lockShop } from '../database/locks.js';
import { LiveGateway } from '../live/live.gateway.js';
import { ScheduleService } from '../offers/schedule.service.js';
import { Shop } from './shop.entity.js';

@Injectable()
@Dependencies(DataSource, ScheduleService, LiveGateway)
export class DaysOffService {
  constructor(database, schedule, live) {
    this.database = database;
    this.schedule = schedule;
    this.live = live;
  }

  findComing(shop) {
    return { dates: fromToday(shop.daysOff) };
  }

  async save(shopId, form) {
    const dates = await this.database.transaction(async (manager) => {
      const { daysOff } = await lockShop(manager, shopId);
      const coming = fromToday(applyEdit(daysOff, form));
      if (coming.length > MAX_DAYS_OFF) throw invalid({ dates: 'tooManyDaysOff' });

      // Yesterday stays as it was, since a run that it kept off may reach past midnight.
      const yesterday = dateInSeoul(timeAfter(new Date(), -DAY_MS));
      const kept = daysOff.filter((date) => date === yesterday);
      await manager.update(Shop, shopId, { daysOff: [...kept, ...coming] });
      await this.schedule.recheck(manager, shopId);
      return coming;
    });
    this.live.shopChanged(shopId);
    return { dates };
  }
}

// Applies only what the caller changed, so that a page left open undoes nothing of another
// device's. A caller that doesn't say which days it knew of replaces them all.
function applyEdit(current, { dates, knownDates = current }) {
  const kept = current.filter((date) => dates.includes(date) || !knownDates.includes(date));
  const added = dates.filter((date) => !knownDates.includes(date));
  return [...new Set([...kept, ...added])].sort();
}

function fromToday(dates) {
  const today = dateInSeoul(new Date());
  return dates.filter((date) => date >= today);
}
