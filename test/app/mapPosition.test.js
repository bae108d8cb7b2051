import { MAP_DEBOUNCE_MS } from '@hanip/rules';
import { Dimensions } from 'react-native';
import {
  GANGNAM,
  HONGDAE,
  JEJU,
  fire,
  launchSignedIn,
  leaveApp,
  panTo,
  passTime,
  phone,
  pins,
  press,
  readyMap,
  records,
  restart,
  returnToApp,
  screen,
  walkTo,
} from './support';

const DENIED = { status: 'denied', canAskAgain: false };
const PRECISE = { status: 'precise', canAskAgain: true };

function centredOn({ lat, lng }) {
  return expect.objectContaining({ latitude: lat, longitude: lng });
}

function map() {
  return screen.getByTestId('map');
}

describe('with location allowed', () => {
  beforeEach(() => walkTo(GANGNAM));

  test("the map shows the user's position", async () => {
    await launchSignedIn();

    expect(map()).toHaveProp('showsUserLocation', true);
  });

  test('the shops around the user load, though the map reports no move', async () => {
    records.addOfferingShop(GANGNAM);
    await launchSignedIn();

    await readyMap();
    await passTime(MAP_DEBOUNCE_MS);

    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });

  test.each([
    ['says it is ready again', () => readyMap()],
    ['sees the user walk on', () => walkTo(HONGDAE)],
  ])('the map centres on the user only once, though it %s', async (_case, event) => {
    await launchSignedIn();
    await readyMap();

    await event();

    expect(phone.animateToRegion.mock.calls).toEqual([[centredOn(GANGNAM)]]);
  });

  test('a position that comes late does not move a map that was touched', async () => {
    phone.position = null;
    await launchSignedIn();
    await readyMap();
    await fire(map(), 'touchStart');

    await walkTo(GANGNAM);

    expect(phone.animateToRegion).not.toHaveBeenCalled();
  });

  test('the locate button goes to where the user is now', async () => {
    await launchSignedIn();
    await readyMap();
    await walkTo(HONGDAE);

    await press('Go to my location');

    expect(phone.animateToRegion).toHaveBeenLastCalledWith(centredOn(HONGDAE));
  });

  test('the locate button says so while there is no position yet', async () => {
    phone.position = null;
    await launchSignedIn();

    await press('Go to my location');

    expect(screen.getByText('Still looking for your location.')).toBeOnTheScreen();
  });

  test('the map follows a user who travelled while the app was in the background', async () => {
    await launchSignedIn();
    await readyMap();
    await leaveApp();
    await walkTo(HONGDAE);

    await returnToApp();

    expect(phone.animateToRegion).toHaveBeenLastCalledWith(centredOn(HONGDAE));
  });

  test('the map does not follow them if they had panned away', async () => {
    await launchSignedIn();
    await readyMap();
    await panTo(JEJU);
    await leaveApp();
    await walkTo(HONGDAE);

    await returnToApp();

    expect(phone.animateToRegion.mock.calls).toEqual([[centredOn(GANGNAM)]]);
  });

  test('the position is not followed in the background', async () => {
    await launchSignedIn();
    expect(phone.listenerCount('position')).toBe(1);

    await leaveApp();

    expect(phone.listenerCount('position')).toBe(0);
  });
});

describe('on a short phone, whose map is wider than it is tall', () => {
  const usualWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...usualWindow, width: 375, height: 667 } }));
  afterAll(() => Dimensions.set({ window: usualWindow }));

  test('the locate button keeps the shops at its sides, though the map reports no move', async () => {
    records.addOfferingShop({ lng: HONGDAE.lng + 0.006 });
    await launchSignedIn();

    await press('Go to my location');
    await passTime(MAP_DEBOUNCE_MS);

    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });
});

describe('with location denied', () => {
  beforeEach(() => {
    phone.locationAccess = DENIED;
  });

  describe('at a first launch', () => {
    beforeEach(launchSignedIn);

    test('the map opens on Hongdae', () => {
      expect(map()).toHaveProp('initialRegion', centredOn({ lat: 37.5563, lng: 126.9236 }));
    });

    test('a banner says why the map is there', () => {
      expect(screen.getByText('Location is off, so the map starts in Hongdae.')).toBeOnTheScreen();
    });
  });

  describe('at a later launch', () => {
    beforeEach(async () => {
      await launchSignedIn();
      await panTo(GANGNAM);
      await restart();
    });

    test('the map opens on the last area viewed', () => {
      expect(map()).toHaveProp('initialRegion', centredOn(GANGNAM));
    });

    test('a banner says why the map is there', () => {
      expect(
        screen.getByText('Location is off, so this is the last area you viewed.'),
      ).toBeOnTheScreen();
    });
  });

  test.each(['Open settings', 'Go to my location'])(
    "%s leads to the phone's settings",
    async (name) => {
      await launchSignedIn();

      await press(name);

      expect(phone.device.links.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('the user is told where to go if the settings will not open', async () => {
    phone.device.links.openSettings.mockRejectedValue(new Error('No activity found'));
    await launchSignedIn();

    await press('Open settings');

    expect(screen.getByText("Open your phone's settings and find Hanip there.")).toBeOnTheScreen();
  });

  test("allowing it in the phone's settings takes effect on return", async () => {
    await launchSignedIn();
    await leaveApp();
    phone.locationAccess = PRECISE;

    await returnToApp();

    expect(screen.queryByText(/^Location is off/)).toBeNull();
    expect(map()).toHaveProp('showsUserLocation', true);
  });
});

test('the banner asks for location again once "allow once" has lapsed', async () => {
  phone.locationAccess = { status: 'undetermined', canAskAgain: true };
  phone.device.location.requestAccess.mockResolvedValue(PRECISE);
  await launchSignedIn();

  await press('Allow');

  expect(map()).toHaveProp('showsUserLocation', true);
});

test("with location services off, the banner leads to their switch, not the app's page", async () => {
  phone.locationAccess = { status: 'servicesOff', canAskAgain: true };
  await launchSignedIn();

  await press('Open settings');

  expect(phone.device.links.openLocationSettings).toHaveBeenCalledTimes(1);
});
