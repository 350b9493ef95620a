/** A failed API call. `code` is the server's error code, `offline` without a reply, or `server_error` without a code. */
export class ApiError extends Error {
  constructor({ code, status }) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Converts an axios error. The result omits the request, which can hold a prompt or a token. */
export function convertHttpError({ response }) {
  if (!response) return new ApiError({ code: 'offline', status: null });
  return new ApiError({ code: response.data?.code ?? 'server_error', status: response.status });
}

/** Returns the error code of a step that downloads and then stores a file. */
export const getDownloadErrorCode = (error) => (error instanceof ApiError ? error.code : 'storage_full');
