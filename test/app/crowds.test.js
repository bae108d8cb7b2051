import { EVENT_SPREAD_MS, SECOND_MS } from '@hanip/rules';
import {
  announceOfferOf,
  customer,
  GANGNAM,
  happen,
  launchAtScanner,
  launchAtShop,
  launchAtTab,
  launchSignedIn,
  live,
  passTime,
  pins,
  records,
  scanCodeOf,
  screen,
  traffic,
} from './support';

const BUSY = { status: 503, code: 'UNAVAILABLE', retryAfterSeconds: 1 };

let shop;
let random;

beforeEach(() => {
  shop = records.addOfferingShop();
  random = jest.spyOn(Math, 'random');
});

afterEach(() => random.mockRestore());

describe('when an offer changes', () => {
  test.each([
    ['the map', () => launchSignedIn()],
    ['Shop Detail', () => launchAtShop(shop)],
    ['Bookmarks', () => launchAtTab('Bookmarks')],
  ])("%s fetches nothing for a shop that it doesn't show", async (_screen, launch) => {
    await launch();
    traffic.forget();

    await announceOfferOf(records.addOfferingShop(GANGNAM));

    expect(traffic.requests).toEqual([]);
  });

  test('Bookmarks follows a shop that is off the map', async () => {
    const farShop = records.addOfferingShop(GANGNAM);
    customer.bookmarks.add(farShop);
    await launchAtTab('Bookmarks');
    records.endOffer(farShop);

    await announceOfferOf(farShop);

    expect(screen.getByTestId('bookmark-row')).not.toHaveTextContent(/offering now/i);
  });

  test.each([
    [0.25, 1],
    [0.75, 0],
  ])(
    'a phone that draws %d has fetched %i times half-way through the spread',
    async (draw, count) => {
      await launchSignedIn();
      traffic.forget();
      random.mockReturnValue(draw);

      await happen(() => live.announceOfferOf(shop));
      await passTime(EVENT_SPREAD_MS / 2);

      expect(traffic.to('GET /shops')).toHaveLength(count);
    },
  );
});

describe('when the server is busy', () => {
  test('a read is tried again by itself', async () => {
    traffic.fail('GET /shops', BUSY);
    await launchSignedIn();
    traffic.mend('GET /shops');

    await passTime(3 * SECOND_MS);

    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });

  test('a read waits as long as the server asks', async () => {
    traffic.fail('GET /shops', { ...BUSY, retryAfterSeconds: 5 });
    await launchSignedIn();
    traffic.forget();

    await passTime(4 * SECOND_MS);

    expect(traffic.to('GET /shops')).toEqual([]);
  });

  test.each([
    [0.25, 1],
    [0.75, 0],
  ])('a phone that draws %d has retried %i times after 2 s', async (draw, count) => {
    traffic.fail('GET /shops', BUSY);
    random.mockReturnValue(draw);
    await launchSignedIn();
    traffic.forget();

    await passTime(2 * SECOND_MS);

    expect(traffic.to('GET /shops')).toHaveLength(count);
  });

  test('a read is given up after four tries', async () => {
    traffic.fail('GET /shops/:id', BUSY);
    await launchAtShop(shop);

    await passTime(29 * SECOND_MS);

    expect(traffic.to('GET /shops/:id')).toHaveLength(4);
  });

  test('a change is never sent again by itself', async () => {
    await launchAtScanner(shop);
    traffic.fail('POST /visits', BUSY);

    await scanCodeOf(shop);
    await passTime(5 * SECOND_MS);

    expect(traffic.to('POST /visits')).toHaveLength(1);
  });
});
