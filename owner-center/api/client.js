import { createApiClient } from '@hanip/client';
import i18n from '../config/i18n';
import { expireSession, useSession } from '../config/session';

export const api = createApiClient({
  i18n,
  getToken: () => useSession.getState().token,
  onTokenRefused: expireSession,
});
