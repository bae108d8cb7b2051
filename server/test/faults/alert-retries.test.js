import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { waitFor } from '../support/wait-for.js';
import { firstTry } from './support/followers.js';

const stack = stackForThisFile();
const { followerWithPhone, jobs, relay } = stack;

test('a phone with an unlisted error is given up after three retries', async () => {
  const { pushToken } = await firstTry(stack, 'SenderId mismatch');

  await jobs.finished('send-alerts');

  expect(relay.postedTo(pushToken)).toHaveLength(4);
});

test.each(['max capacity reached', 'golang-queue: maximum size limit reached'])(
  'an alert refused with "%s" is not given up after three retries',
  async (error) => {
    const { pushToken } = await firstTry(stack, error);
    await waitFor('three retries', () => relay.postedTo(pushToken).length === 4);

    relay.tokenErrors.delete(pushToken);

    await jobs.finished('send-alerts');
    expect(relay.deliveredTo(pushToken)).toHaveLength(1);
  },
);

test("a retry doesn't go through the shop's other followers", async () => {
  const { shop, pushToken } = await firstTry(stack, 'InternalServerError');
  const newcomer = await followerWithPhone(shop);

  relay.tokenErrors.delete(pushToken);

  await jobs.finished('send-alerts');
  expect(relay.deliveredTo(pushToken)).toHaveLength(1);
  expect(relay.postedTo(newcomer.pushToken)).toEqual([]);
});

test('a follower who turns alerts off before the retry is not alerted', async () => {
  const { follower, pushToken } = await firstTry(stack, 'max capacity reached');

  await follower.patch('/me', { notifyEnabled: false });
  relay.tokenErrors.delete(pushToken);

  await jobs.finished('send-alerts');
  expect(relay.deliveredTo(pushToken)).toEqual([]);
});
