import { HOUR_MS, SECOND_MS } from '@hanip/rules';
import { ago, customer, fromNow, launchAtTab, passTime, records, screen } from './support';

beforeEach(() => {
  jest.setSystemTime(new Date(2026, 2, 10, 23, 59, 55));
});

test("at midnight, tomorrow's offer becomes today's", async () => {
  const shop = records.addShop();
  records.planOffer(shop, { startsAt: fromNow(10 * HOUR_MS) });
  customer.bookmarks.add(shop);
  await launchAtTab('Bookmarks');

  await passTime(5 * SECOND_MS);

  expect(screen.getByText('Today 9:59 AM')).toBeOnTheScreen();
});

test("at midnight, today's visit becomes yesterday's", async () => {
  records.addRedeemedVisit(customer, records.addOfferingShop(), { verifiedAt: ago(5 * HOUR_MS) });
  await launchAtTab('History');

  await passTime(5 * SECOND_MS);

  expect(screen.getByText(/Yesterday/)).toBeOnTheScreen();
});
