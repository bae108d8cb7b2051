import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { OffersService } from './offers.service.js';
import { Offer } from './offer.entity.js';

// Flips the offers that have run out of time. No answer waits on it: they already read as ended.
@Injectable()
@Dependencies(DataSource, OffersService, JobRunner)
export class OfferSweeper {
  constructor(database, offers, jobRunner) {
    this.manager = database.manager;
    this.offers = offers;

    jobRunner.everyMinute(QUEUES.endOffers, () => this.endOverdue());
  }

  async endOverdue() {
    const overdue = { status: 'active', endsAt: LessThanOrEqual(new Date()) };
    const offers = await this.manager.findBy(Offer, overdue);
    await this.offers.endWhere(this.manager, overdue);
    await this.offers.announce(offers.map((offer) => offer.shopId));
  }
}
