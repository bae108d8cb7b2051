import { createApiClient, createQueryClient } from '@hanip/client';
import { persistStore } from 'redux-persist';
import createStore from '../redux/store';
import createEndedTokens from './endedTokens';
import { createI18n } from './i18n';
import { createPersistOptions } from './queryClient';
import createSession from './session';

// Everything that holds state for one run of the app.
export default function createServices({ apiUrl, device }) {
  const i18n = createI18n();
  const store = createStore(device);
  const queryClient = createQueryClient();
  const endedTokens = createEndedTokens(device.tokenStore);
  const session = createSession({ device, endedTokens, store, queryClient, i18n });

  return {
    apiUrl,
    device,
    i18n,
    store,
    storePersistor: persistStore(store),
    queryClient,
    persistOptions: createPersistOptions(),
    endedTokens,
    session,
    api: createApiClient({
      baseURL: apiUrl,
      i18n,
      getToken: session.getToken,
      onTokenRefused: session.expire,
    }),
  };
}
