import { createQueryClient } from '@hanip/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import { persistStore } from 'redux-persist';
import { keys } from '../api/keys';
import createStore from '../redux/store';
import createAccount from './account';
import { createI18n } from './i18n';

// Of all the server's data, only the last map is kept on the phone.
function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'hanip:lastMap' }),
    // Raise this when the shape of the map's shops changes.
    buster: '1',
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        matchQuery({ queryKey: keys.lastMap }, query) && query.state.status === 'success',
      shouldDehydrateMutation: () => false,
    },
  };
}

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
