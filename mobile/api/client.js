import { REQUEST_TIMEOUT_MS } from '@hanip/rules';
import axios from 'axios';

// Not through the client, whose token is the present one. A 401 means that it has ended already.
export function logOut(apiUrl, token) {
  return axios.post('/auth/logout', undefined, {
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (status) => status === 204 || status === 401,
  });
}
