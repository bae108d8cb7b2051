import { nextRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { RegionsService } from '../regions/regions.service.js';
import { Shop } from '../shops/shop.entity.js';
import { OffersService } from './offers.service.js';
import { Slot } from './slot.entity.js';

// What shops' quiet hours will start next. The screens and QuietHoursStarter both ask here, so
// what is promised is what starts.
@Injectable()
@Dependencies(DataSource, OffersService, RegionsService)
export class NextRunsService {
  constructor(database, offers, regions) {
    this.database = database;
    this.offers = offers;
    this.regions = regions;
  }

  // Maps each shop's id to the API's `next`, which is null if nothing will start.
  async findNext(shopIds) {
    const runs = await this.findRuns(this.database.manager, shopIds, new Date());
    const nextByShop = new Map(shopIds.map((id) => [id, null]));
    for (const { shop, item, startsAt, endsAt } of runs) {
      const { name: serviceItemName, priceKrw } = item;
      nextByShop.set(shop.id, { serviceItemName, priceKrw, startsAt, endsAt });
    }
    return nextByShop;
  }

  // Gives { shop, item, quantity, startsAt, endsAt } for each shop that has slots and may offer.
  async findRuns(manager, shopIds, now) {
    const slots = await manager.find(Slot, {
      where: { shopId: Any(shopIds) },
      relations: { menuItem: true },
    });
    if (slots.length === 0) return [];

    const schedules = new Map(slots.map(({ shopId }) => [shopId, { slots: [], offers: [] }]));
    const scheduledIds = [...schedules.keys()];
    const offers = await this.offers.findRecent(manager, scheduledIds);
    for (const slot of slots) schedules.get(slot.shopId).slots.push(slot);
    for (const offer of offers) schedules.get(offer.shopId).offers.push(offer);

    const approved = await manager.findBy(Shop, { id: Any(scheduledIds), status: 'approved' });
    const shops = await this.regions.filterServed(manager, approved);
    return shops.map((shop) => {
      const schedule = { ...schedules.get(shop.id), daysOff: shop.daysOff };
      const { slot, startsAt, endsAt } = nextRun(schedule, now);
      return { shop, item: slot.menuItem, quantity: slot.quantity, startsAt, endsAt };
    });
  }
}
