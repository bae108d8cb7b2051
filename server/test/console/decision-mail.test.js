import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { waitFor } from '../support/wait-for.js';
import { REASON, shopDecisions } from './deciding.js';

const stack = stackForThisFile();
const { approvedShop, inbox, pendingShop } = stack;
const { decide, look } = shopDecisions(stack);

test.each([
  ['send-back', 'needs a change'],
  ['suspend', 'is suspended'],
  ['close', 'is closed'],
])('%s is mailed to the owner, with the reason', async (decision, words) => {
  const shop = await approvedShop();

  await decide(shop, decision);

  const { subject, text } = await inbox.nextMailTo(shop.owner.email);
  expect(subject).toContain(words);
  expect(text).toContain(REASON);
});

test("an approval's mail keeps the operator's note back", async () => {
  const shop = await pendingShop();

  await decide(shop, 'approve');

  expect((await inbox.nextMailTo(shop.owner.email)).text).not.toContain(REASON);
});

test("a mail is in its owner's language", async () => {
  const shop = await pendingShop();
  await shop.owner.patch(shop.path, { name: '아침달' }).set('Accept-Language', 'ko');

  await decide(shop, 'approve');

  expect((await inbox.nextMailTo(shop.owner.email)).subject).toBe('[한입] 가게가 승인됐어요');
});

test("a colleague's second reason for a suspension is mailed too", async () => {
  const shop = await approvedShop();
  const sendAsColleague = await look(shop);
  await decide(shop, 'suspend');
  await inbox.nextMailTo(shop.owner.email);

  await sendAsColleague('suspend', { reason: 'It gave beer.' }).expect(204);

  expect((await inbox.nextMailTo(shop.owner.email)).text).toContain('It gave beer.');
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
