import { createEmail, enterCode, requestCode, signIn } from '../support/account';
import { getControl, getVisibleText, openApp, openTab, passParentalGate, setOffline, tapControl } from '../support/app';
import { purchasePro } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { createArtwork, openLibrary } from '../support/library';
import { expect, test } from '../support/test';
import { API_URL } from '../support/urls';

const stubReply = (page, path, status, json) =>
  page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );

test('sign-in', async ({ page }) => {
  await openApp(page, { isFreshInstall: true });
  await tapControl(page, 'Skip');
  await expect(getControl(page, 'Email me a code')).toBeVisible();
  await captureScreen(page, 'sign-in-email');
  await tapControl(page, 'Email me a code');
  await captureScreen(page, 'sign-in-invalid-email');
  await getControl(page, 'Email address', 'textbox').fill('robin@example.com');
  await setOffline(page, true);
  await captureScreen(page, 'sign-in-offline');
  await setOffline(page, false);

  await requestCode(page, createEmail());
  await enterCode(page, '4821');
  await captureScreen(page, 'sign-in-code');
  for (const code of ['invalid_code', 'code_expired', 'too_many_attempts']) {
    await stubReply(page, '/auth/verify', 400, { code });
    await enterCode(page, '482159');
    await expect(getVisibleText(page, 'A new code is on its way')).toBeHidden();
    await captureScreen(page, `sign-in-${code.replaceAll('_', '-')}`);
    if (code === 'code_expired') await tapControl(page, 'Send a new code');
  }
});

test('settings of an anonymous user', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const statuses = { camera: 'granted', photos: 'limited', microphone: 'blocked' };
    Object.entries(statuses).forEach((entry) => window.tintling.services.permissions.setStatus(...entry));
  });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await getVisibleText(page, 'Your choices').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'settings-choices');
  await tapControl(page, 'Delete account');
  await passParentalGate(page);
  await captureScreen(page, 'settings-delete-account');
});

test('settings of a signed-in user', async ({ page }) => {
  await openApp(page);
  await signIn(page, createEmail());
  await tapControl(page, 'Get Pro');
  await purchasePro(page);
  await expect(getVisibleText(page, 'Welcome to Tintling Pro!')).toBeHidden();
  await captureScreen(page, 'settings-signed-in');
  await setOffline(page, true);
  await captureScreen(page, 'settings-offline');
  await setOffline(page, false);
  await tapControl(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await tapControl(page, 'Cancel');

  await stubReply(page, '/account', 200, { id: 'anonymous-user', email: null });
  await tapControl(page, /^Sync now/);
  await getVisibleText(page, 'You were signed out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-session-expired');
});

test('a failed upload', async ({ page }) => {
  const artworks = [
    createArtwork('forest-fox', { title: 'Forest fox', progress: 0.8 }),
    createArtwork('happy-whale', { title: 'Happy whale', progress: 0.7 }),
  ];
  await openLibrary(page, { artworks });
  await stubReply(page, `/artworks/${artworks[1].id}/sync`, 413, { code: 'storage_limit_reached' });
  await openTab(page, 'Settings');
  await tapControl(page, 'Sign in');
  await enterCode(page, await requestCode(page, createEmail()));
  await expect(getVisibleText(page, 'Your backup is full')).toBeVisible();
  await expect(getVisibleText(page, "You're signed in")).toBeHidden();
  await captureScreen(page, 'settings-backup-full');
  await openTab(page, 'Library');
  await captureScreen(page, 'library-sync-badges');
});
