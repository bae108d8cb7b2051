import { isOfferActive, SECOND_MS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { MoreThan } from 'typeorm';
import { Bookmark } from '../bookmarks/bookmark.entity.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { Offer } from '../offers/offer.entity.js';
import { PushRelay } from './push-relay.js';
import { PushTokensService } from './push-tokens.service.js';
import { SentAlertsService } from './sent-alerts.service.js';

const FOLLOWERS_PER_BATCH = 100;
// After this long a job leaves the rest to a new one, so that it outlasts no expiry or shutdown.
const JOB_MS = SECOND_MS;
const MAX_RETRIES_AFTER_FAILURE = 3;
const MAX_RETRY_DELAY_SECONDS = 30;

// Runs the job that OffersService queues with each new offer: it alerts the shop's followers, one
// batch at a time.
@Injectable()
@Dependencies(
  getRepositoryToken(Offer),
  getRepositoryToken(Bookmark),
  SentAlertsService,
  PushTokensService,
  PushRelay,
  JobSender,
  JobRunner,
)
export class AlertDispatcher {
  constructor(offers, bookmarks, sentAlerts, pushTokens, relay, jobs, jobRunner) {
    this.offers = offers;
    this.bookmarks = bookmarks;
    this.sentAlerts = sentAlerts;
    this.pushTokens = pushTokens;
    this.relay = relay;
    this.jobs = jobs;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.onJob(QUEUES.sendAlerts, (job) => this.run(job));
  }

  // A job is for the followers after lastBookmarkId, unless it names the bookmarkIds to try again.
  async run({ offerId, lastBookmarkId = 0, bookmarkIds, retries = 0 }) {
    const [offer] = await this.offers.find({ where: { id: offerId }, relations: { shop: true } });
    if (!isOfferActive(offer)) return;
    if (!bookmarkIds) return this.alertFollowers(offer, lastBookmarkId, retries);

    await this.retryLater(offer, await this.sendBatch(offer, bookmarkIds, retries), retries);
  }

  async alertFollowers(offer, lastBookmarkId, retries) {
    const stopAt = Date.now() + JOB_MS;
    while (Date.now() < stopAt) {
      const bookmarkIds = await this.findBookmarkIds(offer, lastBookmarkId);
      const unsent = await this.sendBatch(offer, bookmarkIds, 0);

      const isRelayDown = unsent.some(({ outcome }) => outcome === 'relayDown');
      if (isRelayDown) return this.queue(offer, { lastBookmarkId }, retries + 1);

      await this.retryLater(offer, unsent, 0);
      if (bookmarkIds.length < FOLLOWERS_PER_BATCH) return;
      lastBookmarkId = bookmarkIds.at(-1);
    }
    await this.queue(offer, { lastBookmarkId }, 0);
  }

  // Gives the alerts to try again. The batch is recorded before it is posted, so a crash may lose
  // it but can never double it.
  async sendBatch(offer, bookmarkIds, retries) {
    const alerts = await this.relay.send(offer, await this.sentAlerts.record(offer, bookmarkIds));

    const unsent = alerts.filter(({ outcome }) => shouldRetry(outcome, retries));
    await this.sentAlerts.delete(unsent);
    await this.pushTokens.remove(alerts.filter(({ outcome }) => outcome === 'deadToken'));
    return unsent;
  }

  async retryLater(offer, unsent, retries) {
    const bookmarkIds = unsent.map((alert) => alert.bookmarkId);
    if (bookmarkIds.length > 0) await this.queue(offer, { bookmarkIds }, retries + 1);
  }

  queue(offer, followers, retries) {
    const job = { offerId: offer.id, ...followers, retries };
    const startAfter = Math.min(2 * retries, MAX_RETRY_DELAY_SECONDS);
    // However many retries are due, a new offer's alert goes ahead of them.
    const priority = retries > 0 ? -1 : 0;
    return this.jobs.send(this.offers.manager, QUEUES.sendAlerts, job, { startAfter, priority });
  }

  async findBookmarkIds(offer, lastBookmarkId) {
    const bookmarks = await this.bookmarks.find({
      select: { id: true },
      where: { shopId: offer.shopId, id: MoreThan(lastBookmarkId) },
      order: { id: 'ASC' },
      take: FOLLOWERS_PER_BATCH,
    });
    return bookmarks.map((bookmark) => bookmark.id);
  }
}

// The relay's own troubles pass, so they are retried until the offer ends. A junk token's never do.
function shouldRetry(outcome, retries) {
  if (outcome === 'failed') return retries < MAX_RETRIES_AFTER_FAILURE;
  return outcome === 'overloaded' || outcome === 'relayDown';
}
