import { getControl, openApp, setOffline, tapControl } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePhoto, createPhotoFile, openPhotoSource } from '../support/photo';
import { expect, test } from '../support/test';

test('photo to art', async ({ page }) => {
  await openApp(page);
  await openPhotoSource(page);
  await expect(page.getByText('Welcome to Tintling Pro!')).toBeHidden();
  await captureScreen(page, 'photo-source');

  await choosePhoto(page, await createPhotoFile());
  await tapControl(page, 'Tall', 'radio');
  await captureScreen(page, 'photo-crop');
  await tapControl(page, 'Use this photo');
  await expect(getControl(page, 'Generate')).toBeVisible();
  await captureScreen(page, 'photo-options');

  await tapControl(page, 'Trace', 'radio');
  await setOffline(page, true);
  await captureScreen(page, 'photo-options-offline');
  await setOffline(page, false);
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await captureScreen(page, 'photo-source-draft');

  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no image') });
  await expect(getControl(page, 'OK')).toBeVisible();
  await captureScreen(page, 'photo-unreadable');
  await tapControl(page, 'OK');

  await tapControl(page, 'Keep going');
  await tapControl(page, 'Generate');
  await expect(getControl(page, 'Keep all four')).toBeEnabled();
  await captureScreen(page, 'photo-variants');
});
