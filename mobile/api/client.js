import { REQUEST_TIMEOUT_MS } from '@hanip/rules';
import axios from 'axios';
import { AppError, assertOnline } from './errors';

function toAppError(cause) {
  // Android reports a timeout as a network error, so a missing reply never means "offline".
  if (!cause.response) return new AppError('NO_REPLY', { cause });

  const { code = 'UNKNOWN', ...details } = cause.response.data ?? {};
  return new AppError(code, { details, cause });
}

// Its calls resolve with the reply's body, and reject with an AppError.
export default function createApiClient({ apiUrl, session, i18n }) {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const bearer = () => `Bearer ${session.getToken()}`;
  const hasPresentToken = (request) => request?.headers.get('Authorization') === bearer();

  client.interceptors.request.use((request) => {
    assertOnline();
    request.headers.set('Accept-Language', i18n.language);
    if (session.getToken()) request.headers.set('Authorization', bearer());
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      // A late reply to the last account must not reach the one that has signed in since.
      if (session.getToken() && !hasPresentToken(response.config)) throw new AppError('NO_REPLY');
      return response.data;
    },
    async (error) => {
      if (!axios.isAxiosError(error)) throw error;

      // A wrong password or code is a 401 too, as is a late reply to an earlier sign-in.
      if (error.response?.status === 401 && hasPresentToken(error.config)) await session.expire();
      throw toAppError(error);
    },
  );

  return client;
}

// Not through the client, whose token is the present one. A 401 means that it has ended already.
export function logOut(apiUrl, token) {
  return axios.post('/auth/logout', undefined, {
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (status) => status === 204 || status === 401,
  });
}
