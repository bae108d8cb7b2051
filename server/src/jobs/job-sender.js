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
    const executeSql = async (text, values) => ({ rows: await manager.query(text, values) });
    await this.boss.send(queue.name, data, { ...options, db: { executeSql } });
  }
}
