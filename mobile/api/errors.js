import { onlineManager } from '@tanstack/react-query';

// A failure that screens can word from its code: one of the server's, or one of the app's own.
export class AppError extends Error {
  constructor(code, { details = {}, cause } = {}) {
    super(code, { cause });
    this.code = code;
    this.details = details;
  }
}

export function assertOnline() {
  if (!onlineManager.isOnline()) throw new AppError('OFFLINE');
}
