import { HttpException } from '@nestjs/common';

// Every refusal has the body { code, message, ...details }.
export class ApiError extends HttpException {
  constructor(status, body) {
    super(body, status);
  }
}

export function invalid(fields) {
  const message = `Check these fields: ${Object.keys(fields).join(', ')}.`;
  return new ApiError(400, { code: 'INVALID', message, fields });
}

export function unauthorized(message = 'Sign in to continue.') {
  return new ApiError(401, { code: 'UNAUTHORIZED', message });
}

export function notFound() {
  return new ApiError(404, { code: 'NOT_FOUND', message: 'Not found.' });
}

export function conflict(code, message, details) {
  return new ApiError(409, { code, message, ...details });
}

export function limitReached(limit, things) {
  return conflict('LIMIT_REACHED', `The limit is ${limit} ${things}.`, { limit });
}

export function tooLarge(message) {
  return new ApiError(413, { code: 'TOO_LARGE', message });
}

export function unavailable(message) {
  return new ApiError(503, { code: 'UNAVAILABLE', message: `${message} Try again shortly.` });
}
