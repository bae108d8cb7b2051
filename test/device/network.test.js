import { once } from 'node:events';
import { createServer } from 'node:http';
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

test.each([
  ['answers can be reached', (response) => response.end(), true],
  ['answers with an error can be reached', (response) => response.writeHead(503).end(), true],
  ['gives no reply cannot be reached', (response) => response.destroy(), false],
])('a server that %s', async (_, reply, expected) => {
  const server = createServer((_request, response) => reply(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const canReach = await network.canReach(`http://127.0.0.1:${server.address().port}/health`);
  server.close();

  expect(canReach).toBe(expected);
});
