import { Linking, Platform } from 'react-native';

/**
 * @typedef {object} Plan
 * @property {'weekly' | 'monthly' | 'yearly'} id
 * @property {number} price In the store's currency. Used only to compare plans.
 * @property {string} localizedPrice The price as the store formats it for the user.
 */

/**
 * The interface to an app store. Its promises reject with a `BillingError`. A receipt is opaque to the app: the server
 * verifies it and decides the Pro status.
 * @typedef {object} BillingService
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string) => Promise<{receipt: string}>} purchase
 * @property {() => Promise<{receipt: string | null}>} restore Asks the store for the account's purchases.
 * @property {() => Promise<{receipt: string | null}>} getStatus Reads the phone's receipt without prompting.
 * @property {(listener: () => void) => () => void} subscribe Reports renewals, refunds and expiry.
 * @property {() => Promise<void>} openSubscriptionManagement
 */

/** A failed store call. `code` is `billing_unavailable`, `purchase_cancelled` or `purchase_failed`. */
export class BillingError extends Error {
  constructor(code) {
    super(`Store request failed with code ${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

const SUBSCRIPTION_MANAGEMENT_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

const rejectAsUnavailable = () => Promise.reject(new BillingError('billing_unavailable'));

/** @returns {BillingService} The production service. No store is connected to it, so it sells nothing. */
export function createBilling() {
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getStatus: async () => ({ receipt: null }),
    subscribe: () => () => {},
    openSubscriptionManagement: () => Linking.openURL(SUBSCRIPTION_MANAGEMENT_URL),
  };
}
