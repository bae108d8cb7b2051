import { expect, test } from 'vitest';
import { holdUpBatch } from '../faults/support/hold-up.js';
import { stackForThisFile } from '../support/vitest.js';
import { waitFor } from '../support/wait-for.js';

const { approvedShop, database, followerWithPhone, jobs, relay } = stackForThisFile();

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
        'sweep-alerts',
        'sweep-photos',
      ]),
    );
});
