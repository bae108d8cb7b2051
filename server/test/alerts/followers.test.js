import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hanip/rules';
import { describe, expect, test } from 'vitest';
import { countAlerts, shopWithFollowers } from '../faults/support/followers.js';
import { inParallel } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';

const {
  age,
  approvedShop,
  database,
  followerWithPhone,
  jobs,
  onAnotherPhone,
  relay,
  resetPassword,
  startAnotherServer,
} = stackForThisFile();

// Starts an offer, and gives the push tokens that were alerted to it.
async function alertedByOfferAt(shop) {
  const deliveredBefore = relay.delivered.length;
  await shop.startOffer();
  await jobs.finished('send-alerts');
  return relay.delivered
    .slice(deliveredBefore)
    .flatMap((alert) => alert.tokens)
    .toSorted();
}

test("an offer alerts the shop's followers and nobody else", async () => {
  const shop = await approvedShop();
  const follower = await followerWithPhone(shop);
  await followerWithPhone(await approvedShop());

  expect(await alertedByOfferAt(shop)).toEqual([follower.pushToken]);
});

test('every phone of a follower is alerted', async () => {
  const shop = await approvedShop();
  const follower = await followerWithPhone(shop);
  const otherPhone = await onAnotherPhone(follower);
  const otherToken = await otherPhone.registerPhone({ platform: 'android' });

  expect(await alertedByOfferAt(shop)).toEqual([follower.pushToken, otherToken].toSorted());
});

test('a phone that registers at every launch is alerted once', async () => {
  const shop = await approvedShop();
  const follower = await followerWithPhone(shop);

  await follower.registerPhone({ token: follower.pushToken });

  expect(await alertedByOfferAt(shop)).toEqual([follower.pushToken]);
});

test.each([
  ['turned alerts off', (follower) => follower.patch('/me', { notifyEnabled: false })],
  ['removed the bookmark', (follower, shop) => follower.delete(`/bookmarks?shopId=${shop.id}`)],
  ['signed out', (follower) => follower.post('/auth/logout')],
  ['reset their password elsewhere', (follower) => resetPassword(follower)],
  ['last signed in 90 days ago', (follower) => age.signInsOf(follower, 90 * DAY_MS)],
  ['deleted their account', (follower) => follower.delete('/me')],
])('a follower who %s is not alerted', async (_, act) => {
  const shop = await approvedShop();

  await act(await followerWithPhone(shop), shop);

  expect(await alertedByOfferAt(shop)).toEqual([]);
});

describe('a phone that another account then registers', () => {
  async function handedOnPhone() {
    const [lastShop, nextShop] = [await approvedShop(), await approvedShop()];
    const last = await followerWithPhone(lastShop);
    await followerWithPhone(nextShop, { token: last.pushToken });
    return { last, lastShop, nextShop };
  }

  test("no longer gets the last account's alerts", async () => {
    const { lastShop } = await handedOnPhone();

    expect(await alertedByOfferAt(lastShop)).toEqual([]);
  });

  test("gets the new account's, even after the last signs out", async () => {
    const { last, nextShop } = await handedOnPhone();

    await last.post('/auth/logout');

    expect(await alertedByOfferAt(nextShop)).toEqual([last.pushToken]);
  });
});

describe('after an alert', () => {
  async function alertedAgo(milliseconds) {
    const shop = await approvedShop();
    const follower = await followerWithPhone(shop);
    await alertedByOfferAt(shop);
    await shop.endOffer();
    await age.alertsOf(shop, milliseconds);
    return { shop, follower };
  }

  test("the shop's next offer is silent just short of 6 hours, even after a sweep", async () => {
    const { shop } = await alertedAgo(6 * HOUR_MS - 2 * MINUTE_MS);

    await jobs.run('sweep-alerts');

    expect(await alertedByOfferAt(shop)).toEqual([]);
  });

  test("the shop's next offer alerts again after 6 hours", async () => {
    const { shop, follower } = await alertedAgo(6 * HOUR_MS);

    expect(await alertedByOfferAt(shop)).toEqual([follower.pushToken]);
  });

  test('its record is swept within a day', async () => {
    const { follower } = await alertedAgo(DAY_MS);

    await jobs.run('sweep-alerts');

    expect(await database.tablesHolding(follower.id)).not.toContain('public.sent_alerts');
  });

  test("a new phone doesn't lift the 6 hours", async () => {
    const { shop, follower } = await alertedAgo(HOUR_MS);

    await follower.registerPhone();

    expect(await alertedByOfferAt(shop)).toEqual([]);
  });

  test('a new follower still hears of the next offer', async () => {
    const { shop } = await alertedAgo(HOUR_MS);

    const newcomer = await followerWithPhone(shop);

    expect(await alertedByOfferAt(shop)).toEqual([newcomer.pushToken]);
  });

  test("another shop's offer still alerts", async () => {
    const { follower } = await alertedAgo(HOUR_MS);
    const otherShop = await approvedShop();

    await follower.bookmark(otherShop);

    expect(await alertedByOfferAt(otherShop)).toEqual([follower.pushToken]);
  });
});

test('two servers that both get the job alert each of 250 followers once', async () => {
  await startAnotherServer();
  const shop = await shopWithFollowers({ approvedShop, database }, 250);

  // A job is handed out again if its worker seems to have died. One server runs up to 40 at a time.
  const offer = await shop.startOffer();
  await inParallel(60, () => jobs.run('send-alerts', { offerId: offer.id }));
  await jobs.finished('send-alerts');

  expect(countAlerts(relay.delivered, shop)).toEqual({ alerts: 250, phones: 250 });
});
