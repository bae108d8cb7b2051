import { SECOND_MS, VISIT_POSITION_KEPT_HOURS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';

const VISITS_PER_BATCH = 1000;
// A backlog is left to the next minutes' runs, so that it never keeps the database busy for long.
const RUN_MS = 10 * SECOND_MS;

// TypeORM can't limit an update. Locked visits are left for the next run, since waiting for them
// could deadlock with an account's deletion.
const BLANK_BATCH_SQL = `
  UPDATE visits SET lat = NULL, lng = NULL
  WHERE id = ANY(ARRAY(
    SELECT id FROM visits
    WHERE lat IS NOT NULL AND verified_at < now() - interval '${VISIT_POSITION_KEPT_HOURS} hours'
    ORDER BY verified_at LIMIT ${VISITS_PER_BATCH}
    FOR NO KEY UPDATE SKIP LOCKED
  ))`;

// Blanks where a customer stood, once the time for a dispute about the visit has passed.
@Injectable()
@Dependencies(DataSource, JobRunner)
export class PositionSweeper {
  constructor(database, jobRunner) {
    this.database = database;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.sweepPositions, () => this.blankOld());
  }

  async blankOld() {
    const stopAt = performance.now() + RUN_MS;
    while (performance.now() < stopAt) {
      const [, blankedCount] = await this.database.query(BLANK_BATCH_SQL);
      if (blankedCount < VISITS_PER_BATCH) return;
    }
  }
}
