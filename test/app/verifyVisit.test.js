import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hanip/rules';
import { qrPayloadOf } from '../fake-server/queries';
import {
  HONGDAE,
  ago,
  button,
  customer,
  happen,
  heading,
  launchAtScanner,
  launchAtShop,
  metresNorth,
  openTab,
  passTime,
  phone,
  pins,
  press,
  records,
  scanCodeOf,
  screen,
  traffic,
  walkTo,
} from './support';

let shop;

beforeEach(() => {
  shop = records.addOfferingShop({ offer: { serviceItemName: 'Salt bread' } });
});

describe('at the shop', () => {
  test('one press opens the scanner', async () => {
    await launchAtShop(shop);

    await press('Verify Visit');

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
    expect(screen.getByText('Scan the code at Corner Cafe')).toBeOnTheScreen();
  });

  test("check 4: a scan leads to Reward, with the shop's free item", async () => {
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
    expect(heading('Salt bread')).toBeOnTheScreen();
  });

  test('check 4: History then lists the visit', async () => {
    await launchAtScanner(shop);
    await scanCodeOf(shop);

    await press('Close');
    await press('Back');
    await openTab('History');

    expect(button('Corner Cafe')).toHaveTextContent(/Salt bread · Today/);
  });

  test('a haptic confirms the visit', async () => {
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(phone.device.haptics.success).toHaveBeenCalledTimes(1);
  });

  test('a scan sends the code with the position', async () => {
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    const [{ body }] = traffic.to('POST /visits');
    expect(body).toEqual({
      shopId: shop.id,
      qrPayload: qrPayloadOf(shop),
      ...HONGDAE,
      accuracy: 10,
    });
  });

  test('five scan events in one tick send one request', async () => {
    await launchAtScanner(shop);
    const { onScan } = screen.getByTestId('scanner').props;

    await happen(() => Array(5).fill(qrPayloadOf(shop)).forEach(onScan));

    expect(traffic.to('POST /visits')).toHaveLength(1);
  });

  test('the screen says that it is checking while the reply is on its way', async () => {
    traffic.hold('POST /visits');
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(screen.getByText('Checking your visit…')).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  async function scanAfterVisit(sinceVisit) {
    records.addRedeemedVisit(customer, shop, { verifiedAt: ago(sinceVisit) });
    await launchAtScanner(shop);
    await scanCodeOf(shop);
  }

  test('check 5: 2 h after a visit, another is refused with 04:00 remaining', async () => {
    await scanAfterVisit(2 * HOUR_MS);

    expect(heading('You were here recently')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('04:00');
  });

  test('the time remaining counts down', async () => {
    await scanAfterVisit(2 * HOUR_MS);

    await passTime(MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('03:59');
  });

  test('the time remaining has its units beneath it', async () => {
    await scanAfterVisit(2 * HOUR_MS);

    expect(screen.getByText('hours')).toBeOnTheScreen();
    expect(screen.getByText('minutes')).toBeOnTheScreen();
  });

  test('at 00:00 the code can be scanned again', async () => {
    await scanAfterVisit(6 * HOUR_MS - 3 * SECOND_MS);
    await passTime(4 * SECOND_MS);
    expect(screen.getByRole('timer')).toHaveTextContent('00:00');

    await press('Scan again');
    await scanCodeOf(shop);

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test('the last seconds of the wait do not read as 00:00', async () => {
    await scanAfterVisit(6 * HOUR_MS - 10 * SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('00:01');
  });

  test('check 6: 500 m away is too far, and no visit is created', async () => {
    await walkTo(metresNorth(500));
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(heading('Too far away')).toBeOnTheScreen();
    expect(records.visits).toEqual([]);
  });

  test('after walking closer, trying again takes a new position', async () => {
    await walkTo(metresNorth(500));
    await launchAtScanner(shop);
    await scanCodeOf(shop);
    await walkTo(shop);

    await press('Try again');

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test("check 7: another shop's code is the wrong shop code", async () => {
    await launchAtScanner(shop);

    await scanCodeOf(records.addOfferingShop({ name: 'Oven Door' }));

    expect(heading('Wrong shop code')).toBeOnTheScreen();
    expect(records.visits).toEqual([]);
  });

  test('a wrong code that stays in view is not sent over and over', async () => {
    const otherShop = records.addShop();
    await launchAtScanner(shop);
    await scanCodeOf(otherShop);

    await scanCodeOf(otherShop);

    expect(traffic.to('POST /visits')).toHaveLength(1);
  });

  test('after a wrong code, the right one can be scanned', async () => {
    await launchAtScanner(shop);
    await scanCodeOf(records.addShop());

    await press('Scan again');
    await scanCodeOf(shop);

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test('an offer that has just ended is refused as ended', async () => {
    await launchAtScanner(shop);
    records.endOffer(shop);

    await scanCodeOf(shop);

    expect(heading('Service ended')).toBeOnTheScreen();
  });

  test('a customer who comes after the last item reads that it sold out', async () => {
    shop.offer.remaining = 1;
    await launchAtScanner(shop);
    shop.offer.remaining = 0;
    records.endOffer(shop);

    await scanCodeOf(shop);

    expect(heading('Sold out')).toBeOnTheScreen();
  });

  test('from an ended offer, the way leads to the other shops', async () => {
    records.addOfferingShop({ name: 'Oven Door' });
    await launchAtScanner(shop);
    records.endOffer(shop);
    await scanCodeOf(shop);

    await press('See other shops');

    expect(pins()).toEqual(['Oven Door, Americano']);
  });
});
