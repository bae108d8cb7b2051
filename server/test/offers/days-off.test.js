import { DAY_MS, dateInSeoul, MAX_DAYS_OFF, timeAfter } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { clockAt } from '../support/server.js';
import { stackForThisFile } from '../support/vitest.js';
import {
  inSeoul,
  MONDAY,
  MONDAY_MORNING,
  NEXT_MONDAY,
  SATURDAY,
  SATURDAY_NIGHT,
  SUNDAY,
} from './week.js';

const { approvedShop, jobs, server } = stackForThisFile(clockAt(inSeoul(SATURDAY, '12:00')));
let shop;

beforeEach(async () => {
  await server.moveClockTo(inSeoul(SATURDAY, '12:00'));
  shop = await approvedShop();
});

function saveDaysOff(dates, knownDates) {
  return shop.owner.put(`${shop.path}/days-off`, { dates, knownDates });
}

async function readAfterJobAt(day, time) {
  await server.moveClockTo(inSeoul(day, time));
  await jobs.run('start-quiet-hours');
  return shop.read();
}

describe('saving days off', () => {
  test('keeps each coming day once, in order', async () => {
    await saveDaysOff([MONDAY, SATURDAY, MONDAY, '2020-01-01']).expect(200);

    expect(await shop.read('/days-off')).toEqual({ dates: [SATURDAY, MONDAY] });
  });

  test('replaces the earlier ones', async () => {
    await saveDaysOff([SUNDAY]);

    expect((await saveDaysOff([MONDAY])).body).toEqual({ dates: [MONDAY] });
  });

  test("from a page left open undoes nothing of another device's", async () => {
    const known = [SATURDAY, SUNDAY];
    await saveDaysOff([SUNDAY, MONDAY]);

    const { body } = await saveDaysOff([SATURDAY, NEXT_MONDAY], known);

    expect(body).toEqual({ dates: [MONDAY, NEXT_MONDAY] });
  });

  test.each(['2099-02-30', '2099-2-3', '2099-02-03T00:00:00Z'])('refuses %s', async (date) => {
    expect(await saveDaysOff([date])).toBeRefused(400, 'INVALID');
  });

  test('refuses one more than the limit, though they come in two calls', async () => {
    const days = Array.from({ length: MAX_DAYS_OFF }, (_, day) => timeAfter(MONDAY, day * DAY_MS));
    await saveDaysOff(days.map(dateInSeoul)).expect(200);

    const reply = await saveDaysOff([SUNDAY], []);

    expect(reply).toBeRefused(400, 'INVALID', { fields: { dates: 'tooManyDaysOff' } });
  });
});

describe('on a day off', () => {
  beforeEach(async () => {
    await shop.requestSchedule([MONDAY_MORNING]).expect(200);
    await saveDaysOff([MONDAY]).expect(200);
  });

  test('quiet hours start nothing', async () => {
    expect(await readAfterJobAt(MONDAY, '08:00')).toMatchObject({ session: null });
  });

  test('`next` is the week after', async () => {
    const { next } = await readAfterJobAt(MONDAY, '08:00');

    expect(next).toMatchObject({ startsAt: inSeoul(NEXT_MONDAY, '08:00') });
  });

  test('taking the day back starts the run that is under way', async () => {
    await readAfterJobAt(MONDAY, '08:30');

    await saveDaysOff([]);
    await jobs.finished('start-quiet-hours');

    expect((await shop.read()).session).toMatchObject({ endsAt: inSeoul(MONDAY, '10:00') });
  });

  test('an offer can still be started by hand', async () => {
    await server.moveClockTo(inSeoul(MONDAY, '08:00'));

    expect((await shop.requestOffer({ endsAt: inSeoul(MONDAY, '09:00') })).status).toBe(201);
  });
});

describe('a run that passes midnight', () => {
  beforeEach(async () => {
    await shop.requestSchedule([SATURDAY_NIGHT]).expect(200);
  });

  test('starts though the day that it ends on is off', async () => {
    await saveDaysOff([SUNDAY]);

    const { session } = await readAfterJobAt(SATURDAY, '23:00');

    expect(session).toMatchObject({ endsAt: inSeoul(SUNDAY, '01:00') });
  });

  test('stays off when days off are saved again after midnight', async () => {
    await saveDaysOff([SATURDAY]);
    await server.moveClockTo(inSeoul(SUNDAY, '00:10'));

    await saveDaysOff([MONDAY]);

    expect(await readAfterJobAt(SUNDAY, '00:11')).toMatchObject({ session: null });
  });
});
