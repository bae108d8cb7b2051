import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { pendingShop } = stackForThisFile();

const MONDAY_AFTERNOON = { weekday: 1, start: '14:00', end: '16:00' };
const FRIDAY_NIGHT = { weekday: 5, start: '23:00', end: '01:00', quantity: 10 };

test("a saved schedule reads back in the week's order", async () => {
  const shop = await pendingShop();
  const menuItemId = shop.menuItem.id;

  await shop.requestSchedule([FRIDAY_NIGHT, MONDAY_AFTERNOON]).expect(200);

  expect(await shop.read('/schedule')).toEqual({
    slots: [
      { ...MONDAY_AFTERNOON, menuItemId, quantity: null },
      { ...FRIDAY_NIGHT, menuItemId },
    ],
  });
});

test.each([[[FRIDAY_NIGHT]], [[]]])('saving %j replaces the whole schedule', async (slots) => {
  const shop = await pendingShop();
  await shop.requestSchedule([MONDAY_AFTERNOON]);

  await shop.requestSchedule(slots);

  expect(await shop.read('/schedule')).toMatchObject({ slots });
});

test('overlapping slots are refused, and the last schedule stays', async () => {
  const shop = await pendingShop();
  await shop.requestSchedule([MONDAY_AFTERNOON]);

  const reply = await shop.requestSchedule([
    FRIDAY_NIGHT,
    { weekday: 6, start: '00:30', end: '02:00' },
  ]);

  expect(reply).toBeRefused(400, 'INVALID', { fields: { slots: 'slotsOverlap' } });
  expect(await shop.read('/schedule')).toMatchObject({ slots: [MONDAY_AFTERNOON] });
});

test("a menu item that a slot uses can't be deleted", async () => {
  const shop = await pendingShop();

  await shop.requestSchedule([MONDAY_AFTERNOON]);

  expect(await shop.owner.delete(shop.menuItemPath)).toBeRefused(409, 'ITEM_IN_USE');
});
