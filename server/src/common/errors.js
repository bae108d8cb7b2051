// The one kind of error that services throw: a failure whose cause the caller should be told.
// HTTP answers with { code, message, ...details } (see http/error.filter.js), and the command line
// prints the message (see exitWith).
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function invalid(fields) {
  const message = `Check these fields: ${Object.keys(fields).join(', ')}.`;
  return new AppError('INVALID', message, { fields });
}

export function unauthorized(message = 'Sign in to continue.') {
  return new AppError('UNAUTHORIZED', message);
}

export function notFound(message = 'Not found.') {
  return new AppError('NOT_FOUND', message);
}

export function limitReached(limit, things) {
  return new AppError('LIMIT_REACHED', `The limit is ${limit} ${things}.`, { limit });
}

export function unavailable(message) {
  return new AppError('UNAVAILABLE', `${message} Try again shortly.`);
}

export function requireAllFound(kind, ids, rows) {
  const unknownId = ids.find((id) => !rows.some((row) => row.id === id));
  if (unknownId) throw notFound(`No ${kind} has the id ${unknownId}. Nothing was changed.`);
}

export function exitWith(error) {
  console.error(error instanceof AppError ? printable(error.message) : error.stack);
  process.exit(1);
}

// Keeps users' text from moving the cursor, changing colours or reversing a terminal's line.
export function printable(text) {
  return String(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
}
