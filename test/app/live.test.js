import { MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  announce,
  announceOfferOf,
  customer,
  happen,
  launchAtReward,
  launchAtScanner,
  launchAtShop,
  launchAtTab,
  launchSignedIn,
  leaveApp,
  live,
  openTab,
  passTime,
  pins,
  records,
  releaseReplies,
  scanCodeOf,
  screen,
  traffic,
} from './support';

let shop;

function hearOfShop() {
  return happen(() => live.announceOfferOf(shop));
}

// The app may take a second to act on it.
async function announceOffers() {
  await hearOfShop();
  await passTime(SECOND_MS);
}

function handOver(visit) {
  Object.assign(visit, { status: 'redeemed', redeemedAt: new Date() });
}

beforeEach(() => {
  shop = records.addOfferingShop();
});

describe('on an untouched map', () => {
  beforeEach(launchSignedIn);

  test('a pin appears when an owner starts an offer', async () => {
    records.addOfferingShop({ name: 'Oven Door' });

    await announceOffers();

    expect(pins()).toEqual(['Corner Cafe, Americano', 'Oven Door, Americano']);
  });

  test('a pin changes with its offer, as a new marker, since one is drawn only once', async () => {
    const oldPin = screen.getByTestId('pin');
    records.startOffer(shop, { serviceItemName: 'Salt bread' });

    await announceOffers();

    expect(pins()).toEqual(['Corner Cafe, Salt bread']);
    expect(oldPin).not.toBeOnTheScreen();
  });

  test('a pin goes when its offer is ended', async () => {
    records.endOffer(shop);

    await announceOffers();

    expect(pins()).toEqual([]);
  });

  test('a row says how many are left of a capped offer', async () => {
    records.startOffer(shop, { quantity: 6 });

    await announceOffers();

    expect(screen.getByTestId('shop-row')).toHaveTextContent(/ · 6 left$/);
  });

  test('a burst of events causes at most one refetch a second', async () => {
    await passTime(2 * SECOND_MS);
    traffic.forget();

    for (let count = 0; count < 25; count += 1) {
      await hearOfShop();
      await passTime(100);
    }

    expect(traffic.to('GET /shops')).toHaveLength(3);
  });

  test('the last change of a burst is not missed', async () => {
    await passTime(2 * SECOND_MS);
    await announceOfferOf(shop);
    records.endOffer(shop);

    await announceOffers();

    expect(pins()).toEqual([]);
  });

  test('a slow reply still lands while events keep coming', async () => {
    traffic.hold('GET /shops');
    records.endOffer(shop);
    await announceOffers();
    traffic.fail('GET /shops');
    await announceOffers();

    await releaseReplies();

    expect(pins()).toEqual([]);
  });
});

test('a change made while an area is first loading is not missed', async () => {
  traffic.hold('GET /shops');
  await launchSignedIn();
  traffic.mend('GET /shops');
  records.addOfferingShop({ name: 'Oven Door' });
  await announceOffers();

  await releaseReplies();
  await passTime(SECOND_MS);

  expect(pins()).toEqual(['Corner Cafe, Americano', 'Oven Door, Americano']);
});

test('Shop Detail counts down what is left', async () => {
  records.startOffer(shop, { quantity: 7 });
  await launchAtShop(shop);
  shop.offer.remaining = 6;

  await announceOffers();

  expect(screen.getByText(/ · 6 left$/)).toBeOnTheScreen();
});

test('Reward turns to received when the staff mark it', async () => {
  const visit = records.addVisit(customer, shop);
  await launchAtReward();
  handOver(visit);

  await announce('visits:changed');

  expect(screen.getByText('Redeemed')).toBeOnTheScreen();
});

// The server announces only the offers in the map's area, so these tests announce nothing.
describe('for a shop that the map has left behind', () => {
  test('Shop Detail shows within 30 s that its offer has ended', async () => {
    await launchAtShop(shop);
    records.endOffer(shop);

    await passTime(30 * SECOND_MS);

    expect(screen.getByText('Not offering service now')).toBeOnTheScreen();
  });

  test('Bookmarks shows within 30 s that its offer has ended', async () => {
    customer.bookmarks.add(shop);
    await launchAtTab('Bookmarks');
    expect(screen.getByTestId('bookmark-row')).toHaveTextContent(/offering now/i);
    records.endOffer(shop);

    await passTime(30 * SECOND_MS);

    expect(screen.getByTestId('bookmark-row')).not.toHaveTextContent(/offering now/i);
  });

  test('Bookmarks does not refetch behind another tab', async () => {
    await launchAtTab('Bookmarks');
    await openTab('History');
    traffic.forget();

    await passTime(MINUTE_MS);

    expect(traffic.to('GET /bookmarks')).toEqual([]);
  });
});

describe('without the socket', () => {
  beforeEach(() => live.goDown());

  test('a visible map refetches every 30 s', async () => {
    await launchSignedIn();
    records.endOffer(shop);

    await passTime(29 * SECOND_MS);
    expect(pins()).toHaveLength(1);

    await passTime(SECOND_MS);
    expect(pins()).toEqual([]);
  });

  test.each([
    ['behind another tab', () => openTab('History')],
    ['in the background', leaveApp],
  ])('a map %s does not refetch', async (_place, hideMap) => {
    await launchSignedIn();
    await hideMap();
    traffic.forget();

    await passTime(MINUTE_MS);

    expect(traffic.to('GET /shops')).toEqual([]);
  });

  test('a visit is still verified', async () => {
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test('Reward still turns to received, within 10 s', async () => {
    const visit = records.addVisit(customer, shop);
    await launchAtReward();
    handOver(visit);

    await passTime(10 * SECOND_MS);

    expect(screen.getByText('Redeemed')).toBeOnTheScreen();
  });
});
