import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

/** Options for a query whose last reply is kept across launches for offline use. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

/** Creates the React Query client. A mutation fails at once when offline, so its screen can say so. */
export const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { retry: 1 }, mutations: { networkMode: 'always' } } });

/** Creates the `persistOptions` of `PersistQueryClientProvider`. */
export const createQueryPersistOptions = () => ({
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache', throttleTime: 0 }),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
  },
});
