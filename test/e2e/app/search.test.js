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

test("with no offer on, a new customer finds tomorrow's, bookmarks it, and is alerted when it starts", async ({
  stack,
  phone,
}) => {
  await letMidnightPass();
  const shop = await stack.offeringShop({ name: 'Butter Lane', menuItem: { name: 'Salt bread' } });
  await shop.endOffer();
  await shop.requestSchedule([thisTimeTomorrow()]).expect(200);
  const customer = await stack.signedInCustomer();
  await phone.openAs(customer, { at: shop });
  await expect(phone.text('No shops are offering service here right now.')).toBeVisible();

  await phone.text('1 offer is coming up nearby').click();
  const row = phone.part('search-row').first();
  await expect(row).toContainText(/Butter Lane.*Salt bread.*Tomorrow/);
  await row.getByRole('button', { name: 'Bookmark', exact: true }).click();
  const phonesToAlert = () =>
    stack.database.query(
      'SELECT FROM bookmarks JOIN push_tokens USING (user_id) WHERE shop_id = $1',
      [shop.id],
    );
  await expect.poll(phonesToAlert).toHaveLength(1);

  await stack.age.quietHoursByADay(shop);
  await stack.age.offersOf(shop, DAY_MS);
  await stack.jobs.run('start-quiet-hours');
  await phone.tapAlert('Butter Lane is offering Salt bread now');

  await expect(phone.button('Verify Visit')).toBeEnabled();
});
