import { Catch, HttpException, Logger } from '@nestjs/common';
import { ApiError, invalid, notFound, tooLarge, unavailable } from '../common/api-error.js';
import { isDeadlock, isForeignKeyViolation, isOutage } from '../database/database-errors.js';

@Catch()
export class ErrorFilter {
  logger = new Logger('Errors');

  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    const refusal = this.toApiError(error);
    const body = refusal.getResponse();

    if (body.retryAfterSeconds) response.set('Retry-After', body.retryAfterSeconds);
    response.status(refusal.getStatus()).type('json').json(body);
  }

  toApiError(error) {
    if (error instanceof ApiError) return error;
    if (error instanceof HttpException) return fromFramework(error);
    // What the call refers to was deleted while the call ran.
    if (isForeignKeyViolation(error)) return notFound();

    // The stack alone, because a failed query's error also carries its parameters.
    this.logger.error(error.stack);
    if (isOutage(error)) return unavailable("The database isn't answering.");
    if (isDeadlock(error)) return unavailable('Another change got in the way.');
    return new ApiError(500, { code: 'INTERNAL', message: 'Something went wrong on our side.' });
  }
}

function fromFramework(error) {
  if (error.getStatus() === 404) return notFound();
  if (error.getStatus() === 413) return tooLarge('The limit is 100 kB of JSON, or a 5 MiB photo.');
  return invalid({ request: 'unreadable' });
}
