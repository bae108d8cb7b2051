import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  ago,
  button,
  customer,
  fromNow,
  goOffline,
  launchAtReward,
  launchAtScanner,
  launchAtTab,
  launchSignedIn,
  passTime,
  pins,
  records,
  scanCodeOf,
  screen,
  server,
} from './support';

// The phone's own clock reads 2:30 PM.
describe.each([
  ['5 minutes fast', 5 * MINUTE_MS, /^Live 2:25:0\d PM$/],
  ['2 hours fast', 2 * HOUR_MS, /^Live 12:30:0\d PM$/],
  ['2 hours slow', -2 * HOUR_MS, /^Live 4:30:0\d PM$/],
])('on a phone that is %s', (_clock, aheadMs, serverTime) => {
  beforeEach(() => {
    server.clockBehindMs = aheadMs;
  });

  test("a pin goes at its offer's end by the server's clock", async () => {
    records.addOfferingShop({ offer: { endsAt: fromNow(10 * SECOND_MS) } });
    await launchSignedIn();
    await goOffline();

    await passTime(8 * SECOND_MS);
    expect(pins()).toHaveLength(1);

    await passTime(4 * SECOND_MS);
    expect(pins()).toEqual([]);
  });

  test("a reward from History is live on the server's time", async () => {
    records.addVisit(customer, records.addOfferingShop());

    await launchAtReward();

    expect(screen.getByLabelText(/^Staff code/)).toBeOnTheScreen();
    expect(screen.getByText(serverTime)).toBeOnTheScreen();
  });
});

describe('on a phone that is fast by the whole life of a reward', () => {
  let shop;

  beforeEach(() => {
    server.clockBehindMs = 2 * HOUR_MS;
    shop = records.addOfferingShop();
  });

  test("a scan's reward is live on the server's time", async () => {
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(screen.getByTestId('staff-code')).toBeOnTheScreen();
    expect(screen.getByText(/^Live 12:30:0\d PM$/)).toBeOnTheScreen();
  });

  test('History offers a reward in its last minute', async () => {
    records.addVisit(customer, shop, { verifiedAt: ago(2 * HOUR_MS - MINUTE_MS) });

    await launchAtTab('History');

    expect(button('Show reward')).toBeOnTheScreen();
  });

  test('a reward still expires after 2 hours', async () => {
    records.addVisit(customer, shop, { verifiedAt: ago(2 * HOUR_MS - 5 * SECOND_MS) });
    await launchAtReward();

    await passTime(5 * SECOND_MS);

    expect(screen.getByText('Reward expired')).toBeOnTheScreen();
  });

  test('the wait for another visit is the true one', async () => {
    records.addRedeemedVisit(customer, shop, { verifiedAt: ago(2 * HOUR_MS) });
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(screen.getByRole('timer')).toHaveTextContent('04:00');
  });
});

test("a phone whose clock is on tomorrow still calls today's visit today's", async () => {
  server.clockBehindMs = 12 * HOUR_MS;
  records.addRedeemedVisit(customer, records.addOfferingShop(), { verifiedAt: ago(HOUR_MS) });

  await launchAtTab('History');

  expect(screen.getByText(/Today/)).toBeOnTheScreen();
});
