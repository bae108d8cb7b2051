import { HOUR_MS, timeAfter } from '@hanip/rules';
import { expect, test } from 'vitest';
import { inSeoul, MONDAY } from '../offers/week.js';
import { clockAt } from '../support/server.js';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, followerWithPhone, jobs, relay, server } = stackForThisFile(
  clockAt(inSeoul(MONDAY, '07:00')),
);

test.each([
  ['07:59', false, 0],
  ['08:00', false, 1],
  ['20:59', false, 1],
  ['21:00', false, 0],
  ['21:00', true, 1],
])('at %s, a follower with nightAlerts %s gets %i alerts', async (time, nightAlerts, count) => {
  const now = inSeoul(MONDAY, time);
  await server.moveClockTo(now);
  const shop = await approvedShop();
  const follower = await followerWithPhone(shop);
  await follower.patch('/me', { nightAlerts });

  await shop.startOffer({ endsAt: timeAfter(now, HOUR_MS) });
  await jobs.finished('send-alerts');

  expect(relay.deliveredTo(follower.pushToken)).toHaveLength(count);
});
