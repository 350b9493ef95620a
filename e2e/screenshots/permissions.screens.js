import { getControl, openApp, openTab, tapControl } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openPhotoSource } from '../support/photo';
import { expect, test } from '../support/test';

const setRequestResult = (page, name, status) =>
  page.evaluate((result) => window.tintling.services.permissions.setRequestResult(...result), [name, status]);

test('camera and photos permissions', async ({ page }) => {
  await openApp(page);
  await openPhotoSource(page);
  await expect(page.getByText('Welcome to Tintling Pro!')).toBeHidden();
  await setRequestResult(page, 'camera', 'blocked');
  await setRequestResult(page, 'photos', 'denied');

  await tapControl(page, 'Take a photo');
  await captureScreen(page, 'permission-camera');
  await tapControl(page, 'Continue');
  await captureScreen(page, 'permission-camera-blocked');
  await tapControl(page, 'Choose a photo instead');
  await captureScreen(page, 'permission-photos');
  await tapControl(page, 'Continue');
  await expect(getControl(page, 'Ask me again')).toBeVisible();
  await captureScreen(page, 'permission-photos-denied');
});

test('microphone, speech and tracking permissions', async ({ page }) => {
  await openApp(page);
  await setRequestResult(page, 'microphone', 'denied');

  await tapControl(page, 'Voice');
  await captureScreen(page, 'permission-microphone');
  await tapControl(page, 'Continue');
  await captureScreen(page, 'permission-microphone-denied');
  await setRequestResult(page, 'microphone', 'granted');
  await tapControl(page, 'Ask me again');
  await tapControl(page, 'Continue');
  await captureScreen(page, 'permission-speech');
  await tapControl(page, 'Not now');

  await tapControl(page, 'Back');
  await openTab(page, 'Settings');
  await tapControl(page, 'Tracking', 'switch');
  await captureScreen(page, 'permission-tracking');
});
