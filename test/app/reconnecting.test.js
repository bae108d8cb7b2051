import { SECOND_MS } from '@hanip/rules';
import {
  customer,
  goOffline,
  goOnline,
  launch,
  launchAtShop,
  launchSignedIn,
  leaveApp,
  passTime,
  phone,
  press,
  records,
  returnToApp,
  screen,
  server,
  signInAs,
} from './support';

const OFFLINE = "You're offline.";

describe('a form that was sent offline', () => {
  beforeEach(async () => {
    await launch();
    await goOffline();
    await signInAs(customer);
  });

  test('stops saying so on reconnecting', async () => {
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen();

    await goOnline();

    expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
  });

  test('keeps what was typed on reconnecting', async () => {
    await goOnline();

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(customer.email);
  });
});

test('an offline toast goes on reconnecting', async () => {
  await launchAtShop(records.addOfferingShop());
  await goOffline();
  await press('Bookmark');
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();

  await goOnline();

  expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
});

describe('a reconnection that the phone never reports', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await goOffline();
  });

  test("is found on return to the app, by a reply from the server's /health", async () => {
    await leaveApp();
    phone.isOnline = true;

    await returnToApp();

    expect(phone.device.network.canReach).toHaveBeenCalledWith(`${server.url}/health`);
    expect(screen.queryByText(/offline/i)).toBeNull();
  });

  test('is found within 10 seconds while the app stays open', async () => {
    phone.isOnline = true;

    await passTime(10 * SECOND_MS);

    expect(screen.queryByText(/offline/i)).toBeNull();
  });

  test('is not assumed while the server cannot be reached', async () => {
    await passTime(10 * SECOND_MS);

    expect(screen.getByText(/offline/i)).toBeOnTheScreen();
  });
});
