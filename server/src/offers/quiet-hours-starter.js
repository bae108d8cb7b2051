import { comingRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { LessThanOrEqual, MoreThan } from 'typeorm';
import { AppError } from '../common/errors.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { Offer } from './offer.entity.js';
import { OffersService } from './offers.service.js';
import { Slot } from './slot.entity.js';

// Starts the offers of the weekly quiet hours.
@Injectable()
@Dependencies(getRepositoryToken(Slot), OffersService, JobRunner)
export class QuietHoursStarter {
  constructor(slots, offers, jobRunner) {
    this.slots = slots;
    this.offers = offers;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.startQuietHours, () => this.startDueSlots());
  }

  async startDueSlots() {
    const dueSlots = await this.slots.findBy({ dueAt: LessThanOrEqual(new Date()) });
    for (const slot of dueSlots) {
      const run = comingRun(slot);
      const isHandled = run.startsAt <= new Date() && (await this.tryToStart(slot, run));
      const nextRun = isHandled ? comingRun(slot, run.endsAt) : run;
      await this.slots.update(slot.id, { dueAt: nextRun.startsAt });
    }
  }

  // A run is one week's occurrence of a slot. Gives false if it should be tried again.
  async tryToStart(slot, run) {
    try {
      await this.offers.changeAndAnnounce(slot.shopId, async (manager, shop) => {
        if (!(await needsOffer(manager, slot, run))) return;
        const { menuItemId, quantity } = slot;
        const offer = { menuItemId, quantity, endsAt: run.endsAt, scheduledUntil: run.endsAt };
        await this.offers.create(manager, shop, offer);
      });
      return true;
    } catch (error) {
      // The shop can't start an offer now, perhaps because another is on.
      if (error instanceof AppError) return false;
      throw error;
    }
  }
}

async function needsOffer(manager, slot, run) {
  const isStillInSchedule = await manager.existsBy(Slot, { id: slot.id });
  // Any run that overlaps counts as this one, so editing a slot's times doesn't start it again.
  const hasHadOffer = await manager.existsBy(Offer, {
    shopId: slot.shopId,
    scheduledUntil: MoreThan(run.startsAt),
  });
  return isStillInSchedule && !hasHadOffer;
}
