// Ordinary calls run only a few at a time, and the rest wait their turn or are refused. So however
// large a crowd is, the event loop and the database pool have room for the calls at the counter.
import { setImmediate as nextLoopPass } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@hanip/rules';
import onHeaders from 'on-headers';
import pLimit from 'p-limit';

const NEVER_QUEUED = [
  // What a customer and the staff need to hand an item over.
  /^POST \/visits$/,
  /^GET \/visits\/[\da-f-]{36}$/,
  /^GET \/owner\/shops\/[^/]+\/visits$/,
  /^PATCH .+\/redeem$/,
  // A busy server must not be taken for a dead one.
  /^(GET|HEAD) \/health$/,
  // These wait on a mail server or a slow phone, and have limits of their own.
  /^POST (\/operator)?\/auth\//,
  /^POST \/operator\/regions\/(properties|preview|import)$/,
  /^POST \/media$/,
];

// Clients retry a refused read by themselves, so it is refused early.
const READS = { limit: pLimit(8), maxWaiting: 100, maxWaitMs: SECOND_MS / 2 };
// Nothing retries a change, so it waits almost as long as its caller does. Fewer run than the pool
// has connections, so those that wait for a row lock can't take them all.
const CHANGES = {
  limit: pLimit(6),
  maxWaiting: 1000,
  maxWaitMs: REQUEST_TIMEOUT_MS - 2 * SECOND_MS,
};

// Node accepts one new connection in each pass of its event loop. Calls start no faster than that,
// or a crowd's connections would pile up unseen in the kernel, ahead of the counter's.
const oneAtATime = pLimit(1);
const loopPassOfItsOwn = () => oneAtATime(nextLoopPass);

const RETRY_AFTER_SECONDS = 1;
const BUSY_JSON = JSON.stringify({
  code: 'UNAVAILABLE',
  message: 'The server is busy. Try again shortly.',
  retryAfterSeconds: RETRY_AFTER_SECONDS,
});

export function admitCalls(request, response, next) {
  const call = `${request.method} ${request.path}`;
  if (NEVER_QUEUED.some((pattern) => pattern.test(call))) return next();

  const { limit, maxWaiting, maxWaitMs } = request.method === 'GET' ? READS : CHANGES;
  if (limit.pendingCount >= maxWaiting) return refuse(response);

  const deadline = setTimeout(() => refuse(response), maxWaitMs);
  limit(async () => {
    clearTimeout(deadline);
    await loopPassOfItsOwn();
    // While it waited, the call was refused or its caller hung up.
    if (response.headersSent || response.closed) return;

    // The turn ends when the reply is ready, however long the caller then takes to download it.
    await new Promise((endTurn) => {
      onHeaders(response, endTurn);
      response.once('close', endTurn);
      next();
    });
  });
}

// Not an AppError, whose way to the error filter passes every route. In a crowd, whatever a refusal
// costs is taken from the calls that are served.
function refuse(response) {
  response.status(503).type('json').set('Retry-After', RETRY_AFTER_SECONDS).end(BUSY_JSON);
}
