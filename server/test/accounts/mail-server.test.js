import { expect, test } from 'vitest';
import { unusedEmail, unusedPhone } from '../support/account-fixtures.js';
import { SMS_GATEWAY_DOMAIN } from '../support/inbox.js';
import { stackForThisFile } from '../support/vitest.js';

const { guest, inbox } = stackForThisFile();

test('a mailbox that the mail server refuses is a fault of the email', async () => {
  const email = unusedEmail();
  inbox.refusals.set(email, '5.1.1 User unknown');

  const reply = await guest.post('/auth/signup/start', { email });

  expect(reply).toBeRefused(400, 'INVALID', { fields: { email: 'refusedEmail' } });
});

test('a number that the gateway refuses is a fault of the number', async () => {
  const phone = unusedPhone();
  inbox.refusals.set(`${phone.slice(1)}@${SMS_GATEWAY_DOMAIN}`, '5.1.1 User unknown');

  const reply = await guest.post('/auth/phone/start', { phone });

  expect(reply).toBeRefused(400, 'INVALID', { fields: { phone: 'refusedPhone' } });
});

test("a refusal to relay isn't blamed on the address", async () => {
  const email = unusedEmail();
  inbox.refusals.set(email, '5.7.1 Relaying denied');

  expect(await guest.post('/auth/signup/start', { email })).toBeRefused(503, 'UNAVAILABLE');
});
