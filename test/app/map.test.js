import { SECOND_MS } from '@hanip/rules';
import {
  GANGNAM,
  HONGDAE,
  fromNow,
  heading,
  launchSignedIn,
  metresNorth,
  openTab,
  panTo,
  passTime,
  phone,
  pins,
  press,
  records,
  releaseReplies,
  restart,
  rows,
  screen,
  stopMapAt,
  tapPin,
  traffic,
} from './support';

describe('pins', () => {
  test('load though the map never reports where it opened', async () => {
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

  describe('with no room for a label', () => {
    let crowdedOut;

    beforeEach(async () => {
      records.addOfferingShop();
      crowdedOut = records.addOfferingShop({ name: 'Oven Door', ...metresNorth(40) });
      await launchSignedIn();
    });

    test('are dots', () => {
      expect(screen.getByLabelText('Oven Door, Americano')).not.toHaveTextContent(/Oven Door/);
    });

    test('open Shop Detail too', async () => {
      await tapPin(crowdedOut);

      expect(heading('Oven Door')).toBeOnTheScreen();
    });
  });

  test('keep their labels when a nearer shop starts an offer beside them', async () => {
    records.addOfferingShop({ name: 'Oven Door', ...metresNorth(40) });
    await launchSignedIn();
    await panTo(HONGDAE);
    records.addOfferingShop();

    await panTo(metresNorth(-20));

    expect(screen.getByLabelText('Oven Door, Americano')).toHaveTextContent(/Oven Door/);
  });

  test('check 2: go when the map is panned away, and are back within 1 s of its return', async () => {
    const shop = records.addOfferingShop();
    await launchSignedIn();

    await panTo(GANGNAM);
    expect(pins()).toEqual([]);

    // The reply uses up what the app leaves of 900 ms, so one request must be enough.
    traffic.hold('GET /shops');
    await stopMapAt(shop);
    await passTime(900);
    await releaseReplies();
    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });

  test('check 3: go with the next query once the offer has ended', async () => {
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

  test('across the date line and restarting opens it there, with a positive span', async () => {
    await launchSignedIn();
    await panTo({ lat: 0, lng: 179 }, { latitudeDelta: 10, longitudeDelta: -350 });

    await restart();

    expect(screen.getByTestId('map').props.initialRegion).toMatchObject({
      longitude: 179,
      longitudeDelta: 10,
    });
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
});

describe('behind another screen', () => {
  const anyMap = () => screen.queryByTestId('map', { includeHiddenElements: true });

  test.each([
    ['android', 'is unmounted', false],
    ['ios', 'stays mounted', true],
  ])('the map on %s %s', async (platform, _outcome, isMounted) => {
    phone.device.platform = platform;
    await launchSignedIn();

    await press('Settings');

    expect(anyMap() !== null).toBe(isMounted);
  });

  test("Android's map comes back where it was left", async () => {
    phone.device.platform = 'android';
    await launchSignedIn();
    await panTo(GANGNAM);
    await openTab('History');

    await openTab('Map');

    expect(anyMap().props.initialRegion).toMatchObject({ latitude: GANGNAM.lat });
  });
});
