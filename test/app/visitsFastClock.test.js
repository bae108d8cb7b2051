import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  ago,
  button,
  customer,
  launchAtReward,
  launchAtScanner,
  launchAtTab,
  passTime,
  records,
  scanCodeOf,
  screen,
  server,
} from './support';

describe.each([
  ['5 minutes', 5 * MINUTE_MS, /^Live 2:25:0\d PM$/],
  ['2 hours', 2 * HOUR_MS, /^Live 12:30:0\d PM$/],
])('on a phone whose clock is %s fast', (_case, fastByMs, liveClock) => {
  let shop;

  beforeEach(() => {
    server.clockBehindMs = fastByMs;
    shop = records.addOfferingShop();
  });

  test("a new reward shows its code, and the server's time", async () => {
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(screen.getByTestId('staff-code')).toBeOnTheScreen();
    expect(screen.getByText(liveClock)).toBeOnTheScreen();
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
