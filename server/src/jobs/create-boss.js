import { Logger } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { poolOf } from '../database/pool.js';

const logger = new Logger('Jobs');

export const WITHOUT_TIMERS = { supervise: false, schedule: false };

export function createBoss(database, options) {
  const executeSql = (text, values) => poolOf(database).query(text, values);
  const boss = new PgBoss({ db: { executeSql }, ...options });
  boss.on('error', (error) => logger.error(error.stack));
  return boss;
}
