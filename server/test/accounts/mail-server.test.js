import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { unusedEmail, unusedPhone } from '../support/account-fixtures.js';
import { SMS_GATEWAY_DOMAIN } from '../support/inbox.js';
import { countStatuses, inParallel } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';

const { guest, inbox, signInByPhone } = stackForThisFile();

describe("when the mail server takes a text but doesn't acknowledge it in time", () => {
  beforeEach(() => {
    inbox.acknowledges = false;
  });

  afterEach(() => {
    inbox.acknowledges = true;
  });

  test('its code works', async () => {
    expect(await signInByPhone(unusedPhone())).toHaveProperty('status', 200);
  });

  test('it counts towards the limit', async () => {
    const phone = unusedPhone();
    const ask = () => guest.post('/auth/phone/start', { phone });
    expect(countStatuses(await inParallel(5, ask))).toEqual({ 204: 5 });

    expect(await ask()).toBeRefused(429, 'RATE_LIMITED');
  });
});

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
