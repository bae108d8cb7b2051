import {
  agreeToAll,
  button,
  customer,
  goOffline,
  goOnline,
  heading,
  launch,
  launchSignedIn,
  leaveApp,
  phone,
  press,
  records,
  restart,
  returnToApp,
  screen,
  server,
  signInAs,
  signedInUser,
  tap,
  traffic,
} from './support';

const REQUIRED = [
  'I am 14 or older (required)',
  'Terms of service (required)',
  'Location terms (required)',
  'Shops I visit see my name (required)',
];
const ALERTS = 'Alerts from shops I bookmark, which are advertising (optional)';
const NIGHT = 'Also from 9 PM to 8 AM (optional)';

async function tick(...lines) {
  for (const line of lines) await press(line, 'checkbox');
}

function tickedCount() {
  return screen.queryAllByRole('checkbox', { checked: true }).length;
}

describe('after a first sign-in', () => {
  beforeEach(async () => {
    customer.hasAgreed = false;
    await launch();
    await signInAs(customer);
  });

  test('the agreements come with nothing ticked', () => {
    expect(heading('Welcome to Hanip')).toBeOnTheScreen();
    expect(tickedCount()).toBe(0);
  });

  test('a double tap on "Sign in" agrees to nothing', async () => {
    await tap(screen.getByRole('checkbox', { name: ALERTS }));

    expect(tickedCount()).toBe(0);
  });

  test('no position is used, though the phone allows it', () => {
    expect(phone.listenerCount('position')).toBe(0);
    expect(phone.device.location.getLastKnownPosition).not.toHaveBeenCalled();
  });

  test.each(REQUIRED)('there is no going on without "%s"', async (line) => {
    await tick('Agree to all', line);

    expect(button('Agree and continue')).toBeDisabled();
  });

  test('the permission step follows', async () => {
    await agreeToAll();

    expect(heading('Before you start')).toBeOnTheScreen();
  });

  test('the required lines alone leave alerts off', async () => {
    await tick(...REQUIRED);
    await press('Agree and continue');

    expect(customer).toMatchObject({ hasAgreed: true, notifyEnabled: false, nightAlerts: false });
  });

  test('the choices about alerts are confirmed with their date', async () => {
    jest.setSystemTime(new Date('2027-03-05T14:00:00+09:00'));

    await tick(...REQUIRED, ALERTS);
    await press('Agree and continue');

    const notice =
      'Hanip, Mar 5, 2027: You agreed to advertising alerts. You declined advertising at night.';
    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  test('the night line ticks the alerts line', async () => {
    await tick(NIGHT);

    expect(screen.getByRole('checkbox', { name: ALERTS })).toBeChecked();
  });

  test('clearing the alerts line clears the night line', async () => {
    await tick(ALERTS, NIGHT, ALERTS);

    expect(tickedCount()).toBe(0);
  });

  test.each([
    ['Read: Terms of service', '/terms'],
    ['Read: Location terms', '/location-terms'],
    ['Read: Shops I visit see my name', '/privacy#shops'],
    ['Privacy policy', '/privacy'],
  ])('"%s" opens %s', async (name, path) => {
    await press(name);

    expect(phone.device.links.openPage).toHaveBeenCalledWith(server.url + path);
  });

  test('agreeing offline is refused', async () => {
    await goOffline();

    await agreeToAll();

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");
  });

  test('ticks made offline can be sent once connected', async () => {
    await goOffline();
    await agreeToAll();
    await goOnline();

    await press('Agree and continue');

    expect(customer.hasAgreed).toBe(true);
  });

  test('a restart does not get round the agreements', async () => {
    traffic.fail('GET /me');

    await restart();

    expect(heading('Welcome to Hanip')).toBeOnTheScreen();
  });

  test('agreeing is remembered through a restart offline', async () => {
    await agreeToAll();
    await press('Continue');
    await goOffline();

    await restart();

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('someone who declines can sign out', async () => {
    await press("I don't agree");
    await press('Sign out');

    expect(signedInUser()).toBeUndefined();
  });

  test('someone who declines can delete the account', async () => {
    await press("I don't agree");
    await press('Delete account');
    await press('I understand, and want to delete my account', 'checkbox');
    await press('Delete');

    expect(records.users).toEqual([]);
  });
});

describe('when a document has a new version', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await leaveApp();
    customer.hasAgreed = false;
    await returnToApp();
  });

  test('no position is used until the customer agrees again', () => {
    expect(heading('Welcome to Hanip')).toBeOnTheScreen();
    expect(phone.listenerCount('position')).toBe(0);
  });

  test('agreeing leads back to the map', async () => {
    await agreeToAll();

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});

test("the last account's agreement does not count for the next", async () => {
  await launchSignedIn();
  await press('Settings');
  await press('Sign out');

  await signInAs(records.addUser({ hasAgreed: false }));

  expect(heading('Welcome to Hanip')).toBeOnTheScreen();
});
