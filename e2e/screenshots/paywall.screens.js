import { getControl, getVisibleText, openApp, passParentalGate, setOffline, tapControl } from '../support/app';
import { purchasePro, setBillingScenario } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

const PRO_BUTTON = /^(Tintling )?Pro$/;

const suspendBillingCall = (page, methodName) =>
  page.evaluate((name) => {
    window.tintling.services.billing[name] = () => new Promise(() => {});
  }, methodName);

test('Paywall', async ({ page }) => {
  await openApp(page);
  await setBillingScenario(page, 'unavailable');
  await tapControl(page, PRO_BUTTON);
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'paywall-store-unavailable');

  await setBillingScenario(page, 'success');
  await tapControl(page, 'Retry');
  await captureScreen(page, 'paywall');
  await tapControl(page, 'Restore');
  await expect(page.getByText('no active subscription')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  for (const scenario of ['cancelled', 'failed']) {
    await setBillingScenario(page, scenario);
    await tapControl(page, 'Subscribe');
    await passParentalGate(page);
    await captureScreen(page, `paywall-${scenario}`);
  }
  for (const title of ['Terms', 'Privacy']) {
    await tapControl(page, title, 'link');
    await captureScreen(page, `legal-${title.toLowerCase()}`);
    await tapControl(page, 'Back');
  }

  await setBillingScenario(page, 'success');
  await purchasePro(page);
  await tapControl(page, PRO_BUTTON);
  await expect(getVisibleText(page, 'Welcome to Tintling Pro!')).toBeHidden();
  await captureScreen(page, 'paywall-already-pro');
});

test('Paywall while loading and offline', async ({ page }) => {
  await openApp(page);
  await suspendBillingCall(page, 'getPlans');
  await tapControl(page, PRO_BUTTON);
  await captureScreen(page, 'paywall-loading');
  await setOffline(page, true);
  await captureScreen(page, 'paywall-offline');
});

test('Paywall while purchasing', async ({ page }) => {
  await openApp(page);
  await suspendBillingCall(page, 'purchase');
  await tapControl(page, 'Photo, Pro');
  await tapControl(page, 'Subscribe');
  await captureScreen(page, 'parental-gate');
  for (const digit of '11') await tapControl(page, digit);
  await captureScreen(page, 'parental-gate-wrong-answer');
  await passParentalGate(page);
  await captureScreen(page, 'paywall-purchasing');
});
