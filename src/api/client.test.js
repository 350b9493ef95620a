import AxiosMockAdapter from 'axios-mock-adapter';

import { FakeSecureStore } from '../../dev/services/FakeSecureStore';
import { createApiClient } from './client';

let secureStore;
let apiClient;
let server;

beforeEach(() => {
  secureStore = new FakeSecureStore();
  apiClient = createApiClient({ apiUrl: 'http://api.invalid', secureStore });
  server = new AxiosMockAdapter(apiClient.http);
  server.onPost('/auth/anonymous').reply(200, { token: 'valid-token' });
  server
    .onGet('/usage')
    .reply(({ headers }) => (headers.Authorization === 'Bearer valid-token' ? [200, 'usage'] : [401, {}]));
});

test('the first request obtains a token and stores it securely', async () => {
  await expect(apiClient.get('/usage')).resolves.toBe('usage');

  expect(await secureStore.getItem('authToken')).toBe('valid-token');
});

test('a stored token is reused', async () => {
  await secureStore.setItem('authToken', 'valid-token');

  await apiClient.get('/usage');

  expect(server.history.post).toHaveLength(0);
});

test('parallel requests with a revoked token share one replacement', async () => {
  await secureStore.setItem('authToken', 'revoked-token');

  await Promise.all([apiClient.get('/usage'), apiClient.get('/usage')]);

  expect(server.history.post).toHaveLength(1);
});

test('a request without a reply rejects as offline, and the next one tries again', async () => {
  server.onPost('/auth/anonymous').networkError();
  await expect(apiClient.get('/usage')).rejects.toMatchObject({ code: 'offline' });

  server.onPost('/auth/anonymous').reply(200, { token: 'valid-token' });
  await expect(apiClient.get('/usage')).resolves.toBe('usage');
});

test('a time zone that the server refuses is replaced with UTC', async () => {
  const replies = [
    [422, { code: 'validation_failed' }],
    [200, { token: 'valid-token' }],
  ];
  server.onPost('/auth/anonymous').reply(() => replies.shift());

  await apiClient.get('/usage');

  expect(JSON.parse(server.history.post[1].data)).toEqual({ timeZone: 'UTC' });
});
