import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { createBoss } from './create-boss.js';

// Modules register their jobs here. The server starts them; the operator's commands don't.
@Injectable()
@Dependencies(DataSource)
export class JobRunner {
  logger = new Logger('Jobs');
  workers = [];

  constructor(database) {
    this.boss = createBoss(database, {
      maintenanceIntervalSeconds: 5,
      cronMonitorIntervalSeconds: 5,
      cronWorkerIntervalSeconds: 2,
    });
  }

  onJob(queue, handle) {
    this.workers.push({ queue, handle, options: { pollingIntervalSeconds: 0.5, batchSize: 20 } });
  }

  everyMinute(queue, handle) {
    this.workers.push({ queue, handle, options: { pollingIntervalSeconds: 1 }, cron: '* * * * *' });
  }

  start() {
    this.starting = this.startWorkers();
    return this.starting;
  }

  async startWorkers() {
    await this.boss.start();
    for (const worker of this.workers) {
      const { queue, options, cron } = worker;
      await this.boss.work(queue.name, options, (jobs) => this.run(worker, jobs));
      if (cron) await this.boss.schedule(queue.name, cron);
    }
  }

  async run({ queue, handle }, jobs) {
    try {
      await Promise.all(jobs.map((job) => handle(job.data)));
    } catch (error) {
      this.logger.error(`${queue.name}: ${error.stack}`);
      // pg-boss stores what is thrown, and a failed query's error carries its parameters.
      throw new Error(error.message);
    }
  }

  async beforeApplicationShutdown() {
    await this.starting;
    await this.boss.stop();
  }
}
