import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { jobs, server, settingsWith } = stackForThisFile();

test('a backlog of jobs is worked off without waiting for a poll', async () => {
  const job = { name: 'announce-shops', data: { shopIds: [] } };
  await server.stop();
  await jobs.boss.insert(Array(200).fill(job));

  const preload = new URL('../support/endless-sleep.js', import.meta.url);
  await server.start(settingsWith({ NODE_OPTIONS: `--import=${preload}` }));

  await expect.poll(() => jobs.boss.getQueueSize(job.name), { timeout: 60_000 }).toBe(0);
});
