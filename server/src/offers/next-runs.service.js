import { nextRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { RegionOutlines } from '../regions/region-outlines.js';
import { recentOffersCutoff } from './offer.entity.js';
import { scheduleColumn } from './schedule.sql.js';

const SHOPS_SQL = `
  SELECT id, lat, lng, was_approved AS "wasApproved", ${scheduleColumn('$2')}
  FROM shops shop WHERE id = ANY($1)`;

// What shops' quiet hours will start next. The screens and QuietHoursStarter both ask here, so
// what is promised is what starts.
@Injectable()
@Dependencies(DataSource, RegionOutlines)
export class NextRunsService {
  constructor(database, outlines) {
    this.database = database;
    this.outlines = outlines;
  }

  // Maps each shop's id to the API's `next`, which is null if nothing will start.
  async findNext(shopIds) {
    const shops = await this.withNext(await findShops(this.database.manager, shopIds));
    return new Map(shops.map(({ id, next }) => [id, next]));
  }

  // Takes shops that were read with scheduleColumn(), and gives them with `next` in its place.
  async withNext(shops) {
    const runs = await this.runsOf(this.database.manager, shops, new Date());
    return shops.map(({ schedule, ...shop }, index) => ({
      ...shop,
      next: presentRun(runs[index]),
    }));
  }

  // Gives { shop, item, quantity, startsAt, endsAt } for each shop that has slots and may offer.
  async findRuns(manager, shopIds, now) {
    const runs = await this.runsOf(manager, await findShops(manager, shopIds), now);
    return runs.filter((run) => run !== null);
  }

  // Gives each shop's next run, or null.
  async runsOf(manager, shops, now) {
    const regions = shops.flatMap(({ schedule }) => schedule?.regions ?? []);
    await this.outlines.load(manager, regions);
    return shops.map((shop) => {
      const willRun = shop.schedule && this.outlines.anyContains(shop.schedule.regions, shop);
      return willRun ? nextRunOf(shop, now) : null;
    });
  }
}

function findShops(manager, shopIds) {
  return manager.query(SHOPS_SQL, [shopIds, recentOffersCutoff()]);
}

function nextRunOf(shop, now) {
  const offers = shop.schedule.offers.map((offer) => ({
    ...offer,
    endsAt: new Date(offer.endsAt),
    skipRunsUntil: offer.skipRunsUntil && new Date(offer.skipRunsUntil),
  }));
  const { slot, startsAt, endsAt } = nextRun({ ...shop.schedule, offers }, now);
  const { itemId, name, priceKrw, photoKey, quantity } = slot;
  return { shop, item: { id: itemId, name, priceKrw, photoKey }, quantity, startsAt, endsAt };
}

function presentRun(run) {
  if (!run) return null;
  const { item, startsAt, endsAt } = run;
  return { serviceItemName: item.name, priceKrw: item.priceKrw, startsAt, endsAt };
}
