import { Catch, HttpException, HttpStatus, Logger } from '@nestjs/common';
import { AppError, invalid, notFound, unavailable } from '../common/errors.js';
import {
  isDeadlock,
  isForeignKeyViolation,
  isOutage,
  isReadOnly,
} from '../database/database-errors.js';

// Any other code, such as COOLDOWN or ALREADY_OFFERING, is a 409 Conflict.
const STATUS_BY_CODE = {
  INVALID: 400,
  UNAUTHORIZED: 401,
  BANNED: 403,
  FORBIDDEN: 403,
  NO_VERIFIED_VISIT: 403,
  OWN_SHOP: 403,
  SHOP_SUSPENDED: 403,
  NOT_FOUND: 404,
  TOO_LARGE: 413,
  UNSUPPORTED_PHOTO: 415,
  REGION_CLOSED: 422,
  TOO_FAR: 422,
  WRONG_SHOP: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
};

@Catch()
export class ErrorFilter {
  logger = new Logger('Errors');

  catch(error, host) {
    const request = host.switchToHttp().getRequest();
    // A phone that loses its signal during an upload is no fault of ours, and hears no reply.
    if (request.destroyed && !request.complete) return;

    const response = host.switchToHttp().getResponse();
    const { code, message, details } = this.toAppError(error);

    if (details.retryAfterSeconds) response.set('Retry-After', details.retryAfterSeconds);
    response.status(STATUS_BY_CODE[code] ?? HttpStatus.CONFLICT);
    this.send(response, { code, message, ...details });
  }

  send(response, refusal) {
    response.type('json').json(refusal);
  }

  toAppError(error) {
    if (error instanceof AppError) return error;
    if (error instanceof HttpException) return fromFramework(error.getStatus());
    // What the call refers to was deleted while the call ran.
    if (isForeignKeyViolation(error)) return notFound();

    // Only the stack is logged, because a failed query's error also carries its parameters.
    this.logger.error(error.stack);
    if (isOutage(error)) return unavailable("The database isn't answering.");
    if (isReadOnly(error)) return unavailable('The database is read-only.');
    if (isDeadlock(error)) return unavailable('Another change got in the way.');
    return new AppError('INTERNAL', 'Something went wrong on our side.');
  }
}

function fromFramework(status) {
  if (status === HttpStatus.NOT_FOUND) return notFound();
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new AppError('TOO_LARGE', 'The limit is 100 kB of JSON, or a 5 MiB photo.');
  }
  return invalid({ request: 'unreadable' });
}
