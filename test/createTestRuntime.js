import { onlineManager } from '@tanstack/react-query';
import AxiosMockAdapter from 'axios-mock-adapter';
import dayjs from 'dayjs';

import { createFakeServices } from '../dev/services';
import { createAppRuntime } from '../src/AppProviders';

/** Returns a `GET /usage` reply. */
export const createUsage = (fields) => ({
  dailyLimit: 3,
  remainingCount: 3,
  resetsAt: dayjs().add(6, 'hour').toISOString(),
  ...fields,
});

const waitForRehydration = (persistor) =>
  new Promise((resolve) => persistor.subscribe(() => persistor.getState().bootstrapped && resolve()));

/**
 * Creates the app's real store and API client on fake services. `server` is an axios-mock-adapter, where a later
 * handler for a route replaces the default one. A second call within a test loads what the first persisted.
 */
export async function createTestRuntime(serviceOverrides) {
  const runtime = createAppRuntime(createFakeServices(serviceOverrides));
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  runtime.services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline));

  const server = new AxiosMockAdapter(runtime.apiClient.http);
  server.onPost('/auth/anonymous').reply(200, { userId: 'anonymous-user', token: 'anonymous-token' });
  server.onGet('/usage').reply(200, createUsage());

  await waitForRehydration(runtime.persistor);
  return { ...runtime, server };
}
