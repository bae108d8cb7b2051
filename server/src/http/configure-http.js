import compression from 'compression';
import helmet from 'helmet';
import { ErrorFilter } from './error.filter.js';
import { logRequests } from './log-requests.js';
import { ownerCenter } from './owner-center.js';
import { validationPipe } from './validation.pipe.js';

export function configureHttp(app, settings) {
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(logRequests, helmet(), compression(), forbidCaching);
  app.enableCors({ origin: settings.CORS_ORIGINS, exposedHeaders: ['Date', 'Retry-After'] });
  app.use('/owner-center', ownerCenter);
  app.useBodyParser('json', { limit: '100kb' });
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ErrorFilter());
}

// Otherwise a phone's HTTP cache keeps an account's replies on disk after it signs out.
function forbidCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
