import { persistStore } from 'redux-persist';
import createApiClient from '../api/client';
import createStore from '../redux/store';
import { createI18n } from './i18n';
import { createPersistOptions, createQueryClient } from './queryClient';
import createSession from './session';

// Everything that holds state for one run of the app.
export default function createServices({ apiUrl, device }) {
  const i18n = createI18n();
  const store = createStore();
  const queryClient = createQueryClient();
  const session = createSession({ tokenStore: device.tokenStore, store, queryClient, i18n });

  return {
    apiUrl,
    device,
    i18n,
    store,
    storePersistor: persistStore(store),
    queryClient,
    persistOptions: createPersistOptions(),
    session,
    api: createApiClient({ apiUrl, session, i18n }),
  };
}
