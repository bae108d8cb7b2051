import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE, createMigrate, persistReducer } from 'redux-persist';
import { withPositiveSpan } from '../config/viewports';
import { accountSlice } from './slices/account.slice';
import { draftsSlice } from './slices/drafts.slice';
import { mapSlice } from './slices/map.slice';

// Each takes what the version before it stored.
const MIGRATIONS = {
  2: ({ session, map, ...stored }) => ({
    ...stored,
    account: session,
    map: { lastViewport: map?.lastRegion ? withPositiveSpan(map.lastRegion) : null },
  }),
};

// With a timeout, a slow read would start the app empty and then overwrite the saved drafts.
const PERSISTENCE = {
  key: 'hanip',
  version: 2,
  migrate: createMigrate(MIGRATIONS),
  storage: AsyncStorage,
  timeout: 0,
};

export default function createStore(device) {
  return configureStore({
    reducer: persistReducer(PERSISTENCE, combineSlices(accountSlice, mapSlice, draftsSlice)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: device },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }),
  });
}
