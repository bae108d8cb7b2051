import { DAY_MS, HOUR_MS, SHOP_TIME_ZONE, dateInSeoul, timeAfter } from '@hanip/rules';
import { letMidnightPass } from '../owner/support/seoul.js';
import { expect, test } from './support/test.js';

const SEOUL_CLOCK = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: SHOP_TIME_ZONE,
});

function thisTimeTomorrow() {
  const startsAt = timeAfter(new Date(), DAY_MS);
  return {
    weekday: new Date(dateInSeoul(startsAt)).getUTCDay(),
    start: SEOUL_CLOCK.format(startsAt),
    end: SEOUL_CLOCK.format(timeAfter(startsAt, HOUR_MS)),
  };
}

async function shopOfferingTomorrow(stack) {
  await letMidnightPass();
  const shop = await stack.offeringShop({ name: 'Butter Lane', menuItem: { name: 'Salt bread' } });
  await shop.endOffer();
  await shop.requestSchedule([thisTimeTomorrow()]).expect(200);
  return shop;
}

test("an empty map leads to tomorrow's offer", async ({ stack, phone }) => {
  await phone.openAs(await stack.signedInCustomer(), { at: await shopOfferingTomorrow(stack) });

  await phone.text('1 offer is coming up nearby').click();

  await expect(phone.part('search-row').first()).toContainText(/Butter Lane.*Salt bread.*Tomorrow/);
});

test('an offer that starts by itself alerts a follower', async ({ stack, phone }) => {
  const shop = await shopOfferingTomorrow(stack);
  const customer = await stack.signedInCustomer();
  await customer.bookmark(shop);
  await phone.openAs(customer, { at: shop });
  const pushTokens = () =>
    stack.database.query('SELECT FROM push_tokens WHERE user_id = $1', [customer.id]);
  await expect.poll(pushTokens).toHaveLength(1);

  await stack.age.quietHoursByADay(shop);
  await stack.age.offersOf(shop, DAY_MS);
  await stack.jobs.run('start-quiet-hours');
  await phone.tapAlert('Butter Lane is offering Salt bread now');

  await expect(phone.button('Verify Visit')).toBeEnabled();
});
