import { MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  button,
  customer,
  getFix,
  goOffline,
  goOnline,
  happen,
  heading,
  launchAtScanner,
  launchAtShop,
  passTime,
  phone,
  press,
  records,
  releaseReplies,
  scanCodeOf,
  screen,
  tapAlert,
  traffic,
} from './support';
import { failConnections } from './support/wire';

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
});

test('check 11: in airplane mode, Verify Visit says offline and records nothing', async () => {
  await launchAtShop(shop);
  await goOffline();

  await press('Verify Visit');

  expect(heading("You're offline.")).toBeOnTheScreen();
  expect(records.visits).toEqual([]);
});

test('a scan made offline is not sent on reconnect', async () => {
  await launchAtScanner(shop);
  await goOffline();
  await scanCodeOf(shop);

  await goOnline();
  await passTime(MINUTE_MS);

  expect(traffic.to('POST /visits')).toEqual([]);
});

test('a scan made offline is not sent though its position comes after the reconnect', async () => {
  phone.position = null;
  await launchAtScanner(shop);
  await goOffline();
  await scanCodeOf(shop);
  await goOnline();

  await getFix();

  expect(traffic.to('POST /visits')).toEqual([]);
});

test('"You\'re offline." goes once the phone is connected again', async () => {
  await launchAtScanner(shop);
  await goOffline();
  await scanCodeOf(shop);

  await goOnline();

  expect(screen.queryByText("You're offline.")).toBeNull();
});

test('the scanner comes back on reconnect, though it went offline in mid-check', async () => {
  phone.position = null;
  await launchAtScanner(shop);
  await scanCodeOf(shop);
  await goOffline();
  await getFix();

  await goOnline();

  expect(screen.getByText('Scan the code at Corner Cafe')).toBeOnTheScreen();
});

test('once connected again, a new scan works', async () => {
  await launchAtScanner(shop);
  await goOffline();
  await scanCodeOf(shop);
  await goOnline();

  await scanCodeOf(shop);

  expect(screen.getByText('Visit verified')).toBeOnTheScreen();
});

test.each([
  ['as iOS reports it', () => passTime(10 * SECOND_MS)],
  ['as Android reports it', () => happen(() => failConnections('ERR_NETWORK'))],
])('a timeout while connected, %s, says retry and not offline', async (_case, timeOut) => {
  traffic.hold('POST /visits');
  await launchAtScanner(shop);
  await scanCodeOf(shop);

  await timeOut();

  expect(screen.getByText("We couldn't reach Hanip. Please try again.")).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});

test.each([
  ['an item', null],
  ['the last item', 1],
])(
  'after taking %s with the reply lost, Try again leads to the reward',
  async (_case, remaining) => {
    shop.offer.remaining = remaining;
    traffic.drop('POST /visits');
    await launchAtScanner(shop);
    await scanCodeOf(shop);
    traffic.mend('POST /visits');

    await press('Try again');

    expect(records.visits).toHaveLength(1);
    expect(screen.getByTestId('staff-code')).toHaveTextContent(records.visits[0].code);
  },
);

test('a refusal offers the reward that an earlier scan won', async () => {
  const visit = records.addVisit(customer, shop);
  await launchAtScanner(shop);
  await scanCodeOf(shop);

  await press('Show my reward');

  expect(screen.getByTestId('staff-code')).toHaveTextContent(visit.code);
});

test('a reply that comes after the scanner was closed still leads to the reward', async () => {
  traffic.hold('POST /visits');
  await launchAtScanner(shop);
  await scanCodeOf(shop);
  await press('Close');

  await releaseReplies();

  expect(button('Show my reward')).toBeOnTheScreen();
});

test('a reply that comes after an alert has opened another shop leaves the reward beneath it', async () => {
  traffic.hold('POST /visits');
  await launchAtScanner(shop);
  await scanCodeOf(shop);
  await tapAlert(records.addOfferingShop({ name: 'Butter Lane' }));

  await releaseReplies();
  await press('Back');

  expect(screen.getByTestId('staff-code')).toHaveTextContent(records.visits[0].code);
});
