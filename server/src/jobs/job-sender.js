import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { createBoss } from './boss.js';

@Injectable()
@Dependencies(DataSource)
export class JobSender {
  constructor(database) {
    this.boss = createBoss(database);
  }

  onModuleInit() {
    return this.boss.start();
  }

  // The job is part of the manager's transaction: it exists only if that commits.
  async send(manager, queue, data = {}, options = {}) {
    await this.boss.send(queue.name, data, { ...options, db: connectionOf(manager) });
  }

  // The same for many jobs, in one query.
  async sendAll(manager, queue, dataOfEach) {
    const jobs = dataOfEach.map((data) => ({ name: queue.name, data }));
    await this.boss.insert(jobs, { db: connectionOf(manager) });
  }
}

function connectionOf(manager) {
  return { executeSql: async (text, values) => ({ rows: await manager.query(text, values) }) };
}
