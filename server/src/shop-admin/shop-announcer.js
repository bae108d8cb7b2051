import { Dependencies, Injectable } from '@nestjs/common';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { OffersService } from '../offers/offers.service.js';

// The operator's commands run in a process with no sockets, so a server announces their changes.
@Injectable()
@Dependencies(OffersService, JobSender, JobRunner)
export class ShopAnnouncer {
  constructor(offers, jobs, jobRunner) {
    this.jobs = jobs;

    jobRunner.onJob(QUEUES.announceShops, ({ shopIds }) => offers.announce(shopIds));
  }

  queue(manager, shopIds) {
    return this.jobs.send(manager, QUEUES.announceShops, { shopIds });
  }
}
