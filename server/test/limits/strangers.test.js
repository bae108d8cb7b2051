import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { unusedEmail } from '../support/account-fixtures.js';
import { codeOtherThan } from '../support/inbox.js';
import { countStatuses, inParallel, inTurn } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';
import { multiplyCallsSoFar } from './support.js';

const { age, database, guest, inbox, signedInCustomer } = stackForThisFile({ TRUST_PROXY: '1' });

beforeEach(() => age.rateLimits(DAY_MS));

function callerAt(ip) {
  const post = (path, body) => guest.post(path, body).set('X-Forwarded-For', ip);
  return {
    logIn: (email, password = randomUUID()) => post('/auth/login', { email, password }),
    askForCode: (email) => post('/auth/reset/start', { email }),
    enter: (email, code) => post('/auth/reset/verify', { email, code, password: randomUUID() }),
  };
}

const holder = callerAt('198.51.100.1');
const stranger = callerAt('198.51.100.2');
const oneOfMany = (index) => callerAt(`203.0.113.${index}`);

async function accountWithCode() {
  const { email } = await signedInCustomer();
  await holder.askForCode(email).expect(204);
  const code = await inbox.nextCodeFor(email);
  return { email, code, wrongCode: codeOtherThan(code) };
}

describe("a stranger can't", () => {
  test('lock an account with wrong passwords', async () => {
    const { email, password } = await signedInCustomer();

    await inTurn(11, () => stranger.logIn(email));

    expect(await holder.logIn(email, password)).toHaveProperty('status', 200);
  });

  test("use up an account's resets", async () => {
    const { email } = await signedInCustomer();

    await inTurn(11, () => stranger.askForCode(email));

    expect(await holder.askForCode(email)).toHaveProperty('status', 204);
  });

  test('void a code by asking for another', async () => {
    const { email, code } = await accountWithCode();

    await stranger.askForCode(email).expect(204);

    expect(await holder.enter(email, code)).toHaveProperty('status', 200);
  });

  test("use up a code's tries", async () => {
    const { email, code, wrongCode } = await accountWithCode();

    await inTurn(11, () => stranger.enter(email, wrongCode));

    expect(await holder.enter(email, code)).toHaveProperty('status', 200);
  });
});

test.each([
  [4, 200],
  [5, 401],
])(
  'after %i tries from other networks, the code entered from another gets %i',
  async (tries, status) => {
    const { email, code, wrongCode } = await accountWithCode();
    await inParallel(tries, (index) => oneOfMany(index).enter(email, wrongCode));

    expect(await oneOfMany(tries).enter(email, code)).toHaveProperty('status', status);
  },
);

describe('from all IP addresses together, an account', () => {
  test('is sent 10 codes', async () => {
    const email = unusedEmail();

    const replies = await inTurn(11, (index) => oneOfMany(index).askForCode(email));

    expect(countStatuses(replies)).toEqual({ 204: 10, 429: 1 });
  });

  test('allows 100 wrong passwords', async () => {
    const email = unusedEmail();
    await stranger.logIn(email);
    await multiplyCallsSoFar(database, 99);

    const replies = await inTurn(2, (index) => oneOfMany(index).logIn(email));

    expect(countStatuses(replies)).toEqual({ 401: 1, 429: 1 });
  });
});

describe('a new +tag each time', () => {
  const tagged = (email, index) => email.replace('@', `+${index}@`);

  test('sends a mailbox no more than its 5 codes', async () => {
    const email = unusedEmail();

    const replies = await inTurn(6, (index) =>
      guest.post('/auth/signup/start', { email: tagged(email, index) }),
    );

    expect(countStatuses(replies)).toEqual({ 204: 5, 429: 1 });
  });

  test.each([
    ['an account', signedInCustomer],
    ['a mailbox with no account', () => ({ email: unusedEmail() })],
  ])('gives no more than 10 wrong passwords for %s', async (_, create) => {
    const { email } = await create();

    const replies = await inTurn(11, (index) => stranger.logIn(tagged(email, index)));

    expect(countStatuses(replies)).toEqual({ 401: 10, 429: 1 });
  });
});

describe('one IP address may enter', () => {
  test('10 wrong codes for an account', async () => {
    const email = unusedEmail();

    const replies = await inTurn(11, () => stranger.enter(email, '000000'));

    expect(countStatuses(replies)).toEqual({ 401: 10, 429: 1 });
  });

  test('200 wrong codes in all', async () => {
    const guess = () => stranger.enter(unusedEmail(), '000000');
    await guess();
    await multiplyCallsSoFar(database, 199);

    const replies = await inTurn(2, guess);

    expect(countStatuses(replies)).toEqual({ 401: 1, 429: 1 });
  });
});

test.each([
  ['2001:db8:0:1::1', '2001:db8::1:ffff:0:0:2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
  ['::ffff:203.0.113.1', '203.0.113.1', 429],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 204],
])('once %s has had its 5 codes, %s gets %i', async (first, second, status) => {
  const email = unusedEmail();
  await inParallel(5, () => callerAt(first).askForCode(email));

  expect(await callerAt(second).askForCode(email)).toHaveProperty('status', status);
});

test('each IP address has its own 100 codes', async () => {
  await stranger.askForCode(unusedEmail());
  await multiplyCallsSoFar(database, 100);

  expect(await stranger.askForCode(unusedEmail())).toBeRefused(429, 'RATE_LIMITED');
  expect(await holder.askForCode(unusedEmail())).toHaveProperty('status', 204);
});
