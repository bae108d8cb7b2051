import {
  customer,
  goOffline,
  goOnline,
  launch,
  launchAtShop,
  press,
  records,
  screen,
  signInAs,
} from './support';

const OFFLINE = "You're offline.";

test("a form's offline message goes on reconnecting, and what was typed stays", async () => {
  await launch();
  await goOffline();
  await signInAs(customer);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();

  await goOnline();

  expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(customer.email);
});

test('an offline toast goes on reconnecting', async () => {
  await launchAtShop(records.addOfferingShop());
  await goOffline();
  await press('Bookmark');
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();

  await goOnline();

  expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
});
