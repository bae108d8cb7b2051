import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@hanip/rules';
import { expect, test } from 'vitest';
import { unusedEmail, unusedPhone } from '../support/account-fixtures.js';
import { codeOtherThan } from '../support/inbox.js';
import { countStatuses, inParallel, inTurn } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';

const { age, database, guest, inbox, signedInCustomer } = stackForThisFile();

async function signUpCode(email = unusedEmail()) {
  await guest.post('/auth/signup/start', { email });
  return { email, code: await inbox.nextCodeFor(email) };
}

function enter(proof, path = '/auth/signup/verify') {
  return guest.post(path, { password: randomUUID(), displayName: 'Reader', ...proof });
}

function mistyped({ email, code }) {
  return { email, code: codeOtherThan(code) };
}

test('a wrong code is refused', async () => {
  const proof = await signUpCode();

  expect(await enter(mistyped(proof))).toBeRefused(401, 'UNAUTHORIZED');
});

test('a code is good once, however many enter it together', async () => {
  const proof = await signUpCode();

  const replies = await inParallel(5, () => enter(proof));

  expect(countStatuses(replies)).toEqual({ 201: 1, 401: 4 });
});

test.each([
  [9, 201],
  [10, 401],
])('a code entered after %i minutes gets %i', async (minutes, status) => {
  const proof = await signUpCode();
  await age.codes(minutes * MINUTE_MS);

  const reply = await enter(proof);

  expect(reply.status).toBe(status);
});

test('the right code still works after 4 wrong tries', async () => {
  const proof = await signUpCode();
  await inParallel(4, () => enter(mistyped(proof)));

  const reply = await enter(proof);

  expect(reply.status).toBe(201);
});

test('the right code is refused as spent after 5 wrong tries', async () => {
  const proof = await signUpCode();
  await inParallel(5, () => enter(mistyped(proof)));

  expect(await enter(proof)).toBeRefused(401, 'UNAUTHORIZED', { fields: { code: 'spentCode' } });
});

test("running out of tries doesn't tell who has an account", async () => {
  const { email } = await signedInCustomer();
  const unknown = unusedEmail();
  await guest.post('/auth/reset/start', { email });
  await guest.post('/auth/reset/start', { email: unknown });
  const { code } = mistyped({ code: await inbox.nextCodeFor(email) });

  const sixRefusals = (address) =>
    inTurn(6, async () => (await enter({ email: address, code }, '/auth/reset/verify')).body);

  expect(await sixRefusals(unknown)).toEqual(await sixRefusals(email));
});

test('a new code works after the last one ran out of tries', async () => {
  const spent = await signUpCode();
  await inParallel(5, () => enter(mistyped(spent)));

  const reply = await enter(await signUpCode(spent.email));

  expect(reply.status).toBe(201);
});

test("a refused password doesn't use the code up", async () => {
  const proof = await signUpCode();
  await enter({ ...proof, password: 'short' });

  const reply = await enter(proof);

  expect(reply.status).toBe(201);
});

test('a code is bound to its address', async () => {
  const { code } = await signUpCode();

  expect(await enter({ email: unusedEmail(), code })).toBeRefused(401, 'UNAUTHORIZED');
});

test('a code is bound to its role', async () => {
  const proof = await signUpCode();

  expect(await enter({ ...proof, role: 'owner' })).toBeRefused(401, 'UNAUTHORIZED');
});

test('a code is bound to its purpose', async () => {
  const { email } = await signedInCustomer();
  const proof = await signUpCode(email);

  expect(await enter(proof, '/auth/reset/verify')).toBeRefused(401, 'UNAUTHORIZED');
});

test('codes differ from one request to the next', async () => {
  const email = unusedEmail();

  const proofs = await inParallel(3, () => signUpCode(email));

  expect(new Set(proofs.map((proof) => proof.code)).size).toBeGreaterThan(1);
});

test('a code is not stored as it is', async () => {
  const { code } = await signUpCode();

  const rows = await database.query('SELECT * FROM one_time_codes');

  expect(rows.flatMap(Object.values).map(String)).not.toContain(code);
});

test('asking for a code stores no raw address', async () => {
  const { email } = await signUpCode();
  const phone = unusedPhone();
  await guest.post('/auth/phone/start', { phone });

  for (const address of [email, phone.slice(1), '127.0.0.1']) {
    expect(await database.tablesHolding(address)).toEqual([]);
  }
});
