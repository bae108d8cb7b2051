import { DAY_MS, dateInSeoul, HOUR_MS, MINUTE_MS, slotsOverlap, timeAfter } from '@hanip/rules';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { inSeoul, SATURDAY } from '../offers/week.js';
import { clockAt } from '../support/server.js';
import { stackForThisFile } from '../support/vitest.js';
import { SEED } from './support/check.js';

// The scheduler runs once for every step of the clock.
vi.setConfig({ testTimeout: 5 * MINUTE_MS });

const SHOP_COUNT = 30;
// From Saturday to Monday, so that runs pass both midnight and the end of the week.
const WEEKDAYS = [6, 0, 1];
const START = inSeoul(SATURDAY, '00:00');
const DATES = WEEKDAYS.map((_, day) => dateInSeoul(timeAfter(START, day * DAY_MS)));
// Everything starts and ends on a step, so nothing can happen between two of them.
const STEP_HOURS = 2;
const STEPS_A_DAY = 24 / STEP_HOURS;
const STEP_COUNT = WEEKDAYS.length * STEPS_A_DAY;

const { approvedShop, jobs, server } = stackForThisFile(clockAt(START));

const timeAt = (step) => timeAfter(START, step * STEP_HOURS * HOUR_MS).toISOString();
const clockTimeAt = (step) => `${String((step * STEP_HOURS) % 24).padStart(2, '0')}:00`;

const anyLength = fc.constantFrom(1, 2, 3, 4);
const anySlot = fc
  .tuple(fc.constantFrom(...WEEKDAYS), fc.nat(STEPS_A_DAY - 1), anyLength)
  .map(([weekday, step, length]) => ({
    weekday,
    start: clockTimeAt(step),
    end: clockTimeAt(step + length),
  }));
const anyAct = fc.record({
  kind: fc.constantFrom('nothing', 'daysOff', 'start', 'end'),
  dates: fc.subarray(DATES, { maxLength: 2 }),
  length: anyLength,
});
const anyPlan = fc.record({
  slots: fc.array(anySlot, { minLength: 3, maxLength: 6 }).filter((slots) => !slotsOverlap(slots)),
  acts: fc.array(anyAct, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

async function actAsOwner(shop, { kind, dates, length }, step) {
  if (kind === 'daysOff') await shop.owner.put(`${shop.path}/days-off`, { dates }).expect(200);
  if (kind === 'start') await shop.requestOffer({ endsAt: timeAt(step + length) });
  if (kind === 'end') await shop.endOffer();
}

// Saving days off queues the job too, and none may be left to run after the clock has moved.
async function readAfterScheduler(shops) {
  await jobs.run('start-quiet-hours');
  await jobs.finished('start-quiet-hours');
  return Promise.all(shops.map((shop) => shop.read()));
}

function promisedFor(time, { next }) {
  return next.startsAt <= time ? next : null;
}

function startedAt(time, { session }) {
  if (session?.startedAt !== time) return null;
  const { serviceItemName, priceKrw, endsAt } = session;
  return { serviceItemName, priceKrw, startsAt: time, endsAt };
}

test('the scheduler starts what `next` said, and nothing else', async () => {
  const plans = fc.sample(anyPlan, { seed: SEED, numRuns: SHOP_COUNT });
  const shops = [];
  for (const { slots } of plans) {
    shops.push(await approvedShop());
    await shops.at(-1).requestSchedule(slots).expect(200);
  }
  let startCount = 0;

  for (let step = 0; step < STEP_COUNT; step += 1) {
    await Promise.all(shops.map((shop, index) => actAsOwner(shop, plans[index].acts[step], step)));
    const time = timeAt(step + 1);
    const promised = (await readAfterScheduler(shops)).map((shop) => promisedFor(time, shop));

    await server.moveClockTo(time);

    const started = (await readAfterScheduler(shops)).map((shop) => startedAt(time, shop));
    expect(started, time).toEqual(promised);
    startCount += started.filter(Boolean).length;
  }

  expect(startCount).toBeGreaterThan(SHOP_COUNT);
});
