import { SECOND_MS } from '@hanip/rules';
import { FlatList } from 'react-native';
import {
  customer,
  goOffline,
  launchAtTab,
  launchSignedIn,
  leaveApp,
  openTab,
  passTime,
  phone,
  press,
  returnToApp,
  screen,
  server,
} from './support';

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

test.each(['Bookmarks', 'History'])('a second tap on %s scrolls it to the top', async (tab) => {
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await launchAtTab(tab);

  await openTab(tab);
  await passTime(100);

  expect(scroll.mock.calls).toEqual([[{ offset: 0, animated: true }]]);
});

describe('a screen that fails to draw', () => {
  beforeEach(async () => {
    await launchSignedIn();
    const log = jest.spyOn(console, 'error').mockImplementation();
    customer.displayName = { not: 'a name' };
    await press('Settings');
    log.mockRestore();
  });

  test('gives way to a notice', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('has a way back to the map', async () => {
    await press('Start again');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});
