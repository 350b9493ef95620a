import { expect } from '@playwright/test';
import sharp from 'sharp';

import { getControl, getVisibleText, tapControl } from './app';
import { purchasePro } from './billing';

const EXAMPLE_DIRECTORY = 'assets/illustrations/examples';

/** Creates a file like a phone camera's from `pet-photo` or `drawing-photo`: a JPEG stored sideways, with an EXIF orientation. */
export async function createPhotoFile(exampleName = 'pet-photo') {
  const buffer = await sharp(`${EXAMPLE_DIRECTORY}/${exampleName}.png`)
    .resize(1200)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** From Home, as a free user: taps Photo, buys Pro and waits for the PhotoSource screen. */
export async function openPhotoSource(page) {
  await tapControl(page, /^Photo/);
  await purchasePro(page);
  await expect(getControl(page, 'Choose a photo')).toBeVisible();
}

/** On the PhotoSource screen, with the photos permission undetermined: picks `file` and waits for the crop screen. */
export async function choosePhoto(page, file) {
  await tapControl(page, 'Choose a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Continue');
  await (await fileChooser).setFiles(file);
  await expect(getVisibleText(page, 'Frame it')).toBeVisible();
}
