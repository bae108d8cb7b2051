import { ACTIVITY_KEPT_YEARS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { olderThan } from '../database/older-than.js';
import { narrowTo, readPage } from '../database/pages.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { ActivityEntry } from './activity-entry.entity.js';

// Reads and purges Activity. Entries are written by an Actor.
@Injectable()
@Dependencies(getRepositoryToken(ActivityEntry), JobRunner)
export class ActivityService {
  constructor(entries, jobRunner) {
    this.entries = entries;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.sweepActivity, () => this.deleteExpired());
  }

  findPage({ subjectId, actorName, show }, cursor) {
    const query = this.entries.createQueryBuilder('entry');
    if (subjectId) query.andWhere({ subjectId });
    if (actorName) narrowTo(query, 'actorName', actorName);
    if (show === 'changes') query.andWhere({ isChange: true });
    return readPage(query, { newestBy: 'createdAt', cursor, present: (entry) => entry });
  }

  async deleteExpired() {
    await this.entries.delete({ createdAt: olderThan(`${ACTIVITY_KEPT_YEARS} years`) });
  }
}
