import {
  answerQuestion,
  customer,
  launchAtSettings,
  launchAtShop,
  phone,
  press,
  records,
  restart,
  screen,
  tapPin,
  traffic,
} from './support';

const NO_ALERTS = { notifyEnabled: false, nightAlerts: false };

test('the night switch changes only the consent to alerts at night', async () => {
  await launchAtSettings();

  await press('Alerts at night', 'switch');

  expect(customer).toMatchObject({ notifyEnabled: true, nightAlerts: false });
});

test('the night switch cannot be turned on while alerts are off', async () => {
  customer.notifyEnabled = false;

  await launchAtSettings();

  expect(screen.getByRole('switch', { name: 'Alerts at night', checked: false })).toBeDisabled();
});

test('turning alerts off withdraws the consent to alerts at night too', async () => {
  await launchAtSettings();

  await press('Bookmark alerts', 'switch');

  expect(customer).toMatchObject(NO_ALERTS);
});

test("turning alerts on doesn't bring back an earlier consent to alerts at night", async () => {
  Object.assign(customer, { notifyEnabled: false, nightAlerts: true });
  await launchAtSettings();

  await press('Bookmark alerts', 'switch');

  expect(customer).toMatchObject({ notifyEnabled: true, nightAlerts: false });
});

test.each([
  ['Bookmark alerts', {}, 'You declined advertising alerts. You declined advertising at night.'],
  ['Bookmark alerts', { nightAlerts: false }, 'You declined advertising alerts.'],
  ['Bookmark alerts', NO_ALERTS, 'You agreed to advertising alerts.'],
  ['Alerts at night', {}, 'You declined advertising at night.'],
  ['Alerts at night', { nightAlerts: false }, 'You agreed to advertising at night.'],
])('switching "%s" from %j is confirmed with the date', async (name, before, outcome) => {
  jest.setSystemTime(new Date('2027-03-05T14:00:00+09:00'));
  Object.assign(customer, before);
  await launchAtSettings();

  await press(name, 'switch');

  expect(screen.getByText(`Hanip, Mar 5, 2027: ${outcome}`)).toBeOnTheScreen();
});

describe('bookmarking', () => {
  let shop;

  async function bookmark({ notifyEnabled }) {
    customer.notifyEnabled = notifyEnabled;
    shop = records.addOfferingShop();
    await launchAtShop(shop);
    await press('Bookmark');
  }

  test('with alerts off offers to turn them on', async () => {
    await bookmark({ notifyEnabled: false });

    await answerQuestion('Agree and turn on');

    expect(customer.notifyEnabled).toBe(true);
  });

  test('with alerts off does not offer them a second time', async () => {
    await bookmark({ notifyEnabled: false });
    await answerQuestion('No thanks');
    customer.bookmarks.clear();
    await restart();
    await tapPin(shop);

    await press('Bookmark');

    expect(phone.question).toBeNull();
    expect(customer.notifyEnabled).toBe(false);
  });

  test('with alerts on asks nothing', async () => {
    await bookmark({ notifyEnabled: true });

    expect(phone.question).toBeNull();
  });

  test('that fails asks nothing', async () => {
    traffic.fail('POST /bookmarks');

    await bookmark({ notifyEnabled: false });

    expect(phone.question).toBeNull();
  });
});
