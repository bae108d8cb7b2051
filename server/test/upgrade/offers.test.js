// These end the offer that the other upgrade tests read, so they have a stack of their own.
import { comingRun, DAY_MS, HOUR_MS, timeAfter } from '@hanip/rules';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { released } from '../support/released.js';
import { clockAt } from '../support/server.js';
import { upgradedStack } from './support.js';

const { as, jobs, relay, server } = upgradedStack();
const { cafe } = released.shops;
const cafePath = `/owner/shops/${cafe.id}`;
const owner = as('owner');

async function restartWith(settings) {
  await server.stop();
  await server.start(settings);
}

beforeEach(async () => {
  await bodyOf(owner.delete(`${cafePath}/session`));
});

test('a follower whom 1.0 alerted is not alerted again within 6 hours', async () => {
  const { menu } = await bodyOf(owner.get(cafePath));
  const offer = { menuItemId: menu[0].id, endsAt: timeAfter(new Date(), HOUR_MS) };

  await bodyOf(owner.post(`${cafePath}/session`, offer));

  await jobs.finished('send-alerts');
  expect(relay.delivered.map(({ data }) => data.body.shopId)).not.toContain(cafe.id);
});

test('quiet hours that 1.0 saved start their offer', async () => {
  const tuesdays = { weekday: 2, start: '15:00', end: '17:00' };
  const { startsAt, endsAt } = comingRun(tuesdays, timeAfter(new Date(), 8 * DAY_MS));
  const { settings } = server;
  onTestFinished(() => restartWith(settings));
  await restartWith({ ...settings, ...clockAt(startsAt.toISOString()) });

  await jobs.run('start-quiet-hours');

  const { session } = await bodyOf(owner.get(cafePath));
  expect(session).toMatchObject({ endsAt: endsAt.toISOString(), remaining: 5 });
});
