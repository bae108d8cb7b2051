import {
  GANGNAM,
  customer,
  goOnline,
  launchAtSettings,
  launchAtTab,
  launchSignedIn,
  leaveApp,
  phone,
  press,
  records,
  returnToApp,
  rows,
  screen,
  walkTo,
} from './support';

test('each time that the app comes to the foreground is recorded', async () => {
  await launchSignedIn();

  await leaveApp();
  await returnToApp();

  expect(customer.locationUses).toHaveLength(2);
});

test('a walk with the app open is one use', async () => {
  await launchSignedIn();

  await walkTo(GANGNAM);

  expect(customer.locationUses).toHaveLength(1);
});

test('a use that starts offline is recorded once connected', async () => {
  phone.isOnline = false;
  await launchSignedIn();

  await goOnline();

  expect(customer.locationUses).toHaveLength(1);
});

test('with location off, the record stays empty', async () => {
  phone.locationAccess = { status: 'denied', canAskAgain: false };
  await launchAtTab('History');
  await press('Settings');

  await press('Location use');

  expect(screen.getByText('No use of your position is on record.')).toBeOnTheScreen();
});

test('Settings shows the record, newest first', async () => {
  records.addLocationUse(customer, 'verification');
  await launchAtSettings();

  await press('Location use');

  expect(rows('location-use')).toEqual([
    ['To show shops nearby', 'Today, 2:30 PM'],
    ['To verify a visit', 'Today, 2:30 PM'],
  ]);
});

test("Settings leads to the phone's switch", async () => {
  await launchAtSettings();
  await press('Location use');

  await press('Turn off');

  expect(phone.device.links.openSettings).toHaveBeenCalledTimes(1);
});
