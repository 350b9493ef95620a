import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { accountSlice } from './accountSlice';
import { artworksSlice } from './artworksSlice';
import { charactersSlice } from './charactersSlice';
import { chunkedStorage } from './chunkedStorage';
import { doodleDraftSlice } from './doodleDraftSlice';
import { exportsSlice } from './exportsSlice';
import { generationsSlice } from './generationsSlice';
import { permissionsSlice } from './permissionsSlice';
import { photoDraftSlice } from './photoDraftSlice';
import { preferencesSlice } from './preferencesSlice';
import { promptDraftSlice } from './promptDraftSlice';
import { storiesSlice } from './storiesSlice';
import { studioSlice } from './studioSlice';
import { subscriptionSlice } from './subscriptionSlice';
import { syncSlice } from './syncSlice';

const PERSIST_CONFIG = {
  key: 'tintling',
  version: 1,
  // iOS has no row limit, and writes several rows without a transaction.
  storage: Platform.OS === 'android' ? chunkedStorage : AsyncStorage,
  stateReconciler: autoMergeLevel2,
  // With a timeout, a slow read starts the app empty and the next write overwrites the saved state.
  timeout: 0,
};

const rootReducer = combineSlices(
  accountSlice,
  artworksSlice,
  charactersSlice,
  doodleDraftSlice,
  exportsSlice,
  generationsSlice,
  permissionsSlice,
  photoDraftSlice,
  preferencesSlice,
  promptDraftSlice,
  storiesSlice,
  studioSlice,
  subscriptionSlice,
  syncSlice,
);

/** Creates the persisted store. Thunks receive `{services, apiClient, queryClient}` as their third argument. */
export function createStore(extraArgument) {
  const store = configureStore({
    reducer: persistReducer(PERSIST_CONFIG, rootReducer),
    // Both development checks walk the whole state on each action, which is slow with a large library.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
}
