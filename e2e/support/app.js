import { expect } from '@playwright/test';

import { API_URL } from './urls';

const PERSISTED_STATE_KEY = 'persist:tintling';
const RETURNING_USER_STATE = { preferences: { hasSeenOnboarding: true, hasAiConsent: true } };

/**
 * Opens the preview. `state` (slice name to fields) is persisted before the first launch only. By default it is that of
 * a user who has seen the onboarding and the AI notice; `isFreshInstall` starts with nothing stored.
 */
export async function openApp(page, { state, isFreshInstall = false } = {}) {
  // A file edit must not reload the page when the tests run against `npm run dev`.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  if (!isFreshInstall) {
    const slices = { ...RETURNING_USER_STATE, ...state, _persist: { version: 1, rehydrated: true } };
    const entries = Object.entries(slices).map(([name, slice]) => [name, JSON.stringify(slice)]);
    await page.addInitScript(
      ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
      [PERSISTED_STATE_KEY, JSON.stringify(Object.fromEntries(entries))],
    );
  }
  await page.goto(`/?apiUrl=${API_URL}`);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 120_000 });
}

/** Finds a control on the visible screen. A string `name` must match exactly. */
export const getControl = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

/** Finds text on the visible screen, ignoring the screens beneath it. */
export const getVisibleText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Taps a control. The last match is the topmost one, in a sheet if one is open. */
export const tapControl = (page, name, role) => getControl(page, name, role).last().click();

/** Switches to a bottom tab. */
export const openTab = (page, name) => tapControl(page, name, 'tab');

/** Opens a template from the Templates tab. */
export async function openTemplate(page, title) {
  await openTab(page, 'Templates');
  await getControl(page, 'Search templates', 'searchbox').fill(title);
  await tapControl(page, new RegExp(`^${title},`));
}

/** Waits for the parental gate and answers it correctly. */
export async function passParentalGate(page) {
  const question = await page.getByText(/^What is \d × \d\?$/).textContent();
  const [firstFactor, secondFactor] = question.match(/\d/g);
  for (const digit of String(firstFactor * secondFactor)) await tapControl(page, digit);
}

/** Simulates airplane mode, also after a reload, while the preview's own files stay reachable as they are on a phone. */
export async function setOffline(page, isOffline) {
  const overrideConnectivity = (isOnline) => {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  };
  if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${API_URL}/**`);
  await page.addInitScript(overrideConnectivity, !isOffline);
  await page.evaluate(overrideConnectivity, !isOffline);
}

/** Sets the fake image service's scenario. */
export async function setImageScenario(page, scenario) {
  await expect(
    await page.request.put(`${API_URL}/dev/image-service`, { data: { scenario, delaySeconds: 0 } }),
  ).toBeOK();
}
