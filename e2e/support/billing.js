import { expect } from '@playwright/test';

import { getControl, passParentalGate, tapControl } from './app';

/** Buys the selected plan on the open Paywall, and waits until the Paywall has closed. */
export async function purchasePro(page) {
  await tapControl(page, 'Subscribe');
  await passParentalGate(page);
  await expect(getControl(page, /^Yearly/, 'radio')).toBeHidden();
}

/** Sets the scenario of `FakeBilling`. */
export const setBillingScenario = (page, scenario) =>
  page.evaluate((name) => window.tintling.services.billing.setScenario(name), scenario);
