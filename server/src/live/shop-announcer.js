import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { Any } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { Shop } from '../shops/shop.entity.js';
import { LiveGateway } from './live.gateway.js';

// Tells shops' own screens, and the maps around them, that those shops have changed.
@Injectable()
@Dependencies(getRepositoryToken(Shop), LiveGateway, JobSender, JobRunner)
export class ShopAnnouncer {
  constructor(shops, live, jobs, jobRunner) {
    this.shops = shops;
    this.live = live;
    this.jobs = jobs;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.onJob(QUEUES.announceShops, ({ shopIds }) => this.announce(shopIds));
  }

  // Through a job, because the operator's commands run in a process that has no sockets.
  announceOnCommit(manager, shopIds) {
    return this.jobs.send(manager, QUEUES.announceShops, { shopIds });
  }

  async announce(shopIds) {
    for (const shop of await this.shops.findBy({ id: Any(shopIds) })) this.live.offerChanged(shop);
  }
}
