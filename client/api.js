import { REQUEST_TIMEOUT_MS } from '@hanip/rules';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { correctClock } from './clock.js';

// A failure that screens can word from its code: one of the server's, or one of the client's own.
export class AppError extends Error {
  constructor(code, { details = {}, cause } = {}) {
    super(code, { cause });
    this.code = code;
    this.details = details;
  }
}

function toAppError(cause) {
  // Android reports a timeout as a network error, so a missing reply never means "offline".
  if (!cause.response) return new AppError('NO_REPLY', { cause });

  const { code = 'UNKNOWN', ...details } = cause.response.data ?? {};
  return new AppError(code, { details, cause });
}

// Its calls resolve with the reply's body, and reject with an AppError.
export function createApiClient({ baseURL, i18n, getToken, onTokenRefused }) {
  const api = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  const bearer = () => `Bearer ${getToken()}`;
  const hasCurrentToken = (request) => request?.headers.get('Authorization') === bearer();

  api.interceptors.request.use((request) => {
    if (!onlineManager.isOnline()) throw new AppError('OFFLINE');

    request.headers.set('Accept-Language', i18n.language);
    if (getToken()) request.headers.set('Authorization', bearer());
    request.sentAt = Date.now();
    return request;
  });

  api.interceptors.response.use(
    (response) => {
      correctClock(response.headers.get('Date'), response.config.sentAt);
      // A late reply to the last account must not reach the one that has signed in since.
      if (getToken() && !hasCurrentToken(response.config)) throw new AppError('NO_REPLY');
      return response.data;
    },
    async (error) => {
      if (!axios.isAxiosError(error)) throw error;

      // A wrong password or code is a 401 too, as is a late reply to an earlier sign-in.
      if (error.response?.status === 401 && hasCurrentToken(error.config)) await onTokenRefused();
      throw toAppError(error);
    },
  );

  return api;
}
