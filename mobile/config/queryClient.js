import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import { keys } from '../api/keys';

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
