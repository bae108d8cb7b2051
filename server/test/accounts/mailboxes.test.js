// A mailbox has one customer account, however its address is spelled.
import { randomUUID } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { countStatuses, inParallel } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';

const { guest, inbox, logIn, signedInCustomer, signUp } = stackForThisFile();

test.each([
  ['choi@example.com', 'choi@example.com'],
  ['one.mailbox@gmail.com', 'onemailbox+2@gmail.com'],
  ['kim+1@univ.example.com', 'kim+2@univ.example.com'],
  ['lee@univ.example.com', 'lee+a+b@univ.example.com'],
  ['onemailbox@hanmail.net', 'onemailbox@daum.net'],
])("after %s has signed up, %s can't", async (first, second) => {
  await bodyOf(signUp({ email: first }));

  expect(await signUp({ email: second })).toBeRefused(409, 'ACCOUNT_EXISTS');
});

test('of sign-ups that race for one mailbox, one wins', async () => {
  const replies = await inParallel(5, () => signUp({ email: `racer+${randomUUID()}@example.com` }));

  expect(countStatuses(replies)).toEqual({ 201: 1, 409: 4 });
});

test('another spelling of the mailbox signs in to its account', async () => {
  const { id, password } = await signedInCustomer({ email: 'park+1@hanmail.net' });

  const login = await logIn({ email: 'park@daum.net', password });

  expect(login.body.user.id).toBe(id);
});

test('an account at a Korean domain also signs in by its ASCII spelling', async () => {
  const password = randomUUID();
  const { user } = await bodyOf(signUp({ email: 'owner@예시가게.kr', password }));

  const login = await logIn({ email: `owner@${domainToASCII('예시가게.kr')}`, password });

  expect(login.body.user).toEqual(user);
});

test('accounts that already share a mailbox each keep signing in', async () => {
  const first = await signedInCustomer({ email: 'shared+1@example.com' });
  const second = await signedInCustomer({ email: 'shared+2@example.com' });

  const logins = [await logIn(first), await logIn(second)];

  expect(logins.map(({ body }) => body.user.id)).toEqual([first.id, second.id]);
});

test("another spelling of the mailbox resets its account, with a code sent to the account's own", async () => {
  const customer = await signedInCustomer({ email: 'kim+1@example.com' });
  const email = 'kim+2@example.com';
  await guest.post('/auth/reset/start', { email });
  const code = await inbox.nextCodeFor(customer.email);

  const reset = await guest.post('/auth/reset/verify', { email, code, password: randomUUID() });

  expect(reset.body.user.id).toBe(customer.id);
});
