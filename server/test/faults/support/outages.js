import { REQUEST_TIMEOUT_MS } from '@hanip/rules';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { MAINLAND } from '../../support/places.js';
import { createStack } from '../../support/stack.js';
import { withServersPerTest } from '../../support/vitest.js';
import { waitFor } from '../../support/wait-for.js';
import { TcpProxy } from './tcp-proxy.js';

const POSTGRES_PORT = 5432;

export const OUTAGES = [
  ['drops its connections', (proxy) => proxy.drop()],
  ['falls silent', (proxy) => proxy.silence()],
];

// A refusal is due before the app gives up on the call. The rest is room for a busy machine.
export const REFUSAL_DEADLINE_MS = 2 * REQUEST_TIMEOUT_MS;

// Tries again, as a 503 asks, and gives the first other reply.
export function onceAvailable(call) {
  return waitFor('a reply other than 503', async () => {
    const reply = await call();
    return reply.status !== 503 && reply;
  });
}

// A stack for the test file, whose server reaches PostgreSQL and the inbox through proxies.
// A server that a test adds reaches them directly.
export function stackBehindProxies() {
  const stack = createStack();
  const databaseProxy = new TcpProxy();
  const mailProxy = new TcpProxy();

  beforeAll(async () => {
    await stack.prepare(inject('templateDatabase'));
    await databaseProxy.start(stack.database.url, POSTGRES_PORT);
    await mailProxy.start(stack.inbox.url);
    await stack.server.start(
      stack.settingsWith({ DATABASE_URL: databaseProxy.url, SMTP_URL: mailProxy.url }),
    );
    await stack.region(MAINLAND);
  });

  afterEach(async () => {
    databaseProxy.mend();
    mailProxy.mend();
    if (stack.server.program.hasEnded) await stack.server.start();
    await onceAvailable(() => stack.guest.get('/health'));
  });

  afterAll(async () => {
    await Promise.all([databaseProxy.stop(), mailProxy.stop()]);
    await stack.stop();
  });

  return { ...withServersPerTest(stack), databaseProxy, mailProxy };
}
