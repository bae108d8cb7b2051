import { SECOND_MS } from '@hanip/rules';
import { Logger } from '@nestjs/common';

const logger = new Logger('Requests');

// Logs the route's pattern and never the address itself, which holds coordinates and photo keys.
export function logRequests(request, response, next) {
  const startedAt = performance.now();
  response.on('finish', () => {
    const gotNoTurn = response.statusCode === 503 && !request.route;
    if (gotNoTurn) return;

    logger.log({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      milliseconds: Math.round(performance.now() - startedAt),
    });
  });
  next();
}

let refusalCount = 0;

// One line a second. A line for each would flood the log, and take time from the calls being served.
export function countRefusal() {
  refusalCount += 1;
  if (refusalCount > 1) return;

  setTimeout(() => {
    logger.warn(`Too busy. Calls refused in the last second: ${refusalCount}`);
    refusalCount = 0;
  }, SECOND_MS);
}
