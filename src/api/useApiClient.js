import { createContext, use } from 'react';

export const ApiClientContext = createContext(null);

/** Returns the client that `createApiClient` created. */
export const useApiClient = () => use(ApiClientContext);
