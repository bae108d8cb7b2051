// Ordinary calls run only a few at a time, and the rest wait their turn or are refused. So however
// large a crowd is, the event loop and the database pool have room for the calls at the counter.
import { setImmediate as nextLoopPass } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@hanip/rules';
import onHeaders from 'on-headers';
import pLimit from 'p-limit';
import { renderErrorPage } from '../pages/error-page.filter.js';
import { describeVisitor } from '../pages/page-middleware.js';
import { countRefusal } from './log-requests.js';

// Listed here, not marked on their routes, so that a crowd is refused before the cost of routing.
const NEVER_QUEUED = [
  // What a customer and the staff need to hand an item over.
  /^POST \/visits$/,
  /^GET \/visits\/[\da-f-]{36}$/,
  /^GET \/owner\/shops\/[^/]+\/visits$/,
  /^PATCH .+\/redeem$/,
  // A busy server must not be taken for a dead one.
  /^(GET|HEAD) \/health$/,
  // Static files need no database, and the page that says "busy" needs its styles.
  /^(GET|HEAD) \/(assets|owner-center|operator-console)\//,
  // These wait on a mail server or a slow phone, and have limits of their own.
  /^POST (\/operator)?\/auth\//,
  /^POST \/operator\/regions\/(properties|preview|import)$/,
  /^POST \/media$/,
];

// Clients retry a refused read by themselves, so it is refused early.
const READS = { limit: pLimit(8), maxWaiting: 100, maxWaitMs: SECOND_MS / 2 };
// Nothing retries a photo or a change, so it waits almost as long as its caller does.
const LONG_WAIT = { maxWaiting: 1000, maxWaitMs: REQUEST_TIMEOUT_MS - 2 * SECOND_MS };
const PHOTOS = { limit: pLimit(4), ...LONG_WAIT };
// Fewer than the pool has connections, so that those which wait for a row lock can't take them all.
const CHANGES = { limit: pLimit(6), ...LONG_WAIT };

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

// In a crowd, whatever a refusal costs is taken from the calls that are served, and through Express
// it costs a third as much as one of them. So a call whose queue is full is refused ahead of Express,
// unless it is a browser's, which needs a page or CORS headers.
export function refuseAheadOfExpress(server) {
  const [express] = server.listeners('request');
  server.off('request', express).on('request', (request, response) => {
    const queue = queueFor(request);
    const needsExpress = wantsPage(request) || request.headers.origin;
    if (queue && isFull(queue) && !needsExpress) refuse(request, response);
    else express(request, response);
  });
}

export function admitCalls(request, response, next) {
  const queue = queueFor(request);
  if (!queue) return next();
  if (isFull(queue)) return refuse(request, response);

  let isRefused = false;
  const deadline = setTimeout(() => {
    isRefused = true;
    refuse(request, response);
  }, queue.maxWaitMs);

  queue.limit(async () => {
    clearTimeout(deadline);
    if (isRefused) return;
    await loopPassOfItsOwn();
    // Its caller hung up while it waited.
    if (response.closed) return;

    // The turn ends when the reply is ready, however long the caller then takes to download it.
    await new Promise((endTurn) => {
      onHeaders(response, endTurn);
      response.once('close', endTurn);
      next();
    });
  });
}

// Gives null for a call that needs no turn.
function queueFor({ method, url }) {
  const [path] = url.split('?');
  const call = `${method} ${path}`;
  if (NEVER_QUEUED.some((pattern) => pattern.test(call))) return null;
  if (method !== 'GET' && method !== 'HEAD') return CHANGES;
  return path.startsWith('/media/') ? PHOTOS : READS;
}

function isFull({ limit, maxWaiting }) {
  return limit.pendingCount >= maxWaiting;
}

function wantsPage(request) {
  return request.headers.accept?.includes('text/html');
}

// Not an AppError, whose way to the error filter passes every route.
function refuse(request, response) {
  countRefusal();
  response.statusCode = 503;
  response.setHeader('Retry-After', RETRY_AFTER_SECONDS);
  if (wantsPage(request)) describeVisitor(request, response, () => renderErrorPage(response));
  else response.setHeader('Content-Type', 'application/json; charset=utf-8').end(BUSY_JSON);
}
