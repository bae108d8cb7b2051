import { cooldownAfterVisit } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AppError, notFound } from '../common/errors.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { ShopsService } from '../shops/shops.service.js';
import { whereRewardIsOpen, whereRewardIsOverdue } from './open-rewards.js';
import { Visit } from './visit.entity.js';

const NEWEST_FIRST = { verifiedAt: 'DESC' };

@Injectable()
@Dependencies(DataSource, ShopsService, LiveGateway, JobRunner)
export class VisitsService {
  constructor(database, shops, live, jobRunner) {
    this.database = database;
    this.shops = shops;
    this.live = live;

    jobRunner.everyMinute(QUEUES.expireVisits, () => this.expireOverdue());
  }

  findLatest(userId, shopId, manager = this.database.manager) {
    return manager.findOne(Visit, { where: { userId, shopId }, order: NEWEST_FIRST });
  }

  // Redeeming twice changes nothing, since the customer and the staff may both press.
  async redeem(whichVisit, redeemedBy) {
    const { manager } = this.database;
    const { affected } = await manager.update(
      Visit,
      { ...whichVisit, ...whereRewardIsOpen() },
      { status: 'redeemed', redeemedAt: new Date(), redeemedBy },
    );

    const visit = await manager.findOneBy(Visit, whichVisit);
    if (!visit) throw notFound();
    if (visit.status !== 'redeemed') throw new AppError('VISIT_EXPIRED', 'The reward has expired.');
    if (affected > 0) this.live.visitChanged(visit, await this.shops.get({ id: visit.shopId }));
  }

  async expireOverdue() {
    await this.database.manager.update(Visit, whereRewardIsOverdue(), { status: 'expired' });
  }

  // When the last of the customer's cooldowns ends, or null if none is running.
  async lastCooldownEnd(manager, userId) {
    const lastVisit = await manager.findOne(Visit, { where: { userId }, order: NEWEST_FIRST });
    return cooldownAfterVisit(lastVisit).cooldownEndsAt;
  }

  async anonymise(manager, userId) {
    await manager.update(Visit, { userId }, { userId: null, lat: null, lng: null });
  }
}
