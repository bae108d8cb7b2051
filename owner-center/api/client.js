import { REQUEST_TIMEOUT_MS } from '@hanip/rules';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import i18n from '../config/i18n';
import { expireSession, useSession } from '../config/session';
import { AppError } from './errors';

// Its calls resolve with the reply's body, and reject with an AppError.
export const api = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { 'Accept-Language': i18n.language },
});

export function authorization() {
  const { token } = useSession.getState();
  return token && `Bearer ${token}`;
}

api.interceptors.request.use((request) => {
  if (!onlineManager.isOnline()) throw new AppError('OFFLINE');
  if (authorization()) request.headers.set('Authorization', authorization());
  return request;
});

api.interceptors.response.use(
  (response) => response.data,
  (cause) => {
    if (!axios.isAxiosError(cause)) throw cause;
    if (!cause.response) throw new AppError('NO_REPLY', { cause });

    // A wrong password or code is a 401 too, as is a late reply to an earlier sign-in.
    const sentPresentToken = cause.config.headers.get('Authorization') === authorization();
    if (cause.response.status === 401 && sentPresentToken) expireSession();

    const { code = 'UNKNOWN', ...details } = cause.response.data ?? {};
    throw new AppError(code, { details, cause });
  },
);
