import { SECOND_MS } from '@hanip/rules';
import {
  GANGNAM,
  HONGDAE,
  JEJU,
  fromNow,
  heading,
  launchSignedIn,
  metresNorth,
  panTo,
  passTime,
  pins,
  records,
  releaseReplies,
  rows,
  screen,
  stopMapAt,
  tapPin,
  traffic,
} from './support';

const CLOSED = "Service isn't available in this area yet.";

describe('pins', () => {
  test('load though the map never sends a first region event', async () => {
    records.addOfferingShop();

    await launchSignedIn();

    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });

  test("show the shop's name and its free item", async () => {
    records.addOfferingShop({ name: 'Oven Door', offer: { serviceItemName: 'Salt bread' } });

    await launchSignedIn();

    expect(rows('pin')).toEqual([['Oven Door', 'Salt bread']]);
  });

  test('open Shop Detail', async () => {
    const shop = records.addOfferingShop();
    await launchSignedIn();

    await tapPin(shop);

    expect(heading('Corner Cafe')).toBeOnTheScreen();
  });

  test('check 2: go when the map is panned away, and are back within 1 s of its return', async () => {
    const shop = records.addOfferingShop();
    await launchSignedIn();

    await panTo(GANGNAM);
    expect(pins()).toEqual([]);

    await stopMapAt(shop);
    await passTime(900);
    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });

  test('check 3: go with the next query once the session has ended', async () => {
    const shop = records.addOfferingShop();
    records.addOfferingShop({ name: 'Oven Door' });
    await launchSignedIn();

    records.endOffer(shop);
    await panTo(metresNorth(20));

    expect(pins()).toEqual(['Oven Door, Americano']);
  });

  test('go by themselves when their time is up', async () => {
    records.addOfferingShop({ offer: { endsAt: fromNow(5 * SECOND_MS) } });
    await launchSignedIn();
    traffic.hold('GET /shops');

    await passTime(4 * SECOND_MS);
    expect(pins()).toHaveLength(1);

    await passTime(SECOND_MS);
    expect(pins()).toEqual([]);
  });

  test('keep their order when the server changes it, as native maps need', async () => {
    records.addOfferingShop({ name: 'South', ...metresNorth(-100) });
    records.addOfferingShop({ name: 'North', ...metresNorth(200) });
    await launchSignedIn();
    const orderBefore = rows('pin');

    await panTo(metresNorth(200));

    expect(rows('pin')).toEqual(orderBefore);
  });
});

describe('moving the map', () => {
  test('replaces the old pins with those of the new area', async () => {
    records.addOfferingShop();
    records.addOfferingShop({ name: 'Oven Door', ...GANGNAM });
    await launchSignedIn();

    await panTo(GANGNAM);

    expect(pins()).toEqual(['Oven Door, Americano']);
  });

  test('queries once, 300 ms after the last of several moves', async () => {
    await launchSignedIn();
    traffic.forget();

    for (const metres of [1000, 2000, 3000]) {
      await stopMapAt(metresNorth(metres));
      await passTime(270);
    }
    expect(traffic.to('GET /shops')).toHaveLength(0);

    await passTime(30);
    expect(traffic.to('GET /shops')).toHaveLength(1);
  });

  test('asks for at most 200 shops in the visible box', async () => {
    await launchSignedIn();

    await panTo({ lat: 37.5, lng: 127 }, { latitudeDelta: 0.5, longitudeDelta: 1 });

    const { query } = traffic.to('GET /shops').at(-1);
    expect(query).toEqual({ bbox: '126.5,37.25,127.5,37.75', limit: '200' });
  });

  test('asks for a valid box across the date line, where Android gives a negative span', async () => {
    await launchSignedIn();

    await panTo({ lat: 0, lng: 179 }, { latitudeDelta: 10, longitudeDelta: -350 });

    expect(traffic.to('GET /shops').at(-1).query.bbox).toBe('174,-5,180,5');
  });

  test('cancels the query for an area that was left', async () => {
    await launchSignedIn();
    traffic.forget();
    traffic.hold('GET /shops');

    await panTo(GANGNAM);
    await panTo(HONGDAE);

    expect(traffic.to('GET /shops')).toMatchObject([{ wasCutOff: true }, { wasCutOff: false }]);
  });

  test('never lets a slow reply for an old area replace a newer one', async () => {
    records.addOfferingShop({ name: 'Old Area', ...GANGNAM });
    records.addOfferingShop({ name: 'New Area', ...metresNorth(5000) });
    await launchSignedIn();
    traffic.hold('GET /shops');
    await panTo(GANGNAM);
    traffic.mend('GET /shops');
    await panTo(metresNorth(5000));

    await releaseReplies();

    expect(pins()).toEqual(['New Area, Americano']);
  });

  test('check 12: over a region that is not enabled, a banner says so', async () => {
    await launchSignedIn();

    await panTo(JEJU);

    expect(screen.getByText(CLOSED)).toBeOnTheScreen();
  });

  test('back into an open region takes that banner away', async () => {
    await launchSignedIn();
    await panTo(JEJU);

    await panTo(HONGDAE);

    expect(screen.queryByText(CLOSED)).toBeNull();
  });
});
