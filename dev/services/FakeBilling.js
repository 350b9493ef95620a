import dayjs from 'dayjs';

import { BillingError } from '../../src/services/billing';
import { createId } from '../../src/services/ids';

const PLANS = {
  weekly: { price: 2.99, period: 'week' },
  monthly: { price: 7.99, period: 'month' },
  yearly: { price: 39.99, period: 'year' },
};
const PURCHASE_ERROR_CODES = { cancelled: 'purchase_cancelled', failed: 'purchase_failed' };
const priceFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** An in-memory `BillingService`. The development server's receipt verifier accepts its receipts. */
export class FakeBilling {
  scenario = 'success';
  transaction = null;
  hasOpenedManagement = false;
  listeners = new Set();

  async getPlans() {
    this.checkAvailability();
    return Object.entries(PLANS).map(([id, { price }]) => ({ id, price, localizedPrice: priceFormat.format(price) }));
  }

  async purchase(planId) {
    this.checkAvailability();
    if (this.scenario in PURCHASE_ERROR_CODES) throw new BillingError(PURCHASE_ERROR_CODES[this.scenario]);
    const expiresAt = dayjs().add(1, PLANS[planId].period).toISOString();
    this.transaction = { transactionId: createId(), planId, expiresAt };
    return this.getStatus();
  }

  async restore() {
    this.checkAvailability();
    return this.getStatus();
  }

  async getStatus() {
    return { receipt: this.transaction && JSON.stringify(this.transaction) };
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionManagement() {
    this.hasOpenedManagement = true;
  }

  /** Sets the result of later calls: `success`, `cancelled`, `failed` or `unavailable`. */
  setScenario(scenario) {
    this.scenario = scenario;
  }

  /** Ends the subscription that this instance sold. */
  expireSubscription() {
    if (!this.transaction) return;
    this.transaction.expiresAt = dayjs().subtract(1, 'minute').toISOString();
    this.listeners.forEach((listener) => listener());
  }

  checkAvailability() {
    if (this.scenario === 'unavailable') throw new BillingError('billing_unavailable');
  }
}
