import { DAY_MS, HOUR_MS, SECOND_MS } from '@hanip/rules';
import {
  GANGNAM,
  JEJU,
  customer,
  fill,
  fire,
  fromNow,
  goOffline,
  goOnline,
  heading,
  launchSignedIn,
  metresNorth,
  panTo,
  passTime,
  phone,
  press,
  records,
  rows,
  screen,
  tap,
  traffic,
} from './support';

const FIELD = 'Search shops and free items';

function addPlanningShop(changes, next) {
  const shop = records.addShop(changes);
  records.planOffer(shop, next);
  return shop;
}

async function launchAtSearch() {
  await launchSignedIn();
  await press(FIELD);
}

async function searchFor(text) {
  await fill(FIELD, text);
  await passTime(SECOND_MS);
}

const names = () => rows('search-row').map(([name]) => name);

describe('before typing', () => {
  test('what is coming up comes first, and then every shop', async () => {
    records.addShop({ name: 'Crumb', category: 'dessert', ...metresNorth(100) });
    addPlanningShop({ name: 'Butter Lane', ...metresNorth(200) }, { serviceItemName: 'Scone' });

    await launchAtSearch();

    expect(heading('Coming up nearby')).toBeOnTheScreen();
    expect(rows('search-row')).toEqual([
      ['Butter Lane', 'Scone', 'Tomorrow 2:30 PM', '200 m'],
      ['Crumb', 'Dessert · no offer planned', '100 m'],
      ['Butter Lane', 'Scone', 'Tomorrow 2:30 PM', '200 m'],
    ]);
  });

  test('an offering shop shows its next offer above, and its present one below', async () => {
    records.planOffer(records.addOfferingShop(metresNorth(50)), { startsAt: fromNow(6 * DAY_MS) });

    await launchAtSearch();

    expect(rows('search-row')).toEqual([
      ['Corner Cafe', 'Americano', 'Mon, Mar 16, 2:30 PM', '50 m'],
      ['Corner Cafe', 'Americano until 3:30 PM', 'offering now', '50 m'],
    ]);
  });

  test('a long list of what is coming up unfolds', async () => {
    for (const hours of [1, 2, 3, 4, 5]) {
      addPlanningShop(
        { name: `In ${hours}`, ...metresNorth(hours) },
        { startsAt: fromNow(hours * HOUR_MS) },
      );
    }
    await launchAtSearch();
    expect(names()[4]).toBe('In 1');

    await press('Show all 5');

    expect(names()[4]).toBe('In 5');
  });

  test("a bookmark shows on both of a shop's rows", async () => {
    const shop = addPlanningShop();
    await launchAtSearch();
    traffic.hold('GET /shops/search');
    traffic.hold('GET /shops/upcoming');

    await tap(screen.getAllByRole('button', { name: 'Bookmark' })[0]);

    expect(customer.bookmarks).toContain(shop);
    expect(screen.getAllByRole('button', { name: 'Remove bookmark' })).toHaveLength(2);
  });

  test('the end of the list fetches more shops', async () => {
    for (let count = 0; count < 25; count += 1) records.addShop();
    await launchAtSearch();

    await fire(screen.getByTestId('search-results'), 'endReached');

    expect(traffic.to('GET /shops/search').at(-1).query).toMatchObject({
      lat: '37.5563',
      cursor: '20',
    });
  });

  test("without a position, shops are listed from the map's centre", async () => {
    records.addShop({ name: 'In Gangnam', ...GANGNAM });
    records.addShop({ name: 'In Hongdae' });
    phone.locationAccess = { status: 'denied', canAskAgain: false };
    await launchSignedIn();
    await panTo(GANGNAM);

    await press(FIELD);

    expect(names()).toEqual(['In Gangnam', 'In Hongdae']);
  });

  describe('in a closed region', () => {
    beforeEach(async () => {
      addPlanningShop();
      phone.position = { ...phone.position, ...JEJU };
      await launchAtSearch();
    });

    test('a notice says that it is closed', () => {
      expect(screen.getByText("Service isn't available in this area yet.")).toBeOnTheScreen();
    });

    test('See Hongdae lists the offers there', async () => {
      await press('See Hongdae');

      expect(heading('Coming up nearby')).toBeOnTheScreen();
    });
  });

  test('a skeleton shows until both lists have come', async () => {
    records.addShop();
    traffic.hold('GET /shops/upcoming');

    await launchAtSearch();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(names()).toEqual([]);
  });

  test('one retry mends both lists', async () => {
    const calls = ['GET /shops/search', 'GET /shops/upcoming'];
    addPlanningShop();
    calls.forEach((call) => traffic.fail(call));
    await launchAtSearch();
    calls.forEach((call) => traffic.mend(call));

    await press('Try again');

    expect(names()).toHaveLength(2);
  });
});

describe('typing', () => {
  beforeEach(async () => {
    records.addShop({ name: '골목 카페' });
    addPlanningShop({ name: 'Butter Lane' }, { serviceItemName: 'Salt bread' });
    await launchAtSearch();
  });

  test('leaves only the shops that match', async () => {
    await searchFor('salt');

    expect(names()).toEqual(['Butter Lane']);
  });

  test('leads to the shop', async () => {
    await searchFor('salt');

    await press(/Butter Lane/);

    expect(heading('Butter Lane')).toBeOnTheScreen();
  });

  test('asks once for a word that is composed quickly', async () => {
    traffic.forget();

    for (const step of ['ㅋ', '카', '캎']) await fill(FIELD, step);
    await searchFor('카페');

    expect(traffic.to('GET /shops/search').map(({ query }) => query.q)).toEqual(['카페']);
  });

  test('keeps the last shops on the screen while the next are fetched', async () => {
    await searchFor('but');
    traffic.hold('GET /shops/search');

    await searchFor('butter');

    expect(names()).toEqual(['Butter Lane']);
  });

  test('says when nothing matches', async () => {
    await searchFor('pizza');

    expect(screen.getByText('No shop or free item matches that.')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await searchFor('pizza');

    await press('Clear the search');
    await passTime(SECOND_MS);

    expect(heading('All shops nearby')).toBeOnTheScreen();
  });

  test('over 60 characters is refused without a call', async () => {
    traffic.forget();

    await searchFor('a'.repeat(61));

    expect(screen.getByText('Search with 60 characters or fewer.')).toBeOnTheScreen();
    expect(traffic.to('GET /shops/search')).toEqual([]);
  });

  describe('a new word offline', () => {
    beforeEach(async () => {
      await searchFor('salt');
      await goOffline();
      await searchFor('카페');
    });

    test("says offline in place of the last word's shops", () => {
      expect(screen.getByText("You're offline.")).toBeOnTheScreen();
      expect(names()).toEqual([]);
    });

    test('searches for it on reconnecting', async () => {
      await goOnline();

      expect(names()).toEqual(['골목 카페']);
    });
  });
});
