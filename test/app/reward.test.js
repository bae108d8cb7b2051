import { HOUR_MS, SECOND_MS } from '@hanip/rules';
import {
  ago,
  button,
  heading,
  launchAtReward,
  launchAtShop,
  passTime,
  prepareReward,
  press,
  queryButton,
  records,
  screen,
  setFontScale,
  tap,
} from './support';

let visit;

beforeEach(() => {
  visit = prepareReward();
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

test('a double tap on "Show reward" does not cover the code with the review form', async () => {
  await launchAtReward();

  await tap(button('Write review'));

  expect(screen.getByTestId('staff-code')).toBeOnTheScreen();
});
