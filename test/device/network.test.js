import { network } from '@hanip/mobile/device/network';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// The real library, over a phone that is on Wi-Fi.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
global.fetch = jest.fn();

async function subscribe() {
  const reports = [];
  let stop;
  await new Promise((resolve) => {
    stop = network.subscribe((isOnline) => {
      reports.push(isOnline);
      resolve();
    });
  });
  return { reports, stop };
}

function changeConnection(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

afterEach(() => changeConnection(true));

test('tells a new subscriber the present state', async () => {
  const { reports } = await subscribe();

  expect(reports[0]).toBe(true);
});

test.each([
  ['a lost connection is offline', false, false],
  ['an unknown connection is online', null, true],
])('%s', async (_, isConnected, isOnline) => {
  const { reports } = await subscribe();
  reports.length = 0;

  changeConnection(isConnected);

  expect(reports).toEqual([isOnline]);
});

test('says nothing once stopped', async () => {
  const { reports, stop } = await subscribe();

  stop();
  changeConnection(false);

  expect(reports).not.toContain(false);
});

test('calls no outside address to test the connection', async () => {
  await subscribe();

  changeConnection(true);

  expect(fetch).not.toHaveBeenCalled();
});
