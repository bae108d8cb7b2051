import { createApiClient } from '@hanip/client';
import i18n from '../config/i18n';
import { useStore } from '../config/store';

export const api = createApiClient({
  i18n,
  getToken: () => useStore.getState().token,
  // Only the token goes. The drafts wait for the same account to sign in again.
  onTokenRefused: () => useStore.setState({ token: null }),
});
