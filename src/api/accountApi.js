/** @typedef {import('./schema').AccountResponse} Account */

/** Has the server mail a sign-in code to `email`. */
export const requestEmailCode = (apiClient, email) => apiClient.post('/auth/email-code', { email });

/** @returns {Promise<Account>} The account that the token is now bound to. */
export const verifyEmailCode = (apiClient, { email, code }) => apiClient.post('/auth/verify', { email, code });

/** @returns {Promise<Account>} The anonymous user that the token is now bound to. */
export const endSession = (apiClient) => apiClient.post('/auth/logout');

/** @returns {Promise<Account>} */
export const getAccount = (apiClient) => apiClient.get('/account');

/** @param {import('./schema').AccountUpdate} changes */
export const updateAccount = (apiClient, changes) => apiClient.patch('/account', changes);

/** Deletes the token's user on the server, which revokes the token. */
export const deleteServerAccount = (apiClient) => apiClient.delete('/account');
