import { describe, expect, test } from 'vitest';
import { inParallel } from '../support/parallel.js';
import { clockAt } from '../support/server.js';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, database, jobs, pendingShop, server, settingsWith, startAnotherServer } =
  stackForThisFile();

const SATURDAY = dateAfterNextSunday(6);
const SUNDAY = dateAfterNextSunday(7);
const MONDAY = dateAfterNextSunday(8);
const NEXT_MONDAY = dateAfterNextSunday(15);

// This starts while it is still Sunday in UTC.
const MONDAY_MORNING = { weekday: 1, start: '08:00', end: '10:00' };
const SATURDAY_NIGHT = { weekday: 6, start: '23:00', end: '01:00' };

function dateAfterNextSunday(days) {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() - date.getUTCDay() + 7 + days);
  return date.toISOString().split('T')[0];
}

function inSeoul(day, time) {
  return new Date(`${day}T${time}+09:00`).toISOString();
}

async function setClock(day, time) {
  const clock = clockAt(inSeoul(day, time));
  if (server.settings.FIXED_TIME === clock.FIXED_TIME) return;
  await server.stop();
  await server.start(settingsWith(clock));
}

async function shopWithSlot(slot) {
  const shop = await approvedShop();
  await shop.requestSchedule([slot]).expect(200);
  return shop;
}

async function offerAfterJob(shop) {
  await jobs.run('start-quiet-hours');
  const { session } = await shop.read();
  return session;
}

describe('a slot', () => {
  test('starts its offer when its time comes in Seoul', async () => {
    await setClock(MONDAY, '07:59');
    const shop = await shopWithSlot({ ...MONDAY_MORNING, quantity: 10 });
    expect(await offerAfterJob(shop)).toBeNull();

    await setClock(MONDAY, '08:00');

    expect(await offerAfterJob(shop)).toMatchObject({
      menuItemId: shop.menuItem.id,
      endsAt: inSeoul(MONDAY, '10:00'),
      remaining: 10,
    });
  });

  test('starts late after an outage', async () => {
    await setClock(SUNDAY, '12:00');
    const shop = await shopWithSlot(MONDAY_MORNING);

    await setClock(MONDAY, '09:59');

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(MONDAY, '10:00') });
  });

  test('is skipped after an outage that outlasts it', async () => {
    await setClock(SUNDAY, '12:00');
    const shop = await shopWithSlot(MONDAY_MORNING);

    await setClock(MONDAY, '10:00');

    expect(await offerAfterJob(shop)).toBeNull();
  });

  test.each([
    ['before', SATURDAY, '23:00'],
    ['after', SUNDAY, '00:30'],
  ])('across midnight may start %s it, and ends on the second day', async (_, day, time) => {
    await setClock(day, time);

    const shop = await shopWithSlot(SATURDAY_NIGHT);

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(SUNDAY, '01:00') });
  });

  test("waits for the owner's own offer to end", async () => {
    await setClock(MONDAY, '08:00');
    const shop = await approvedShop();
    const ownOffer = await shop.startOffer({ endsAt: inSeoul(MONDAY, '09:00') });
    await shop.requestSchedule([MONDAY_MORNING]);
    expect(await offerAfterJob(shop)).toEqual(ownOffer);

    await shop.endOffer();

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(MONDAY, '10:00') });
  });

  test("doesn't start in a pending shop", async () => {
    await setClock(MONDAY, '08:00');
    const shop = await pendingShop();

    await shop.requestSchedule([MONDAY_MORNING]).expect(200);

    expect(await offerAfterJob(shop)).toBeNull();
  });

  test('starts once with two servers running', async () => {
    await setClock(MONDAY, '07:59');
    const shops = await inParallel(30, () => shopWithSlot(MONDAY_MORNING));

    await Promise.all([
      setClock(MONDAY, '08:00'),
      startAnotherServer(clockAt(inSeoul(MONDAY, '08:00'))),
    ]);
    await inParallel(4, () => jobs.run('start-quiet-hours'));

    const offerCounts = await database.query(
      'SELECT count(*)::int FROM service_sessions WHERE shop_id = ANY($1) GROUP BY shop_id',
      [shops.map((shop) => shop.id)],
    );
    expect(offerCounts).toEqual(Array(30).fill({ count: 1 }));
  });
});

describe('a slot that the owner ended early', () => {
  async function endedEarly() {
    await setClock(MONDAY, '08:00');
    const shop = await shopWithSlot(MONDAY_MORNING);
    expect(await offerAfterJob(shop)).not.toBeNull();
    await shop.endOffer();
    return shop;
  }

  test('stays off', async () => {
    expect(await offerAfterJob(await endedEarly())).toBeNull();
  });

  test('stays off when the schedule is saved again', async () => {
    const shop = await endedEarly();

    await shop.requestSchedule([MONDAY_MORNING, SATURDAY_NIGHT]).expect(200);

    expect(await offerAfterJob(shop)).toBeNull();
  });

  test('starts again the next week', async () => {
    const shop = await endedEarly();

    await setClock(NEXT_MONDAY, '08:00');

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(NEXT_MONDAY, '10:00') });
  });
});
