import { createQueryClient } from '@hanip/client';
import { persistStore } from 'redux-persist';
import createStore from '../redux/store';
import createAccount from './account';
import { createI18n } from './i18n';
import { createPersistOptions } from './queryClient';

// Everything that holds state for one run of the app.
export default function createServices({ apiUrl, device }) {
  const store = createStore(device);
  const services = {
    apiUrl,
    device,
    i18n: createI18n(),
    store,
    storePersistor: persistStore(store),
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(),
  };
  const account = createAccount(services);

  return { ...services, account, api: account.api };
}
