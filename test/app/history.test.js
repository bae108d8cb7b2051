import { DAY_MS, HOUR_MS, SECOND_MS } from '@hanip/rules';
import {
  ago,
  customer,
  heading,
  launchAtReward,
  launchAtTab,
  launchSignedIn,
  passTime,
  press,
  pullToRefresh,
  records,
  rows,
  screen,
  scrollToEnd,
  traffic,
} from './support';

const REPORT = 'Report a problem';

function addOldVisits(count) {
  for (let days = 1; days <= count; days += 1) {
    const shop = records.addShop({ name: `Shop ${days}` });
    records.addRedeemedVisit(customer, shop, { verifiedAt: ago(days * DAY_MS) });
  }
}

test('check 1: a fresh account sees the empty message', async () => {
  await launchAtTab('History');

  expect(screen.getByText('Your verified visits will appear here.')).toBeOnTheScreen();
});

test('the empty screen leads to the map', async () => {
  await launchAtTab('History');

  await press('Find shops nearby');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('lists visits newest first, each with its status and the actions it allows', async () => {
  const shop = records.addShop();
  records.addVisit(customer, shop, { serviceItemName: 'Latte' });
  records.addVisit(customer, shop, {
    serviceItemName: 'Scone',
    verifiedAt: new Date(2026, 2, 5, 14, 30),
  });
  records.addRedeemedVisit(customer, shop, { serviceItemName: 'Mocha', verifiedAt: ago(DAY_MS) });

  await launchAtTab('History');

  expect(rows('visit-card')).toEqual([
    [
      'Corner Cafe',
      'Latte · Today, 2:30 PM',
      'Verified',
      '₩4,500',
      'Show reward',
      'Review',
      REPORT,
    ],
    ['Corner Cafe', 'Mocha · Yesterday, 2:30 PM', 'Redeemed', '₩4,500', 'Review', REPORT],
    ['Corner Cafe', 'Scone · Mar 5, 2:30 PM', 'Expired', '₩4,500', REPORT],
  ]);
});

test('keeps a review written in time open to editing after its visit expires', async () => {
  records.addReview(records.addVisit(customer, records.addShop(), { verifiedAt: ago(DAY_MS) }));

  await launchAtTab('History');

  expect(rows('visit-card')).toEqual([
    ['Corner Cafe', 'Americano · Yesterday, 2:30 PM', 'Expired', '₩4,500', 'Edit review', REPORT],
  ]);
});

test('offers no new review once the operator has removed one', async () => {
  records.addVisit(customer, records.addShop(), { reviewRemoved: true });

  await launchAtTab('History');

  expect(rows('visit-card')).toEqual([
    ['Corner Cafe', 'Americano · Today, 2:30 PM', 'Verified', '₩4,500', 'Show reward', REPORT],
  ]);
});

test('gives the year of a visit from another one', async () => {
  records.addRedeemedVisit(customer, records.addShop(), { verifiedAt: ago(365 * DAY_MS) });

  await launchAtTab('History');

  expect(screen.getByText('Americano · Mar 10, 2025, 2:30 PM')).toBeOnTheScreen();
});

test('adds up what was received', async () => {
  const shop = records.addShop();
  records.addRedeemedVisit(customer, shop, { verifiedAt: ago(DAY_MS) });
  records.addRedeemedVisit(customer, shop, { verifiedAt: ago(HOUR_MS) });

  await launchAtTab('History');

  expect(screen.getByText('₩9,000')).toBeOnTheScreen();
  expect(screen.getByText('2 items from 1 shop')).toBeOnTheScreen();
});

test('counts the rewards still to redeem on its tab', async () => {
  records.addVisit(customer, records.addShop());
  records.addVisit(customer, records.addShop());

  await launchSignedIn();

  expect(screen.getByRole('tab', { name: 'History, 2 rewards to redeem' })).toBeOnTheScreen();
});

test('stops counting a reward on its tab when its 2 hours are up', async () => {
  records.addVisit(customer, records.addShop(), { verifiedAt: ago(2 * HOUR_MS - 3 * SECOND_MS) });
  records.addVisit(customer, records.addShop());
  await launchSignedIn();

  await passTime(3 * SECOND_MS);

  expect(screen.getByRole('tab', { name: 'History, 1 reward to redeem' })).toBeOnTheScreen();
});

test('shows a visit as redeemed on the way back from its reward', async () => {
  records.addVisit(customer, records.addShop());
  await launchAtReward();
  await press('Mark received');

  await press('Close');

  expect(rows('visit-card')).toEqual([
    ['Corner Cafe', 'Americano · Today, 2:30 PM', 'Redeemed', '₩4,500', 'Review', REPORT],
  ]);
});

test('opens a shop that is no longer offering', async () => {
  records.addRedeemedVisit(customer, records.addShop());
  await launchAtTab('History');

  await press('Corner Cafe');

  expect(heading('Corner Cafe')).toBeOnTheScreen();
});

test('refreshes on a pull', async () => {
  await launchAtTab('History');
  records.addVisit(customer, records.addShop());

  await pullToRefresh();

  expect(rows('visit-card')).toHaveLength(1);
});

test('loads older visits on scroll', async () => {
  addOldVisits(21);
  await launchAtTab('History');

  await scrollToEnd();

  expect(screen.getByText('Shop 21')).toBeOnTheScreen();
});

test('offers to try again when older visits fail to load', async () => {
  addOldVisits(21);
  await launchAtTab('History');
  traffic.fail('GET /visits');
  await scrollToEnd();
  traffic.mend('GET /visits');

  await press('Try again');
  await scrollToEnd();

  expect(screen.getByText('Shop 21')).toBeOnTheScreen();
});
