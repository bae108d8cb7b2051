import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hanip/rules';
import { Dimensions } from 'react-native';
import {
  ago,
  button,
  customer,
  goOffline,
  goOnline,
  heading,
  launchAtReward,
  launchAtShop,
  passTime,
  press,
  queryButton,
  records,
  screen,
  tap,
  traffic,
} from './support';

const NOT_LIVE = 'Reconnecting. Staff need to see the clock running.';

let visit;

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => {
  // React Native's mock starts at 2, and this screen has another layout for large text.
  setFontScale(1);
  const verifiedAt = ago(10 * MINUTE_MS);
  visit = records.addVisit(customer, records.addOfferingShop(), { code: '0482', verifiedAt });
});

test('shows the item, the shop, the time and the staff code', async () => {
  await launchAtReward();

  expect(heading('Americano')).toBeOnTheScreen();
  expect(screen.getByText('Corner Cafe · Today, 2:20 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Staff code 0 4 8 2')).toHaveTextContent('0482');
  expect(screen.getByText('Valid until 4:20 PM')).toBeOnTheScreen();
});

describe('the code', () => {
  const CODE = 'Show this code to the staff';

  function topToBottom() {
    const isWanted = (text) => [CODE, visit.serviceItemName].includes(text);
    return screen
      .getAllByText(/\S/)
      .map((text) => text.props.children)
      .filter(isWanted);
  }

  test("stands below the item's name", async () => {
    await launchAtReward();

    expect(topToBottom()).toEqual(['Americano', CODE]);
  });

  test('comes first when the text is large', async () => {
    setFontScale(2);

    await launchAtReward();

    expect(topToBottom()).toEqual([CODE, 'Americano']);
  });

  test('comes first when the names are long', async () => {
    visit.serviceItemName = 'Salt bread with whipped butter and red bean paste';

    await launchAtReward();

    expect(topToBottom()).toEqual([CODE, visit.serviceItemName]);
  });
});

test('names the day when it is valid past midnight', async () => {
  jest.setSystemTime(new Date(2026, 2, 10, 23, 15));
  visit.verifiedAt = new Date();

  await launchAtReward();

  expect(screen.getByText('Valid until 1:15 AM tomorrow')).toBeOnTheScreen();
});

test('stays good after the offer has ended', async () => {
  records.endOffer(visit.shop);

  await launchAtReward();
  await press('Mark received');

  expect(visit.status).toBe('redeemed');
});

test('turns to expired by itself after 2 hours', async () => {
  visit.verifiedAt = ago(2 * HOUR_MS - 3 * SECOND_MS);
  await launchAtReward();

  await passTime(3 * SECOND_MS);

  expect(screen.getByText("This reward wasn't redeemed by 2:30 PM.")).toBeOnTheScreen();
  expect(screen.queryByTestId('staff-code')).toBeNull();
  expect(queryButton(/Mark received|review/)).toBeNull();
});

test("leaves its shop's page after 2 hours", async () => {
  visit.verifiedAt = ago(2 * HOUR_MS - 3 * SECOND_MS);
  await launchAtShop(visit.shop);
  expect(button('Show my reward')).toBeOnTheScreen();

  await passTime(3 * SECOND_MS);

  expect(queryButton('Show my reward')).toBeNull();
});

test.each([
  ['shop', 'Code 0482 · Marked by the shop'],
  [null, 'Code 0482'],
])('redeemed by %s, has "%s" on its receipt', async (redeemedBy, smallPrint) => {
  await launchAtReward();
  Object.assign(visit, { status: 'redeemed', redeemedAt: new Date(), redeemedBy });

  await passTime(10 * SECOND_MS);

  expect(screen.getByText(smallPrint)).toBeOnTheScreen();
});

describe('Mark received', () => {
  beforeEach(launchAtReward);

  test('redeems the visit', async () => {
    await press('Mark received');

    expect(visit.status).toBe('redeemed');
  });

  test('replaces the code with a receipt', async () => {
    await press('Mark received');

    expect(screen.getByText('Redeemed at 2:30 PM')).toBeOnTheScreen();
    expect(screen.getByText('Code 0482 · Marked by the customer')).toBeOnTheScreen();
    expect(screen.queryByTestId('staff-code')).toBeNull();
    expect(queryButton('Mark received')).toBeNull();
  });

  test('ignores a tap that was meant for the screen before', async () => {
    await tap(button('Mark received'));

    expect(visit.status).toBe('verified');
  });

  test('ends the refetching', async () => {
    await press('Mark received');
    traffic.forget();

    await passTime(30 * SECOND_MS);

    expect(traffic.to('GET /visits/:id')).toEqual([]);
  });

  test('keeps the code when it fails, and says why', async () => {
    traffic.fail('PATCH /visits/:id/redeem');

    await press('Mark received');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Hanip is unavailable/);
    expect(screen.getByTestId('staff-code')).toBeOnTheScreen();
  });

  test('shows as redeemed though its reply is lost', async () => {
    traffic.drop('PATCH /visits/:id/redeem');

    await press('Mark received');

    expect(screen.getByText('Redeemed')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('pressed offline is not sent on reconnect', async () => {
    await goOffline();
    await press('Mark received');

    await goOnline();

    expect(visit.status).toBe('verified');
  });

  test('pressed offline says so only until the phone is connected again', async () => {
    await goOffline();
    await press('Mark received');
    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");

    await goOnline();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows as expired when the server says it is too late', async () => {
    visit.status = 'expired';

    await press('Mark received');

    expect(screen.getByText('Reward expired')).toBeOnTheScreen();
  });
});

describe('the live clock', () => {
  beforeEach(launchAtReward);

  test('ticks each second', async () => {
    expect(screen.getByText('Live 2:30:00 PM')).toBeOnTheScreen();

    await passTime(SECOND_MS);

    expect(screen.getByText('Live 2:30:01 PM')).toBeOnTheScreen();
  });

  test('keeps running on a refetch every 10 s', async () => {
    traffic.forget();

    await passTime(35 * SECOND_MS);

    expect(traffic.to('GET /visits/:id')).toHaveLength(3);
    expect(screen.getByText('Live 2:30:35 PM')).toBeOnTheScreen();
  });

  test('stops in airplane mode', async () => {
    await goOffline();

    expect(screen.getByText(NOT_LIVE)).toBeOnTheScreen();
    expect(screen.queryByText(/^Live/)).toBeNull();
  });

  test('stops when a refetch fails', async () => {
    traffic.fail('GET /visits/:id');

    await passTime(10 * SECOND_MS);

    expect(screen.getByText(NOT_LIVE)).toBeOnTheScreen();
  });

  test('stops when a refetch goes unanswered', async () => {
    traffic.hold('GET /visits/:id');

    await passTime(21 * SECOND_MS);

    expect(screen.getByText(NOT_LIVE)).toBeOnTheScreen();
  });

  test('starts again when the server is back', async () => {
    traffic.fail('GET /visits/:id');
    await passTime(11 * SECOND_MS);
    traffic.mend('GET /visits/:id');

    await passTime(11 * SECOND_MS);

    expect(screen.getByText('Live 2:30:22 PM')).toBeOnTheScreen();
  });
});

test('a double tap on "Show reward" does not cover the code with the review form', async () => {
  await launchAtReward();

  await tap(button('Write review'));

  expect(screen.getByTestId('staff-code')).toBeOnTheScreen();
});
