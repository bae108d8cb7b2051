import { comingRun } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { isUniqueViolation } from '../database/database-errors.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { OffersService } from './offers.service.js';
import { Slot } from './slot.entity.js';

// Starts the offers of the weekly quiet hours.
@Injectable()
@Dependencies(DataSource, OffersService, JobRunner)
export class QuietHoursStarter {
  constructor(database, offers, jobRunner) {
    this.slots = database.getRepository(Slot);
    this.offers = offers;

    jobRunner.everyMinute(QUEUES.startQuietHours, () => this.startDueSlots());
  }

  async startDueSlots() {
    const dueSlots = await this.slots.findBy({ dueAt: LessThanOrEqual(new Date()) });
    for (const slot of dueSlots) {
      const run = comingRun(slot);
      const hasStarted = run.startsAt <= new Date() && (await this.tryToStart(slot, run));
      const nextRun = hasStarted ? comingRun(slot, run.endsAt) : run;
      await this.slots.update(slot.id, { dueAt: nextRun.startsAt });
    }
  }

  async tryToStart({ shopId, menuItemId, quantity }, { startsAt, endsAt }) {
    try {
      await this.offers.start(
        { id: shopId },
        { menuItemId, quantity, endsAt, scheduledFor: startsAt },
      );
      return true;
    } catch (error) {
      // The database allows one offer a run. This run has had its offer, and it was ended early.
      if (isUniqueViolation(error)) return true;
      // The shop can't start one now, perhaps because another is on. The slot stays due.
      if (error instanceof ApiError) return false;
      throw error;
    }
  }
}
