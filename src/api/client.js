import { create as createAxios } from 'axios';

import { ApiError, convertHttpError } from './ApiError';

const TOKEN_KEY = 'authToken';
const REQUEST_TIMEOUT_MS = 20_000;

/** The timeout of a request that transfers an image, a recording or an artwork. */
export const TRANSFER_TIMEOUT_MS = 120_000;

/** Returns the phone's IANA time zone. */
export const getTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Creates the API client. It obtains an anonymous token at first need and again after a 401. Calls resolve to the
 * response body and reject with an `ApiError`. The request option `isPublic` skips authentication.
 */
export function createApiClient({ apiUrl, secureStore }) {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  let tokenPromise = null;

  async function createAnonymousToken() {
    const createUser = (timeZone) => sendRequest({ method: 'post', url: '/auth/anonymous', data: { timeZone } });
    // A phone with a manual offset reports a name such as GMT+05:30, which the server refuses.
    const { token } = await createUser(getTimeZone()).catch((error) =>
      error.code === 'validation_failed' ? createUser('UTC') : Promise.reject(error),
    );
    await secureStore.setItem(TOKEN_KEY, token);
    return token;
  }

  function loadToken(load) {
    tokenPromise = load().catch((error) => {
      tokenPromise = null;
      throw error;
    });
    return tokenPromise;
  }

  const getToken = () =>
    tokenPromise ?? loadToken(async () => (await secureStore.getItem(TOKEN_KEY)) ?? createAnonymousToken());

  async function sendRequest(config, token) {
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return (await http.request({ ...config, headers })).data;
    } catch (error) {
      throw convertHttpError(error);
    }
  }

  async function request({ isPublic, ...config }) {
    if (isPublic) return sendRequest(config);
    const usedTokenPromise = getToken();
    try {
      return await sendRequest(config, await usedTokenPromise);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      // Parallel requests that fail with the same token share one replacement.
      if (tokenPromise === usedTokenPromise) loadToken(createAnonymousToken);
      return sendRequest(config, await getToken());
    }
  }

  function uploadFile(url, filePart, options) {
    const data = new FormData();
    data.append('file', filePart);
    const headers = { 'Content-Type': 'multipart/form-data' };
    return request({ method: 'post', url, data, headers, timeout: TRANSFER_TIMEOUT_MS, ...options });
  }

  return {
    apiUrl,
    http,
    getToken,
    uploadFile,
    get: (url, options) => request({ method: 'get', url, ...options }),
    delete: (url, options) => request({ method: 'delete', url, ...options }),
    post: (url, data, options) => request({ method: 'post', url, data, ...options }),
    put: (url, data, options) => request({ method: 'put', url, data, ...options }),
    patch: (url, data, options) => request({ method: 'patch', url, data, ...options }),
  };
}
