/** Has the server verify `receipt`, or report the current status when it is null. Resolves to `{isPro, proExpiresAt}`. */
export const verifyReceipt = (apiClient, receipt) => apiClient.post('/billing/verify', { receipt });
