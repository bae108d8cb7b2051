import { expect, onTestFinished, test } from 'vitest';
import { holdUpBatch } from '../faults/support/hold-up.js';
import { stackForThisFile } from '../support/vitest.js';
import { waitFor } from '../support/wait-for.js';

const { approvedShop, database, followerWithPhone, jobs, relay, startAnotherServer } =
  stackForThisFile();

test("an alert that is stuck at the relay doesn't hold up another shop's", async () => {
  const [stuckShop, otherShop] = [await approvedShop(), await approvedShop()];
  await followerWithPhone(stuckShop);
  const { pushToken } = await followerWithPhone(otherShop);
  const batch = holdUpBatch(relay);
  await stuckShop.startOffer();
  await batch.reached();

  await otherShop.startOffer();
  await relay.firstAlertTo(pushToken);

  expect(batch.isStillAwaited()).toBe(true);
  batch.release();
});

test("a new offer's alert is taken ahead of an older retry", async () => {
  const [failingShop, newShop] = [await approvedShop(), await approvedShop()];
  const { pushToken } = await followerWithPhone(failingShop);
  relay.tokenErrors.set(pushToken, 'max capacity reached');
  await failingShop.startOffer();
  await waitFor('a retry', () => relay.postedTo(pushToken).length > 1);
  const newOffer = await newShop.startOffer();
  relay.tokenErrors.delete(pushToken);
  await jobs.finished('send-alerts');

  // The retries and the new job fall due again together, where the server can't see them.
  const connection = await database.pool.connect();
  onTestFinished(() => connection.query('ROLLBACK').finally(connection.release));
  await connection.query('BEGIN');
  await connection.query(
    `UPDATE pgboss.job SET state = 'created'
     WHERE (data->>'retries')::int > 0 OR data->>'offerId' = $1`,
    [newOffer.id],
  );
  const executeSql = (sql, values) => connection.query(sql, values);
  const [first] = await jobs.boss.fetch('send-alerts', { db: { executeSql } });

  expect(first.data).toEqual({ offerId: newOffer.id });
});

test('a job that fails neither fails nor repeats the job fetched with it', async () => {
  const name = 'announce-shops';
  const [failing, sound] = [{ shopIds: ['not an id'] }, { shopIds: [] }];
  const jobWith = async (data) =>
    (await database.query('SELECT state, retry_count FROM pgboss.job WHERE data = $1', [data]))[0];

  await jobs.boss.insert([failing, sound].map((data) => ({ name, data })));
  await waitFor('a retry', async () => (await jobWith(failing)).retry_count > 0);

  expect(await jobWith(sound)).toEqual({ state: 'completed', retry_count: 0 });
});

test('the every-minute jobs run without being asked', async () => {
  const sql = `SELECT DISTINCT name FROM pgboss.job WHERE state = 'completed' AND data = '{}'`;

  // A server queues them as it starts, so the test needn't wait for the next minute.
  await startAnotherServer();

  await expect
    .poll(async () => (await database.query(sql)).map((job) => job.name), {
      timeout: 30_000,
    })
    .toEqual(
      expect.arrayContaining([
        'end-offers',
        'expire-visits',
        'start-quiet-hours',
        'sweep-accounts',
        'sweep-activity',
        'sweep-alerts',
        'sweep-location-uses',
        'sweep-photos',
        'sweep-positions',
        'sweep-problems',
        'unhide-reviews',
      ]),
    );
});
