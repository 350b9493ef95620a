import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getControl, getVisibleText, openTab, tapControl } from './app';
import { API_URL } from './urls';

/** Returns an address that no account has. */
export const createEmail = () => `robin.${randomUUID().slice(0, 6)}@example.com`;

/** Submits `email` on the open SignIn screen and resolves to the code that the dev mailer received. */
export async function requestCode(page, email) {
  await getControl(page, 'Email address', 'textbox').fill(email);
  await tapControl(page, 'Email me a code');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  const response = await page.request.get(`${API_URL}/dev/email-code`, { params: { email } });
  return (await response.json()).code;
}

/** Enters a code, which submits it once it is complete. */
export const enterCode = (page, code) => getControl(page, '6-digit code', 'textbox').fill(code);

/** Signs in from the Settings tab and waits for the first sync. */
export async function signIn(page, email) {
  await openTab(page, 'Settings');
  await tapControl(page, 'Sign in');
  await enterCode(page, await requestCode(page, email));
  await expect(getVisibleText(page, 'All backed up')).toBeVisible();
}

/** Syncs from the Settings tab and waits until the run has finished. */
export async function syncLibrary(page) {
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, 'All backed up')).toBeVisible();
  await Promise.all([page.waitForResponse(`${API_URL}/stories?*`), tapControl(page, /^Sync now/)]);
  await expect(getVisibleText(page, 'All backed up')).toBeVisible();
}
