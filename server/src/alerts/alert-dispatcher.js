import { isOfferActive, SECOND_MS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, MoreThan } from 'typeorm';
import { Bookmark } from '../bookmarks/bookmark.entity.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { Offer } from '../offers/offer.entity.js';
import { PushRelay } from './push-relay.js';
import { PushTokensService } from './push-tokens.service.js';
import { SentAlertsService } from './sent-alerts.service.js';

const FOLLOWERS_PER_BATCH = 100;
// A large alert goes out in turns, so that it holds up no other shop's.
const TURN_MS = SECOND_MS;
const MAX_RETRY_DELAY_SECONDS = 30;

// Makes a pass over a shop's followers when an offer starts. If some alerts surely weren't
// delivered, it makes another pass later, for as long as the offer lasts.
@Injectable()
@Dependencies(DataSource, SentAlertsService, PushTokensService, PushRelay, JobSender, JobRunner)
export class AlertDispatcher {
  constructor(database, sentAlerts, pushTokens, relay, jobs, jobRunner) {
    this.manager = database.manager;
    this.sentAlerts = sentAlerts;
    this.pushTokens = pushTokens;
    this.relay = relay;
    this.jobs = jobs;

    jobRunner.onJob(QUEUES.sendAlerts, (progress) => this.takeTurn(progress));
  }

  async takeTurn({ offerId, pass = 1, lastBookmarkId = 0, needsRetry = false }) {
    const offer = await this.findOffer(offerId);
    if (!isOfferActive(offer)) return;

    const turnEndsAt = Date.now() + TURN_MS;
    while (Date.now() < turnEndsAt) {
      const bookmarks = await this.bookmarksAfter(offer, lastBookmarkId);
      const { someFailed, isRelayDown } = await this.alertFollowers(offer, bookmarks);
      needsRetry ||= someFailed;

      const isPassOver = isRelayDown || bookmarks.length < FOLLOWERS_PER_BATCH;
      if (isPassOver) {
        if (needsRetry) await this.queueNextPass(offerId, pass);
        return;
      }
      lastBookmarkId = bookmarks.at(-1).id;
    }

    const progress = { offerId, pass, lastBookmarkId, needsRetry };
    await this.jobs.send(this.manager, QUEUES.sendAlerts, progress);
  }

  // Claimed before it is posted: a crash may lose this batch, but can never double it.
  async alertFollowers(offer, bookmarks) {
    const followerIds = bookmarks.map((bookmark) => bookmark.userId);
    const alerts = await this.relay.send(offer, await this.sentAlerts.claim(offer, followerIds));

    const withOutcome = (outcome) => alerts.filter((alert) => alert.outcome === outcome);
    const undelivered = [...withOutcome('failed'), ...withOutcome('relayDown')];
    await this.sentAlerts.release(undelivered);
    await this.pushTokens.remove(withOutcome('deadToken'));

    return { someFailed: undelivered.length > 0, isRelayDown: withOutcome('relayDown').length > 0 };
  }

  queueNextPass(offerId, pass) {
    const startAfter = Math.min(2 * pass, MAX_RETRY_DELAY_SECONDS);
    return this.jobs.send(
      this.manager,
      QUEUES.sendAlerts,
      { offerId, pass: pass + 1 },
      { startAfter },
    );
  }

  findOffer(id) {
    return this.manager
      .createQueryBuilder(Offer, 'offer')
      .innerJoinAndMapOne('offer.shop', 'Shop', 'shop', 'shop.id = offer.shopId')
      .where({ id })
      .getOne();
  }

  bookmarksAfter(offer, bookmarkId) {
    return this.manager.find(Bookmark, {
      select: { id: true, userId: true },
      where: { shopId: offer.shopId, id: MoreThan(bookmarkId) },
      order: { id: 'ASC' },
      take: FOLLOWERS_PER_BATCH,
    });
  }
}
