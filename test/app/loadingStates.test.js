import { SECOND_MS } from '@hanip/rules';
import {
  button,
  customer,
  goOffline,
  goOnline,
  launchAtShop,
  launchAtTab,
  launchSignedIn,
  openTab,
  passTime,
  pins,
  press,
  records,
  screen,
  tapPin,
  traffic,
} from './support';

let shop;

// The account and its visits are fetched ahead, so a screen has to wait only if that failed.
async function withNothingFetchedAhead(approach) {
  const calls = ['GET /me', 'GET /visits', 'GET /visits/:id'];
  calls.forEach((call) => traffic.fail(call));
  await approach();
  calls.forEach((call) => traffic.mend(call));
}

// `approach` stops one step short of the screen, and `open` takes that step.
const SCREENS = [
  {
    name: 'Shop Detail',
    call: 'GET /shops/:id',
    approach: launchSignedIn,
    open: () => tapPin(shop),
    content: 'Get directions',
  },
  {
    name: 'Reward',
    call: 'GET /visits/:id',
    approach: () => withNothingFetchedAhead(() => launchAtShop(shop)),
    open: () => press('Show my reward'),
    content: 'Show this code to the staff',
  },
  {
    name: 'Write Review',
    call: 'GET /visits/:id',
    approach: () => withNothingFetchedAhead(() => launchAtShop(shop)),
    open: () => press('Edit review'),
    content: 'How was it?',
  },
  {
    name: 'Bookmarks',
    call: 'GET /bookmarks',
    approach: launchSignedIn,
    open: () => openTab('Bookmarks'),
    content: 'offering now',
  },
  {
    name: 'History',
    call: 'GET /visits',
    approach: () => withNothingFetchedAhead(launchSignedIn),
    open: () => openTab('History'),
    content: 'Americano · Today, 2:30 PM',
  },
  {
    name: 'Settings',
    call: 'GET /me',
    approach: () => withNothingFetchedAhead(launchSignedIn),
    open: () => press('Settings'),
    content: 'Bagel Fan',
  },
];

beforeEach(() => {
  shop = records.addOfferingShop();
  customer.bookmarks.add(shop);
  records.addReview(records.addVisit(customer, shop));
});

describe.each(SCREENS)('$name', ({ call, approach, open, content }) => {
  beforeEach(approach);

  test('shows that it is loading', async () => {
    traffic.hold(call);

    await open();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('gives up after 10 s with a retry message', async () => {
    traffic.hold(call);
    await open();

    await passTime(10 * SECOND_MS);

    expect(screen.getByText("We couldn't reach Hanip. Please try again.")).toBeOnTheScreen();
  });

  test('loads on a second try after a failure', async () => {
    traffic.fail(call);
    await open();
    traffic.mend(call);

    await press('Try again');

    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  test('says so when it is opened offline', async () => {
    await goOffline();

    await open();

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });

  test('loads by itself once the connection is back', async () => {
    await goOffline();
    await open();

    await goOnline();

    expect(screen.getByText(content)).toBeOnTheScreen();
  });
});

test('the map loads on a second try after a failure', async () => {
  traffic.fail('GET /shops');
  await launchSignedIn();
  traffic.mend('GET /shops');

  await press('Try again');

  expect(pins()).toEqual(['Corner Cafe, Americano']);
});

test('a shop stays usable when only its reviews fail to load', async () => {
  traffic.fail('GET /shops/:id/reviews');

  await launchAtShop(shop);

  expect(button('Verify Visit')).toBeEnabled();
  expect(button('Try again')).toBeEnabled();
});

test.each([
  ['Shop Detail', () => launchAtShop(shop)],
  ['Bookmarks', () => launchAtTab('Bookmarks')],
  ['History', () => launchAtTab('History')],
])('%s keeps what it has under a stale banner when the phone goes offline', async (_name, open) => {
  await open();

  await goOffline();

  expect(screen.getByText('Corner Cafe')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. This may be out of date.")).toBeOnTheScreen();
});
