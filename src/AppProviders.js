import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { createApiClient } from './api/client';
import { createQueryClient, createQueryPersistOptions } from './api/queryClient';
import { ApiClientContext } from './api/useApiClient';
import { ServicesContext } from './hooks/useServices';
import './locales';
import { createStore } from './store';

/** Creates the objects that live as long as the app. */
export function createAppRuntime(services) {
  const apiClient = createApiClient(services);
  const queryClient = createQueryClient();
  const { store, persistor } = createStore({ services, apiClient, queryClient });
  return { services, apiClient, queryClient, store, persistor, queryPersistOptions: createQueryPersistOptions() };
}

/** Provides `runtime` to `children`, which render once the persisted state is loaded. */
export function AppProviders({ runtime, children }) {
  // A cached reply is shown at once and fetched again at each launch.
  const refreshCachedQueries = () => runtime.queryClient.invalidateQueries({ refetchType: 'none' });
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={runtime.services}>
            <ApiClientContext value={runtime.apiClient}>
              <StoreProvider store={runtime.store}>
                <PersistQueryClientProvider
                  client={runtime.queryClient}
                  persistOptions={runtime.queryPersistOptions}
                  onSuccess={refreshCachedQueries}
                >
                  <PersistGate persistor={runtime.persistor}>{children}</PersistGate>
                </PersistQueryClientProvider>
              </StoreProvider>
            </ApiClientContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
