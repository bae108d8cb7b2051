import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, matchQuery } from '@tanstack/react-query';
import { keys } from '../api/keys';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Screens offer a retry; silent ones would stretch a 10 s timeout to most of a minute.
      queries: { retry: false },
      // By default a change made offline is sent on reconnect, which would record a visit that
      // the user was told had failed.
      mutations: { networkMode: 'always' },
    },
  });
}

// Of all the server's data, only the last map is kept on the phone.
export function createPersistOptions() {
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
