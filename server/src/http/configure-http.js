import { Logger, StandardSchemaValidationPipe } from '@nestjs/common';
import compression from 'compression';
import helmet from 'helmet';
import { invalid } from '../common/errors.js';
import { admitCalls, refuseAheadOfExpress } from './admit-calls.js';
import { ErrorFilter } from './error.filter.js';
import { logRequests } from './log-requests.js';
import { webEntry } from './web-entry.js';

const MAX_ISSUES_NAMED = 20;

// A shorter reply reaches a phone in one round trip anyway, and isn't worth the server's time.
const compress = compression({ threshold: '4kb' });

export function configureHttp(app, settings) {
  refuseAheadOfExpress(app.getHttpServer());
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  if (settings.TRUST_PROXY === 0) app.use(warnOfUntrustedProxy);
  app.use(logRequests, helmet(), forbidCaching);
  app.enableCors({ origin: settings.CORS_ORIGINS, exposedHeaders: ['Date', 'Retry-After'] });
  app.use('/owner-center', compress, webEntry('owner-center'));
  app.use('/operator-console', compress, webEntry('operator-console'));
  app.useBodyParser('json', { limit: '100kb' });
  // After the body is read, so that a slow sender holds no turn.
  app.use(admitCalls);
  app.use(compress);
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: toInvalidError }));
  app.useGlobalFilters(new ErrorFilter());
}

let hasWarnedOfProxy = false;

function warnOfUntrustedProxy(request, response, next) {
  if (request.headers['x-forwarded-for'] && !hasWarnedOfProxy) {
    hasWarnedOfProxy = true;
    new Logger('Settings').warn(
      'A call came with X-Forwarded-For, but TRUST_PROXY is 0. If a proxy stands in front, ' +
        "set it, or everyone shares one IP address's rate limits.",
    );
  }
  next();
}

// Otherwise a phone's HTTP cache keeps an account's replies on disk after it signs out.
function forbidCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function toInvalidError(issues) {
  const fields = {};
  for (const { path, message } of issues.slice(0, MAX_ISSUES_NAMED)) {
    fields[path.join('.') || 'request'] ??= message;
  }
  return invalid(fields);
}
