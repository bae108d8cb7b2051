import { describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { stackForThisFile } from '../support/vitest.js';
import { waitFor } from '../support/wait-for.js';

const stack = stackForThisFile();
const { approvedShop, guest, inbox, offeringShop, pendingShop, signedInCustomer } = stack;

const reason = 'The address and the position disagree.';

// Opens the shop in the console, and gives a way to decide on it as it was then.
async function look(shop) {
  const operator = await stack.signedInOperator();
  const path = `/operator/shops/${shop.id}`;
  const { version } = await bodyOf(operator.get(path));
  return (decision, form) => operator.post(`${path}/${decision}`, { version, reason, ...form });
}

async function decide(shop, decision, form) {
  const send = await look(shop);
  await send(decision, form).expect(204);
}

describe.each([
  ['send-back', 'needs a change'],
  ['suspend', 'is suspended'],
  ['close', 'is closed'],
])('%s', (decision, words) => {
  test("ends the shop's offer", async () => {
    const [shop, customer] = [await offeringShop(), await signedInCustomer()];

    await decide(shop, decision);

    expect(await customer.pinsAround(shop)).toEqual([]);
  });

  test('is mailed to the owner, with the reason', async () => {
    const shop = await approvedShop();

    await decide(shop, decision);

    const { subject, text } = await inbox.nextMailTo(shop.owner.email);
    expect(subject).toContain(words);
    expect(text).toContain(reason);
  });
});

describe('approving', () => {
  test("mails the owner in their language, and keeps the operator's note back", async () => {
    const shop = await pendingShop();
    await shop.owner.patch(shop.path, { name: '아침달' }).set('Accept-Language', 'ko');

    await decide(shop, 'approve');

    const { subject, text } = await inbox.nextMailTo(shop.owner.email);
    expect(subject).toBe('[한입] 가게가 승인됐어요');
    expect(text).not.toContain(reason);
  });

  test.each([
    ['name', (shop) => shop.change({ name: 'Something Else' })],
    ['menu', (shop) => shop.addMenuItem({ name: 'Something else' })],
  ])('is refused if the %s has changed since the operator looked', async (_, edit) => {
    const shop = await pendingShop();
    const send = await look(shop);
    await edit(shop);

    expect(await send('approve')).toBeRefused(409, 'SHOP_CHANGED');
    expect(await shop.read()).toMatchObject({ status: 'pending' });
  });

  test("doesn't undo a suspension that the operator hasn't seen", async () => {
    const shop = await pendingShop();
    const send = await look(shop);
    await decide(shop, 'suspend');

    expect(await send('approve')).toBeRefused(409, 'SHOP_CHANGED');
  });

  test('lifts a suspension, and its reason', async () => {
    const shop = await approvedShop();
    await decide(shop, 'suspend');

    await decide(shop, 'approve');

    expect(await shop.read()).toMatchObject({ status: 'approved', statusReason: null });
  });
});

test("a colleague's second reason for a suspension is mailed too", async () => {
  const shop = await approvedShop();
  const sendAsColleague = await look(shop);
  await decide(shop, 'suspend');
  await inbox.nextMailTo(shop.owner.email);

  await sendAsColleague('suspend', { reason: 'It gave beer.' }).expect(204);

  expect((await inbox.nextMailTo(shop.owner.email)).text).toContain('It gave beer.');
});

describe('a shop that was sent back', () => {
  test('shows its owner the reason', async () => {
    const shop = await pendingShop();

    await decide(shop, 'send-back');

    expect(await shop.read()).toMatchObject({ status: 'sentBack', statusReason: reason });
  });

  test.each([
    ['pending', 'an edit', (shop) => shop.change({ category: 'bakery' })],
    ['pending', 'a change to its menu', (shop) => shop.addMenuItem()],
    ['sentBack', 'a save that changes nothing', (shop) => shop.change({ name: shop.name })],
  ])('is %s after %s', async (status, _, edit) => {
    const shop = await pendingShop();
    await decide(shop, 'send-back');

    await edit(shop);

    expect(await shop.read()).toMatchObject({ status });
  });
});

describe('a shop that the operator closed', () => {
  test.each(['approve', 'send-back', 'suspend'])('refuses %s', async (decision) => {
    const shop = await approvedShop();
    await decide(shop, 'close');

    const send = await look(shop);

    expect(await send(decision)).toBeRefused(409, 'SHOP_CLOSED');
  });

  test('has no counters', async () => {
    const shop = await approvedShop();
    const counter = await shop.pairedCounter();

    await decide(shop, 'close');

    expect(await counter.get(shop.path)).toBeRefused(401, 'UNAUTHORIZED');
  });
});

describe('removing a photo', () => {
  test("leaves the shop's others", async () => {
    const shop = await approvedShop();
    const [removed, kept] = [await shop.owner.uploadedPhoto(), await shop.owner.uploadedPhoto()];
    await shop.change({ photoKeys: [removed, kept] });

    await decide(shop, `photos/${removed}/remove`);

    expect(await shop.read()).toMatchObject({ photoKeys: [kept] });
    await guest.get(`/media/${removed}`).expect(404);
  });

  test('of a menu item takes it off the live offer too', async () => {
    const [owner, customer] = [await stack.signedInOwner(), await signedInCustomer()];
    const photoKey = await owner.uploadedPhoto();
    const shop = await offeringShop({ owner, menuItem: { photoKey } });

    await decide(shop, `photos/${photoKey}/remove`);

    expect(await shop.read()).toMatchObject({ menu: [{ photoKey: null }] });
    expect(await customer.pinsAround(shop)).toMatchObject([{ itemPhotoUrl: null }]);
  });

  test('works on a shop that its owner has closed', async () => {
    const shop = await approvedShop();
    const key = await shop.owner.uploadedPhoto();
    await shop.change({ photoKeys: [key] });
    await shop.owner.delete(shop.path).expect(204);

    await decide(shop, `photos/${key}/remove`);

    await guest.get(`/media/${key}`).expect(404);
  });

  test("that isn't the shop's is refused", async () => {
    const key = await (await signedInCustomer()).uploadedPhoto();
    const send = await look(await approvedShop());

    expect(await send(`photos/${key}/remove`)).toBeRefused(404, 'NOT_FOUND');
    await guest.get(`/media/${key}`).expect(200);
  });
});

test.each(['<b>Moon</b> & {{name}}', '=?utf-8?B?SGFuaXA=?=', 'Moon\r\nBcc: other@example.com'])(
  'the name %j stays text in a mail, and out of its headers',
  async (name) => {
    const shop = await pendingShop({ name });
    await shop.owner.patch(shop.path, {}).set('Accept-Language', 'en');

    await decide(shop, 'approve');

    const { subject, text } = await inbox.nextMailTo(shop.owner.email);
    expect(subject).toBe('[Hanip] Your shop is approved');
    expect(text).toContain(shop.name);
  },
);

test('a decision made while the mail server is down is mailed once it is back', async () => {
  const shop = await pendingShop();
  await inbox.stop();

  await decide(shop, 'approve');
  await waitFor('a failed try', () => stack.server.log.includes('SMTP failed'));
  await inbox.start();

  expect((await inbox.nextMailTo(shop.owner.email)).subject).toContain('approved');
});
