import { expect, test } from 'vitest';
import { holdUpWrites } from '../faults/support/hold-up.js';
import { stackForThisFile } from '../support/vitest.js';

const JOB_CONNECTIONS = 4;

const { database, jobs, offeringShop, server, settingsWith, signedInCustomer } = stackForThisFile();

test('a visit is verified while a backlog of jobs is stuck in the database', async () => {
  const [customer, shop] = [await signedInCustomer(), await offeringShop()];
  const { body: detail } = await customer.get(`/shops/${shop.id}`);
  const job = { name: 'send-alerts', data: { offerId: detail.session.id } };
  const insert = await holdUpWrites(database, 'INSERT', 'sent_alerts');
  await jobs.boss.insert(Array(100).fill(job));
  await insert.reached(JOB_CONNECTIONS);

  const reply = await customer.verifyAt(shop);

  expect(reply.status).toBe(201);
});

test('a backlog of jobs is worked off without waiting for a poll', async () => {
  const job = { name: 'announce-shops', data: { shopIds: [] } };
  await server.stop();
  await jobs.boss.insert(Array(200).fill(job));

  const preload = new URL('../support/endless-sleep.js', import.meta.url);
  await server.start(settingsWith({ NODE_OPTIONS: `--import=${preload}` }));

  await expect.poll(() => jobs.boss.getQueueSize(job.name), { timeout: 60_000 }).toBe(0);
});
