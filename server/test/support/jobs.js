import PgBoss from 'pg-boss';
import { waitFor } from './wait-for.js';

// Queues go by the names in src/jobs/queues.js, such as 'end-offers'.
export class Jobs {
  constructor(database) {
    this.database = database;
    const executeSql = (sql, values) => database.pool.query(sql, values);
    this.boss = new PgBoss({ db: { executeSql } });
  }

  // Has a server run a scheduled job now, and not at the next minute.
  async run(queue, data = {}) {
    const id = await this.boss.send(queue, data);
    if (!id) throw new Error(`There is no queue named ${queue}.`);

    await waitFor(`the ${queue} job`, async () => {
      const { state, output } = await this.boss.getJobById(queue, id);
      if (state === 'failed') throw new Error(`The ${queue} job failed: ${output.message}`);
      return state === 'completed';
    });
  }

  // Those that are running are first left to end.
  async discardAll() {
    await waitFor('the running jobs to end', async () => {
      await this.database.query(`DELETE FROM pgboss.job WHERE state <> 'active'`);
      return (await this.database.query('SELECT FROM pgboss.job')).length === 0;
    });
  }

  // Waits until the queue has nothing left to run or to retry.
  async finished(queue) {
    await waitFor(`the ${queue} queue to empty`, async () => {
      return (await this.boss.getQueueSize(queue, { before: 'completed' })) === 0;
    });
  }
}
