import { beforeAll, describe, expect, test } from 'vitest';
import { inParallel } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, followerWithPhone, jobs, relay } = stackForThisFile({
  IOS_BUNDLE_ID: 'com.example.hanip',
});

async function alertFor(phone) {
  const shop = await approvedShop({ name: 'Morning Loaf', menuItem: { name: 'Scone' } });
  const { pushToken } = await followerWithPhone(shop, phone);
  await shop.startOffer();
  return { shop, pushToken, alert: await relay.firstAlertTo(pushToken) };
}

test("an iPhone's alert has all that Apple's push service needs", async () => {
  const { shop, pushToken, alert } = await alertFor({ platform: 'ios' });

  expect(alert).toEqual({
    notif_id: expect.any(String),
    tokens: [pushToken],
    title: '(광고) Hanip ad · Turn off in Settings',
    message: 'Morning Loaf is offering Scone now',
    data: { body: { shopId: shop.id } },
    platform: 1,
    topic: 'com.example.hanip',
    push_type: 'alert',
    priority: 'high',
    sound: 'default',
    expiration: Math.floor(Date.parse(shop.offer.endsAt) / 1000),
    collapse_id: shop.id,
  });
});

test("an Android phone's alert has no topic, which would broadcast it", async () => {
  const { shop, pushToken, alert } = await alertFor({ platform: 'android' });

  expect(alert).toEqual({
    notif_id: expect.any(String),
    tokens: [pushToken],
    title: '(광고) Hanip ad · Turn off in Settings',
    message: 'Morning Loaf is offering Scone now',
    data: { body: { shopId: shop.id } },
    platform: 2,
    android: {
      priority: 'high',
      ttl: expect.stringMatching(/^(35\d\d|3600)s$/),
      notification: { channel_id: 'offers', tag: shop.id, sound: 'default' },
    },
  });
});

test('a phone that registered in Korean is alerted in Korean', async () => {
  const { alert } = await alertFor({ language: 'ko-KR' });

  expect(alert).toMatchObject({
    title: '(광고) 한입 · 수신거부: 설정 > 북마크 알림',
    message: 'Morning Loaf에서 지금 Scone 서비스 중이에요',
  });
});

describe('an offer to 60 followers with two phones each', () => {
  let batches;

  beforeAll(async () => {
    const shop = await approvedShop();
    const followers = await inParallel(60, () => followerWithPhone(shop));
    await Promise.all(followers.map((follower) => follower.registerPhone()));
    const batchesBefore = relay.batches.length;

    await shop.startOffer();
    await jobs.finished('send-alerts');

    batches = relay.batches.slice(batchesBefore);
  });

  test('is posted in batches of 100 at most', () => {
    expect(new Set(batches.map((batch) => batch.length))).toEqual(new Set([100, 20]));
  });

  test('gives each alert an id of its own', () => {
    expect(new Set(batches.flat().map((alert) => alert.notif_id)).size).toBe(120);
  });
});
