import { LOCATION_USE_KEPT_MONTHS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { unauthorized } from '../common/errors.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { isForeignKeyViolation } from '../database/database-errors.js';
import { olderThan } from '../database/older-than.js';
import { readPage } from '../database/pages.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { LocationUse } from './location-use.entity.js';

@Injectable()
@Dependencies(getRepositoryToken(LocationUse), RateLimitsService, JobRunner)
export class LocationUsesService {
  constructor(uses, rateLimits, jobRunner) {
    this.uses = uses;
    this.rateLimits = rateLimits;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.sweepLocationUses, () => this.deleteExpired());
  }

  // The map's calls don't say whether they are about the phone's position, so the app tells us.
  async recordNearby(userId) {
    await this.rateLimits.consume({ locationUsesPerAccount: userId });
    await this.record(userId, 'nearby');
  }

  async record(userId, purpose) {
    await this.uses.insert({ userId, purpose, usedAt: new Date() }).catch((error) => {
      const wasAccountDeleted = isForeignKeyViolation(error);
      throw wasAccountDeleted ? unauthorized() : error;
    });
  }

  findPage(userId, cursor) {
    const query = this.uses.createQueryBuilder('record').where({ userId });
    const present = ({ id, purpose, usedAt }) => ({ id, purpose, usedAt });
    return readPage(query, { newestBy: 'usedAt', cursor, present });
  }

  async deleteExpired() {
    await this.uses.delete({ usedAt: olderThan(`${LOCATION_USE_KEPT_MONTHS} months`) });
  }
}
