import { MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  button,
  goOffline,
  goOnline,
  happen,
  heading,
  launchAtScanner,
  launchAtShop,
  leavePending,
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
  const findPosition = leavePending(phone.device.location.getPosition);
  await launchAtScanner(shop);
  await goOffline();
  await scanCodeOf(shop);
  await goOnline();

  await findPosition(phone.position);

  expect(traffic.to('POST /visits')).toEqual([]);
});

test('once connected again, a new scan works', async () => {
  await launchAtScanner(shop);
  await goOffline();
  await scanCodeOf(shop);
  await goOnline();

  await press('Scan again');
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

test('a verification whose reply is lost still leads to the reward', async () => {
  traffic.drop('POST /visits');
  await launchAtScanner(shop);
  await scanCodeOf(shop);
  traffic.mend('POST /visits');

  await press('Try again');
  await press('Show my reward');

  expect(records.visits).toHaveLength(1);
  expect(screen.getByTestId('staff-code')).toHaveTextContent(records.visits[0].code);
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
