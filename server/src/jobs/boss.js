import { Logger } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { poolOf } from '../database/pool.js';
import { QUEUES } from './queues.js';

export function createBoss(database, options) {
  const executeSql = (text, values) => poolOf(database).query(text, values);
  const boss = new PgBoss({ db: { executeSql }, supervise: false, schedule: false, ...options });
  return boss.on('error', (error) => new Logger('Jobs').error(error.stack));
}

// pg-boss silently drops a job sent to a queue that was never created.
export async function installQueues(database) {
  const boss = await createBoss(database).start();
  for (const queue of Object.values(QUEUES)) {
    await boss.createQueue(queue.name, queue);
    // createQueue leaves the options of a known queue as they were.
    await boss.updateQueue(queue.name, queue);
  }
  await boss.stop();
}
