import { setTimeout as sleep } from 'node:timers/promises';
import { REQUIRED_CONSENTS, SECOND_MS } from '@hanip/rules';
import { hashSync } from '@node-rs/argon2';
import axios from 'axios';
import { PASSWORD } from './data/people.mjs';

const passwordHash = hashSync(PASSWORD);

// The account is written directly, which spends none of the limit on codes.
export async function saveAccount({ database }, { role, email, displayName }) {
  await database.query(
    `INSERT INTO users (role, address, email, display_name, password_hash)
     VALUES ($1, $2, $2, $3, $4)
     ON CONFLICT (role, address) DO UPDATE SET password_hash = $4`,
    [role, email, displayName, passwordHash],
  );
}

// Gives { id, api }.
export async function signIn(demo, person) {
  const { settings } = demo;
  const { role, email } = person;
  await saveAccount(demo, person);

  const guest = connectApi(settings);
  const { token, user } = await guest.post('/auth/login', { role, email, password: PASSWORD });
  return { id: user.id, api: connectApi(settings, { Authorization: `Bearer ${token}` }) };
}

// A customer who has agreed is left alone, so that their own choices about alerts outlast a restart.
export async function agreeToAll({ api }) {
  const { hasAgreed } = await api.get('/me');
  if (hasAgreed) return;

  const kinds = [...REQUIRED_CONSENTS.customer, 'notifyEnabled', 'nightAlerts'];
  await api.post('/me/agreements', Object.fromEntries(kinds.map((kind) => [kind, true])));
}

// An axios client whose calls give the reply's body.
function connectApi(settings, headers) {
  const api = axios.create({ baseURL: settings.urls.api, headers, proxy: false });
  api.interceptors.response.use(
    (response) => response.data,
    async ({ config, response, message }) => {
      // The seed sends many calls at once, so on a slow computer the server asks some to wait.
      if (response?.data.code === 'UNAVAILABLE' && response.data.retryAfterSeconds) {
        await sleep(response.data.retryAfterSeconds * SECOND_MS);
        return api.request(config);
      }

      const cause = response ? JSON.stringify(response.data) : message;
      throw new Error(`The demo's ${config.method.toUpperCase()} ${config.url} failed: ${cause}`);
    },
  );
  return api;
}
