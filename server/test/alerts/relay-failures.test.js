import { afterEach, expect, test } from 'vitest';
import { firstTry } from '../faults/support/followers.js';
import { stackForThisFile } from '../support/vitest.js';
import { waitFor } from '../support/wait-for.js';

const stack = stackForThisFile();
const { approvedShop, database, followerWithPhone, jobs, relay, server } = stack;

afterEach(() => {
  relay.override = null;
  relay.disabledPlatforms.clear();
});

async function outcomeFor(pushToken) {
  await jobs.finished('send-alerts');
  const rows = await database.query('SELECT FROM push_tokens WHERE token = $1', [pushToken]);
  return {
    posted: relay.postedTo(pushToken).length,
    delivered: relay.deliveredTo(pushToken).length,
    isTokenKept: rows.length > 0,
  };
}

test.each([
  'Unregistered',
  'ExpiredToken',
  'NotRegistered',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
])('a token reported as "%s" is dropped', async (error) => {
  const { pushToken } = await firstTry(stack, error);

  expect(await outcomeFor(pushToken)).toMatchObject({ posted: 1, isTokenKept: false });
});

test.each(['BadDeviceToken', 'DeviceTokenNotForTopic'])(
  'a token reported as "%s" is kept, since the relay may be set up wrongly',
  async (error) => {
    const { pushToken } = await firstTry(stack, error);

    expect(await outcomeFor(pushToken)).toMatchObject({ posted: 1, isTokenKept: true });
  },
);

test('an overloaded relay is sent again only the alerts that it failed', async () => {
  const shop = await approvedShop();
  const [lucky, unlucky] = [await followerWithPhone(shop), await followerWithPhone(shop)];
  relay.tokenErrors.set(unlucky.pushToken, 'max capacity reached');
  await shop.startOffer();
  await relay.firstAlertTo(lucky.pushToken);

  relay.tokenErrors.delete(unlucky.pushToken);

  expect(await outcomeFor(unlucky.pushToken)).toMatchObject({ delivered: 1 });
  expect(await outcomeFor(lucky.pushToken)).toMatchObject({ posted: 1 });
});

test('a request that the relay refuses is sent again', async () => {
  relay.override = (request, response) => response.sendStatus(503);
  const { pushToken } = await firstTry(stack);

  relay.override = null;

  expect(await outcomeFor(pushToken)).toMatchObject({ delivered: 1 });
});

test('a relay that is down and then returns still delivers', async () => {
  const shop = await approvedShop();
  const { pushToken } = await followerWithPhone(shop);
  await relay.stop();
  await shop.startOffer();
  await waitFor('the first try', () => server.log.includes('ECONNREFUSED'));

  await relay.start();

  expect(await outcomeFor(pushToken)).toMatchObject({ delivered: 1 });
});

test('nothing is sent once the offer is over', async () => {
  const { shop, pushToken } = await firstTry(stack, 'max capacity reached');

  await shop.endOffer();
  relay.tokenErrors.delete(pushToken);

  expect(await outcomeFor(pushToken)).toMatchObject({ delivered: 0 });
});

test.each([
  ['a connection cut after the request', (request) => request.socket.destroy()],
  ["a proxy's time-out", (request, response) => response.sendStatus(504)],
])('after %s the outcome is unknown, so nothing is sent again', async (_, override) => {
  relay.override = override;
  const { pushToken } = await firstTry(stack);

  relay.override = null;

  expect(await outcomeFor(pushToken)).toMatchObject({ posted: 1 });
});

test("after the relay's own time-out the outcome is unknown, so nothing is sent again", async () => {
  const { pushToken } = await firstTry(stack, 'context deadline exceeded');

  expect(await outcomeFor(pushToken)).toMatchObject({ posted: 1, isTokenKept: true });
});

test('an error that quotes the token is logged without it', async () => {
  const shop = await approvedShop();
  const { pushToken } = await followerWithPhone(shop);
  relay.tokenErrors.set(pushToken, `Post "/3/device/${pushToken}": i/o timeout`);

  await shop.startOffer();

  await waitFor('the error in the log', () => server.log.includes('/3/device/'));
  expect(server.log).not.toContain(pushToken);
});

test('alerts for a platform that the relay has switched off are not sent again', async () => {
  relay.disabledPlatforms.add(1);

  const { pushToken } = await firstTry(stack);

  expect(await outcomeFor(pushToken)).toEqual({ posted: 1, delivered: 0, isTokenKept: true });
});
