import { owedRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource, LessThanOrEqual } from 'typeorm';
import { lockShops } from '../database/locks.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { RegionsService } from '../regions/regions.service.js';
import { NextRunsService } from './next-runs.service.js';
import { OffersService } from './offers.service.js';
import { Slot } from './slot.entity.js';

// Thousands of shops fall due in the same minute. One batch at a time uses one connection, and
// keeps each shop locked only for the few queries of its own batch.
const SHOPS_PER_BATCH = 100;

// In SQL, since TypeORM can't give each row its own value in one update.
const SET_DUE_TIMES_SQL = `
  UPDATE slots SET due_at = due.time
  FROM unnest($1::uuid[], $2::timestamptz[]) AS due (id, time)
  WHERE slots.id = due.id AND due_at <> due.time`;

// Starts the offers of the weekly quiet hours.
@Injectable()
@Dependencies(DataSource, NextRunsService, OffersService, RegionsService, LiveGateway, JobRunner)
export class QuietHoursStarter {
  constructor(database, nextRuns, offers, regions, live, jobRunner) {
    this.database = database;
    this.nextRuns = nextRuns;
    this.offers = offers;
    this.regions = regions;
    this.live = live;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.startQuietHours, () => this.startDueRuns());
  }

  async startDueRuns() {
    const dueSlots = await findDueSlots(this.database.manager);
    const shopIds = [...new Set(dueSlots.map((slot) => slot.shopId))];

    while (shopIds.length > 0) {
      const batch = shopIds.splice(0, SHOPS_PER_BATCH);
      const started = await this.database.transaction((manager) => this.startBatch(manager, batch));
      for (const { shop } of started) this.live.offerChanged(shop);
    }
  }

  async startBatch(manager, shopIds) {
    const shops = await lockShops(manager, shopIds);
    await this.regions.keepOpen(manager);

    const now = new Date();
    const runs = await this.nextRuns.findRuns(manager, shopIds, now);
    const newOffers = runs
      .filter((run) => run.startsAt <= now)
      .map((run) => ({ ...run, startedAt: now, isScheduled: true }));
    await this.offers.createAll(manager, newOffers);
    await this.moveDueTimes(manager, shops);
    return newOffers;
  }

  // A run that couldn't start, perhaps because another offer is on, stays due for the next minute.
  async moveDueTimes(manager, shops) {
    const shopIds = shops.map((shop) => shop.id);
    const slots = await findDueSlots(manager, { shopId: Any(shopIds) });
    const recentOffers = await this.offers.findRecent(manager, shopIds);
    const dueTimes = slots.map((slot) => {
      const offers = recentOffers.filter((offer) => offer.shopId === slot.shopId);
      const { daysOff } = shops.find((shop) => shop.id === slot.shopId);
      return owedRun(slot, { offers, daysOff }).startsAt;
    });
    await manager.query(SET_DUE_TIMES_SQL, [slots.map((slot) => slot.id), dueTimes]);
  }
}

function findDueSlots(manager, where) {
  return manager.findBy(Slot, { ...where, dueAt: LessThanOrEqual(new Date()) });
}
