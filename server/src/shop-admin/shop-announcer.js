import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { Shop } from '../shops/shop.entity.js';

// The operator's commands run in a process with no sockets, so a server announces their changes.
@Injectable()
@Dependencies(DataSource, LiveGateway, JobSender, JobRunner)
export class ShopAnnouncer {
  constructor(database, live, jobs, jobRunner) {
    this.database = database;
    this.live = live;
    this.jobs = jobs;

    jobRunner.onJob(QUEUES.announceShops, ({ shopIds }) => this.announce(shopIds));
  }

  queue(manager, shopIds) {
    return this.jobs.send(manager, QUEUES.announceShops, { shopIds });
  }

  async announce(shopIds) {
    const shops = await this.database.manager.findBy(Shop, { id: Any(shopIds) });
    for (const shop of shops) this.live.offerChanged(shop);
  }
}
