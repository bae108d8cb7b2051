import { Logger } from '@nestjs/common';

const logger = new Logger('Requests');

// Logs the route's pattern and never the address itself, which holds coordinates and photo keys.
export function logRequests(request, response, next) {
  const startedAt = performance.now();
  response.on('finish', () => {
    logger.log({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      milliseconds: Math.round(performance.now() - startedAt),
    });
  });
  next();
}
