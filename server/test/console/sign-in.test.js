import { MINUTE_MS } from '@hanip/rules';
import { expect, test } from 'vitest';
import { stackForCommands } from '../operator/support.js';
import { unusedEmail } from '../support/account-fixtures.js';
import { bodyOf } from '../support/client.js';

const { age, guest, inbox, logIn, operator, signedInOperator, signedInOwner, withToken } =
  stackForCommands();

const NEW_PASSWORD = 'a new password';

// A flow is 'login' or 'password'.
async function mailedCode(flow, { email, password }) {
  await bodyOf(guest.post(`/operator/auth/${flow}/start`, { email, password }));
  return inbox.nextCodeFor(email);
}

function verify(flow, { email, password }, code) {
  return guest.post(`/operator/auth/${flow}/verify`, { email, password, code });
}

async function finish(flow, login) {
  return verify(flow, login, await mailedCode(flow, login));
}

async function signIn(login) {
  const { token, user } = await bodyOf(finish('login', login));
  return Object.assign(withToken(token), user);
}

async function isSignedIn(staff) {
  return (await staff.get('/operator/activity')).ok;
}

test('someone added on the command line sets a password and signs in', async () => {
  const login = { email: unusedEmail(), password: NEW_PASSWORD };

  await operator('operators', 'add', ` ${login.email.toUpperCase()}`);
  await finish('password', login);

  expect(await isSignedIn(await signIn(login))).toBe(true);
});

test('a removed operator is signed out', async () => {
  const leaver = await signedInOperator();

  await operator('operators', 'remove', leaver.email);

  expect(await isSignedIn(leaver)).toBe(false);
});

test("a removed operator's activity stays", async () => {
  const [leaver, colleague] = [await signIn(await signedInOperator()), await signedInOperator()];

  await operator('operators', 'remove', leaver.email);

  const { items } = await bodyOf(colleague.get('/operator/activity', { subjectId: leaver.id }));
  expect(items).toMatchObject([
    { action: 'operator.removed', subjectName: leaver.email },
    { action: 'operator.signedIn', actorName: leaver.email, origin: '127.0.0.1' },
  ]);
});

test('the password alone gives no token', async () => {
  const { email, password } = await signedInOperator();

  const reply = await guest.post('/operator/auth/login/start', { email, password });

  expect([reply.status, reply.text]).toEqual([204, '']);
});

test('the mailed code alone gives no token', async () => {
  const staff = await signedInOperator();
  const code = await mailedCode('login', staff);

  const reply = await verify('login', { ...staff, password: 'a wrong guess' }, code);

  expect(reply).toBeRefused(401, 'UNAUTHORIZED');
});

test("a code for setting a password doesn't sign in", async () => {
  const staff = await signedInOperator();

  const reply = await verify('login', staff, await mailedCode('password', staff));

  expect(reply).toBeRefused(401, 'UNAUTHORIZED');
});

test('setting a password gives no token', async () => {
  const staff = await signedInOperator();

  const reply = await finish('password', { ...staff, password: NEW_PASSWORD });

  expect([reply.status, reply.text]).toEqual([204, '']);
});

test('setting a password ends the earlier sign-ins', async () => {
  const staff = await signedInOperator();

  await bodyOf(finish('password', { ...staff, password: NEW_PASSWORD }));

  expect(await isSignedIn(staff)).toBe(false);
});

test.each(['customer', 'owner'])("an operator's login signs no %s in", async (role) => {
  expect(await logIn({ ...(await signedInOperator()), role })).toBeRefused(401, 'UNAUTHORIZED');
});

test("an owner's login doesn't open the console", async () => {
  const { email, password } = await signedInOwner();

  const reply = await guest.post('/operator/auth/login/start', { email, password, role: 'owner' });

  expect(reply).toBeRefused(401, 'UNAUTHORIZED');
});

test('after ten wrong passwords even the right one is locked out', async () => {
  const { email, password } = await signedInOperator();
  for (let guess = 0; guess < 10; guess += 1) {
    await guest.post('/operator/auth/login/start', { email, password: `${guess}` }).expect(401);
  }

  const reply = await guest.post('/operator/auth/login/start', { email, password });

  expect(reply).toBeRefused(429, 'RATE_LIMITED');
});

test("using up an address's other codes doesn't keep its operator out", async () => {
  const staff = await signedInOperator();
  for (let request = 0; request < 5; request += 1) await mailedCode('password', staff);
  await guest.post('/operator/auth/password/start', { email: staff.email }).expect(429);

  expect(await isSignedIn(await signIn(staff))).toBe(true);
});

test('a sign-in ends after 30 minutes, although its page kept reading', async () => {
  const staff = await signIn(await signedInOperator());

  await age.signInsOf(staff, 29 * MINUTE_MS);
  expect(await isSignedIn(staff)).toBe(true);
  await age.signInsOf(staff, MINUTE_MS);

  expect(await isSignedIn(staff)).toBe(false);
});

test.each([
  [29, true],
  [30, false],
])('%i minutes after a renewal, being signed in is %s', async (minutes, isStillIn) => {
  const staff = await signIn(await signedInOperator());
  await age.signInsOf(staff, 29 * MINUTE_MS);
  await staff.post('/operator/sign-in/renew').expect(204);

  await age.signInsOf(staff, minutes * MINUTE_MS);

  expect(await isSignedIn(staff)).toBe(isStillIn);
});

test("a sign-in that has ended can't be renewed", async () => {
  const staff = await signIn(await signedInOperator());

  await age.signInsOf(staff, 30 * MINUTE_MS);

  expect(await staff.post('/operator/sign-in/renew')).toBeRefused(401, 'UNAUTHORIZED');
});
