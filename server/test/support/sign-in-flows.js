import { randomUUID } from 'node:crypto';
import { unusedEmail } from './account-fixtures.js';
import { bodyOf } from './client.js';

// The ways into an account as a person takes them, mail and all. Each gives its last reply.
export function signInFlows({ guest, inbox }) {
  function logIn({ email, password, role }) {
    return guest.post('/auth/login', { email, password, role });
  }

  async function signUp({ email = unusedEmail(), role, ...changes } = {}) {
    await bodyOf(guest.post('/auth/signup/start', { email, role }));
    const code = await inbox.nextCodeFor(email);
    const choices = { password: randomUUID(), displayName: 'Newcomer', ...changes };
    return guest.post('/auth/signup/verify', { email, role, code, ...choices });
  }

  async function resetPassword({ email, role }, password = randomUUID()) {
    await bodyOf(guest.post('/auth/reset/start', { email, role }));
    const code = await inbox.nextCodeFor(email);
    return guest.post('/auth/reset/verify', { email, role, code, password });
  }

  async function signInByPhone(phone) {
    await bodyOf(guest.post('/auth/phone/start', { phone }));
    return guest.post('/auth/phone/verify', { phone, code: await inbox.nextCodeFor(phone) });
  }

  return { logIn, signUp, resetPassword, signInByPhone };
}
