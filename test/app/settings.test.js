import {
  GANGNAM,
  button,
  customer,
  fill,
  goOffline,
  heading,
  launchAtSettings,
  launchAtTab,
  launchSignedIn,
  openTab,
  ordinaryStorage,
  panTo,
  phone,
  press,
  quit,
  records,
  releaseReplies,
  restart,
  screen,
  signInAs,
  signedInUser,
  traffic,
} from './support';

test('shows who is signed in', async () => {
  await launchAtSettings();

  expect(screen.getByText('Bagel Fan')).toBeOnTheScreen();
  expect(screen.getByText(customer.email)).toBeOnTheScreen();
});

test('says what we keep', async () => {
  await launchAtSettings();

  await press('What we keep about you');

  expect(heading('Your location')).toBeOnTheScreen();
});

describe('changing the name', () => {
  async function rename(displayName) {
    await launchAtSettings();
    await press('Change name');
    await fill('Display name', displayName);
    await press('Save');
  }

  test('saves it, tidied, and shows it', async () => {
    await rename('  Waffle   Fan ');

    expect(customer.displayName).toBe('Waffle Fan');
    expect(screen.getByText('Waffle Fan')).toBeOnTheScreen();
  });

  test('faults a blank one', async () => {
    await rename(' ');

    expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
  });

  test('keeps what was typed when the save fails', async () => {
    traffic.fail('PATCH /me');

    await rename('Waffle Fan');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Hanip is unavailable/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Waffle Fan');
  });
});

describe('signing out', () => {
  test('ends the sign-in on the phone and on the server', async () => {
    await launchAtSettings();

    await press('Sign out');

    expect(button('Sign in')).toBeOnTheScreen();
    expect(phone.token).toBeNull();
    expect(records.signIns.size).toBe(0);
  });

  test('works offline', async () => {
    await launchAtSettings();
    await goOffline();

    await press('Sign out');

    expect(button('Sign in')).toBeOnTheScreen();
    expect(phone.token).toBeNull();
  });

  test('leaves neither the last map nor the last region on the phone', async () => {
    records.addOfferingShop(GANGNAM);
    await launchSignedIn();
    await panTo(GANGNAM);
    await restart();
    await press('Settings');

    await press('Sign out');
    await quit();

    const stored = await ordinaryStorage();
    expect(stored).not.toContain('Corner Cafe');
    expect(stored).not.toContain(String(GANGNAM.lat));
  });

  test.each([
    ['Bookmarks', 'GET /bookmarks'],
    ['History', 'GET /visits'],
  ])("shows the next account nothing of the last one's %s", async (tab, call) => {
    const shop = records.addShop();
    customer.bookmarks.add(shop);
    records.addVisit(customer, shop);
    await launchAtTab(tab);
    await press('Settings');
    await press('Sign out');
    traffic.hold(call);

    await signInAs(records.addUser());
    await openTab(tab);

    expect(screen.queryByText('Corner Cafe')).toBeNull();
  });

  test("shows the next account its own name, not the last one's", async () => {
    await launchAtSettings();
    await press('Sign out');
    traffic.hold('GET /me');

    await signInAs(records.addUser({ displayName: 'Waffle Fan' }));
    await press('Settings');

    expect(screen.getByText(/Fan$/)).toHaveTextContent('Waffle Fan');
  });

  test('shows the next account nothing of a reply that came late for the last', async () => {
    await launchAtSettings();
    traffic.hold('PATCH /me');
    await press('Bookmark alerts', 'switch');
    await press('Sign out');
    await signInAs(records.addUser({ displayName: 'Waffle Fan' }));
    await releaseReplies();
    traffic.hold('GET /me');

    await press('Settings');

    expect(screen.getByText(/Fan$/)).toHaveTextContent('Waffle Fan');
  });
});

describe('deleting the account', () => {
  beforeEach(async () => {
    await launchAtSettings();
    await press('Delete account');
  });

  test('can be called off', async () => {
    await press('Cancel');

    expect(screen.queryByText('Delete your account?')).toBeNull();
    expect(signedInUser()).toBe(customer);
  });

  test('goes ahead once confirmed, and says so on the sign-in screen', async () => {
    await press('Delete');

    expect(records.users).toEqual([]);
    expect(button('Sign in')).toBeOnTheScreen();
    expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
  });

  test('leaves the user signed in when it fails, with the reason', async () => {
    traffic.fail('DELETE /me');

    await press('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Hanip is unavailable/);
    expect(signedInUser()).toBe(customer);
  });
});
