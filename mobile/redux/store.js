import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE, persistReducer } from 'redux-persist';
import { draftsSlice } from './slices/drafts.slice';
import { mapSlice } from './slices/map.slice';
import { sessionSlice } from './slices/session.slice';

// With a timeout, a slow read would start the app empty and then overwrite the saved drafts.
const PERSISTENCE = { key: 'hanip', version: 1, storage: AsyncStorage, timeout: 0 };

export default function createStore(device) {
  return configureStore({
    reducer: persistReducer(PERSISTENCE, combineSlices(sessionSlice, mapSlice, draftsSlice)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: device },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }),
  });
}
