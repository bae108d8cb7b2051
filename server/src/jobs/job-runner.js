import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS, SENT_MAIL_KEPT_HOURS } from '@hanip/rules';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { createBoss } from './boss.js';

const JOBS_AT_ONCE = 40;
const POLL_MS = SECOND_MS / 2;
const SHUTDOWN_MS = 30 * SECOND_MS;
// A mail's job holds its text, so the privacy policy says how long a finished job stays.
const FINISHED_JOB_KEPT_SECONDS = (SENT_MAIL_KEPT_HOURS * HOUR_MS) / SECOND_MS;

// Services register their jobs here in onModuleInit(). The server runs them; commands don't.
// pg-boss 10's own work() and schedule() are avoided: they don't await the query that completes a
// job, so a database outage would end the process.
@Injectable()
@Dependencies(DataSource)
export class JobRunner {
  logger = new Logger('Jobs');
  workers = [];
  loops = [];
  isStopping = false;

  constructor(database) {
    this.boss = createBoss(database, {
      supervise: true,
      maintenanceIntervalSeconds: 5,
      // pg-boss moves a finished job to its archive first, and deletes it from there.
      archiveCompletedAfterSeconds: FINISHED_JOB_KEPT_SECONDS / 2,
      deleteAfterSeconds: FINISHED_JOB_KEPT_SECONDS / 2,
    });
  }

  onJob(queue, handle) {
    this.workers.push({ queue, handle, concurrency: JOBS_AT_ONCE });
  }

  everyMinute(queue, handle) {
    this.workers.push({ queue, handle, concurrency: 1, isScheduled: true });
  }

  async start() {
    await this.boss.start();
    for (const worker of this.workers) {
      if (worker.isScheduled) this.schedule(worker.queue);
      this.loops.push(this.work(worker));
    }
  }

  // Every server queues the minute's job, and pg-boss keeps the first.
  async schedule(queue) {
    while (!this.isStopping) {
      const minute = Math.floor(Date.now() / MINUTE_MS);
      await this.boss
        .sendThrottled(queue.name, {}, {}, MINUTE_MS / SECOND_MS, String(minute))
        .catch((error) => this.logError(queue, error));
      await sleep(Math.max(0, (minute + 1) * MINUTE_MS - Date.now()));
    }
  }

  // Each job that ends makes room for the next at once, so a backlog waits neither for the poll nor
  // for a slow job.
  async work({ queue, handle, concurrency }) {
    const running = new Set();
    while (!this.isStopping) {
      const batchSize = concurrency - running.size;
      const jobs = batchSize > 0 ? await this.boss.fetch(queue.name, { batchSize }) : [];
      for (const job of jobs) {
        const run = this.run(queue, job, handle).finally(() => running.delete(run));
        running.add(run);
      }
      await Promise.race([...running, sleep(POLL_MS)]);
    }
    await Promise.all(running);
  }

  // A job whose outcome can't be stored expires, and is then run again.
  async run(queue, job, handle) {
    try {
      await handle(job.data);
      await this.boss.complete(queue.name, job.id);
    } catch (error) {
      this.logError(queue, error);
      // Only the message is stored, since a failed query's error carries its parameters.
      await this.boss
        .fail(queue.name, job.id, { message: error.message })
        .catch((storeError) => this.logError(queue, storeError));
    }
  }

  logError(queue, error) {
    this.logger.error(`${queue.name}: ${error.stack}`);
  }

  async beforeApplicationShutdown() {
    this.isStopping = true;
    await Promise.race([Promise.all(this.loops), sleep(SHUTDOWN_MS, null, { ref: false })]);
    await this.boss.stop();
  }
}
