import { expect, test } from 'vitest';
import { unusedPhone } from '../support/account-fixtures.js';
import { stackForThisFile } from '../support/vitest.js';

const { guest, inbox, signInByPhone } = stackForThisFile();

test('the code is mailed to the SMS gateway, under the number in E.164', async () => {
  await guest.post('/auth/phone/start', { phone: '010-7345-6789' }).expect(204);

  expect(await inbox.nextCodeFor('821073456789@sms.example.com')).toHaveLength(6);
});

test.each(['en', 'ko'])('the text in %s has 60 characters at most', async (language) => {
  const phone = unusedPhone();

  await guest.post('/auth/phone/start', { phone }).set('Accept-Language', language);

  const { subject, text } = await inbox.nextMailTo(phone);
  expect(`${subject} ${text.trim()}`.length).toBeLessThanOrEqual(60);
});

test('a first sign-in creates a customer', async () => {
  const phone = unusedPhone();

  const reply = await signInByPhone(phone);

  expect(reply.status).toBe(200);
  expect(reply.body.user).toMatchObject({ role: 'customer', phone, email: null });
});

test("the generated name doesn't give the number away", async () => {
  const { body } = await signInByPhone('+821087654321');

  expect(body.user.displayName).toMatch(/\p{Letter}/u);
  expect(body.user.displayName).not.toMatch(/8765|4321/);
});

test('a later sign-in finds the same account, however the number is typed', async () => {
  const first = await signInByPhone('+821091234567');
  await guest.post('/auth/phone/start', { phone: '010-9123-4567' });
  const code = await inbox.nextCodeFor('+821091234567');

  const second = await guest.post('/auth/phone/verify', { phone: '010 9123 4567', code });

  expect(second.body.user).toEqual(first.body.user);
});

test("another number's code is refused", async () => {
  const phone = unusedPhone();
  await guest.post('/auth/phone/start', { phone });
  const code = await inbox.nextCodeFor(phone);

  const reply = await guest.post('/auth/phone/verify', { phone: unusedPhone(), code });

  expect(reply).toBeRefused(401, 'UNAUTHORIZED');
});

test("a number that can't exist is refused", async () => {
  const reply = await guest.post('/auth/phone/start', { phone: '010-12' });

  expect(reply.body.fields).toEqual({ phone: 'invalidPhone' });
});
