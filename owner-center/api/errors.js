// A failure that screens can word from its code: one of the server's, or one of our own.
export class AppError extends Error {
  constructor(code, { details, cause } = {}) {
    super(code, { cause });
    this.code = code;
    this.details = details;
  }
}
