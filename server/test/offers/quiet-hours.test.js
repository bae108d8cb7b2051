import { describe, expect, test } from 'vitest';
import { inParallel, inTurn } from '../support/parallel.js';
import { clockAt } from '../support/server.js';
import { stackForThisFile } from '../support/vitest.js';
import {
  inSeoul,
  MONDAY,
  MONDAY_BRUNCH,
  MONDAY_MORNING,
  NEXT_MONDAY,
  SATURDAY,
  SATURDAY_NIGHT,
  SUNDAY,
} from './week.js';

const SHOPS_PER_BATCH = 100;

const {
  approvedShop,
  database,
  jobs,
  pendingShop,
  server,
  settingsWith,
  shopWithQuietHours,
  startAnotherServer,
} = stackForThisFile(clockAt(inSeoul(SUNDAY, '12:00')));

function setClock(day, time) {
  return server.moveClockTo(inSeoul(day, time));
}

async function stopServerUntil(day, time) {
  await server.stop();
  await server.start(settingsWith(clockAt(inSeoul(day, time))));
}

async function offerAfterJob(shop) {
  await jobs.run('start-quiet-hours');
  const { session } = await shop.read();
  return session;
}

describe('a slot', () => {
  test('starts nothing a minute early', async () => {
    await setClock(MONDAY, '07:59');

    const shop = await shopWithQuietHours([MONDAY_MORNING]);

    expect(await offerAfterJob(shop)).toBeNull();
  });

  test('starts its offer when its time comes in Seoul', async () => {
    await setClock(MONDAY, '07:59');
    const shop = await shopWithQuietHours([{ ...MONDAY_MORNING, quantity: 10 }]);
    await jobs.run('start-quiet-hours');

    await setClock(MONDAY, '08:00');

    expect(await offerAfterJob(shop)).toMatchObject({
      menuItemId: shop.menuItem.id,
      endsAt: inSeoul(MONDAY, '10:00'),
      remaining: 10,
    });
  });

  test('starts late after an outage', async () => {
    await setClock(SUNDAY, '12:00');
    const shop = await shopWithQuietHours([MONDAY_MORNING]);

    await stopServerUntil(MONDAY, '09:59');

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(MONDAY, '10:00') });
  });

  test('is skipped after an outage that outlasts it', async () => {
    await setClock(SUNDAY, '12:00');
    const shop = await shopWithQuietHours([MONDAY_MORNING]);

    await stopServerUntil(MONDAY, '10:00');

    expect(await offerAfterJob(shop)).toBeNull();
  });

  test.each([
    ['before', SATURDAY, '23:00'],
    ['after', SUNDAY, '00:30'],
  ])('across midnight may start %s it, and ends on the second day', async (_, day, time) => {
    await setClock(day, time);

    const shop = await shopWithQuietHours([SATURDAY_NIGHT]);

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(SUNDAY, '01:00') });
  });

  describe("that falls due during the owner's own offer", () => {
    async function shopOfferingUntilNine() {
      await setClock(MONDAY, '08:00');
      const shop = await approvedShop();
      await shop.startOffer({ endsAt: inSeoul(MONDAY, '09:00') });
      await shop.requestSchedule([MONDAY_MORNING]).expect(200);
      return shop;
    }

    test('leaves that offer alone', async () => {
      const shop = await shopOfferingUntilNine();

      expect(await offerAfterJob(shop)).toEqual(shop.offer);
    });

    test('starts once that offer has run out of time', async () => {
      const shop = await shopOfferingUntilNine();
      await jobs.run('start-quiet-hours');

      await setClock(MONDAY, '09:00');

      expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(MONDAY, '10:00') });
    });
  });

  test('starts late after the slot before was extended into it', async () => {
    await setClock(MONDAY, '08:00');
    const shop = await shopWithQuietHours([MONDAY_MORNING, MONDAY_BRUNCH]);
    await jobs.run('start-quiet-hours');
    const endsAt = inSeoul(MONDAY, '10:30');
    await shop.owner.patch(`${shop.path}/session`, { endsAt }).expect(200);

    await setClock(MONDAY, '10:30');

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(MONDAY, '12:00') });
  });

  test("doesn't start if the owner removes it just as the job has found it", async () => {
    await setClock(MONDAY, '08:00');
    const shop = await pendingShop();
    await shop.requestSchedule([MONDAY_MORNING]).expect(200);
    await jobs.finished('start-quiet-hours');
    // The job waits for the shop's row, and then finds the shop approved and its slot gone.
    const changesSql = `
      UPDATE shops SET status = 'approved' WHERE id = '${shop.id}';
      DELETE FROM slots WHERE shop_id = '${shop.id}'`;

    const offer = await database.forceRaceAt(changesSql, () => offerAfterJob(shop), 1);

    expect(offer).toBeNull();
  });

  test.each(['08:00', '08:15'])(
    'edited during its offer, to %s until noon, starts no second one',
    async (start) => {
      await setClock(MONDAY, '08:00');
      const shop = await shopWithQuietHours([MONDAY_MORNING]);
      await jobs.run('start-quiet-hours');
      await setClock(MONDAY, '08:30');
      await shop.requestSchedule([{ ...MONDAY_MORNING, start, end: '12:00' }]).expect(200);

      await setClock(MONDAY, '10:00');

      expect(await offerAfterJob(shop)).toBeNull();
    },
  );

  test("doesn't start in a pending shop", async () => {
    await setClock(MONDAY, '08:00');
    const shop = await pendingShop();

    await shop.requestSchedule([MONDAY_MORNING]).expect(200);

    expect(await offerAfterJob(shop)).toBeNull();
  });

  test('starts once with two servers running', async () => {
    await setClock(MONDAY, '07:59');
    const shops = await inParallel(30, () => shopWithQuietHours([MONDAY_MORNING]));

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
    const shop = await shopWithQuietHours([MONDAY_MORNING]);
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

  test.each([
    { start: '07:30' },
    { start: '07:59', end: '11:00' },
    { end: '09:00' },
    { quantity: 5 },
  ])('stays off when it is edited with %j', async (changes) => {
    const shop = await endedEarly();

    await shop.requestSchedule([{ ...MONDAY_MORNING, ...changes }]).expect(200);

    expect(await offerAfterJob(shop)).toBeNull();
  });

  test("doesn't hold back the day's next slot", async () => {
    const shop = await endedEarly();
    await shop.requestSchedule([MONDAY_MORNING, MONDAY_BRUNCH]).expect(200);

    await setClock(MONDAY, '10:00');

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(MONDAY, '12:00') });
  });

  test("doesn't hold back later hours that replace it", async () => {
    const shop = await endedEarly();
    await shop.requestSchedule([]).expect(200);
    await shop.requestSchedule([{ ...MONDAY_MORNING, start: '09:00' }]).expect(200);

    await setClock(MONDAY, '09:00');

    expect(await offerAfterJob(shop)).toMatchObject({ startedAt: inSeoul(MONDAY, '09:00') });
  });

  test('starts again the next week', async () => {
    const shop = await endedEarly();

    await setClock(NEXT_MONDAY, '08:00');

    expect(await offerAfterJob(shop)).toMatchObject({ endsAt: inSeoul(NEXT_MONDAY, '10:00') });
  });
});

test('one run of the job starts more shops than fit in a batch', async () => {
  await setClock(MONDAY, '07:59');
  const shops = await inTurn(SHOPS_PER_BATCH + 1, () => shopWithQuietHours([MONDAY_MORNING]));
  await setClock(MONDAY, '08:00');

  await jobs.run('start-quiet-hours');

  const sql = 'SELECT FROM service_sessions WHERE shop_id = ANY($1)';
  expect(await database.query(sql, [shops.map((shop) => shop.id)])).toHaveLength(shops.length);
});
