import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource, LessThanOrEqual } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { Shop } from '../shops/shop.entity.js';
import { OffersService } from './offers.service.js';
import { ServiceSession } from './service-session.entity.js';

// Flips the offers that have run out of time. No answer waits on it: they already read as ended.
@Injectable()
@Dependencies(DataSource, OffersService, LiveGateway, JobRunner)
export class OfferSweeper {
  constructor(database, offers, live, jobRunner) {
    this.manager = database.manager;
    this.offers = offers;
    this.live = live;

    jobRunner.everyMinute(QUEUES.endOffers, () => this.endOverdue());
  }

  async endOverdue() {
    const overdue = { status: 'active', endsAt: LessThanOrEqual(new Date()) };
    const offers = await this.manager.findBy(ServiceSession, overdue);
    await this.offers.endWhere(this.manager, overdue);

    const shops = await this.manager.findBy(Shop, { id: Any(offers.map((offer) => offer.shopId)) });
    for (const shop of shops) this.live.offerChanged(shop);
  }
}
