import sharp from 'sharp';

import { getControl, openApp, setOffline, tapControl } from './support/app';
import { purchasePro } from './support/billing';
import { waitForVariants } from './support/generation';
import { choosePhoto, createPhotoFile, openPhotoSource } from './support/photo';
import { expectPageColor, pickSwatch, tapPage } from './support/studio';
import { expect, test } from './support/test';

const FILL_COLOR = '#6FA8FF';
const MODES = [
  { name: 'Illustrate', exampleName: 'pet-photo', fillPosition: [0.5, 0.04] },
  { name: 'Trace', exampleName: 'pet-photo', fillPosition: [0.5, 0.04] },
  { name: 'Scan', exampleName: 'drawing-photo', fillPosition: [0.39, 0.43] },
];
const QUADRANT_COLORS = { red: [255, 0, 0], lime: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };

/** Creates a square PNG whose quadrants are red, lime, blue and transparent, in reading order. */
async function createQuadrantFile() {
  const svg = `<svg width="800" height="800"><rect width="400" height="400" fill="red"/>
    <rect x="400" width="400" height="400" fill="lime"/><rect y="400" width="400" height="400" fill="blue"/></svg>`;
  return { name: 'quadrants.png', mimeType: 'image/png', buffer: await sharp(Buffer.from(svg)).png().toBuffer() };
}

/** Resolves to the `QUADRANT_COLORS` name at the center of each quadrant of an image, in reading order. */
async function readQuadrantColors(imageBuffer) {
  const pixels = await sharp(imageBuffer)
    .resize(6, 6, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const findColor = (pixelIndex) =>
    Object.keys(QUADRANT_COLORS).find((name) =>
      QUADRANT_COLORS[name].every((value, channel) => Math.abs(pixels[pixelIndex * 3 + channel] - value) < 40),
    );
  return [7, 10, 25, 28].map(findColor);
}

async function readCroppedPhoto(page) {
  await expect(getControl(page, 'Generate')).toBeVisible();
  const thumbnail = page.locator('img[src^="blob:"]').filter({ visible: true });
  return Buffer.from(
    await thumbnail.evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]),
  );
}

const listPhotoFiles = (page) =>
  page.evaluate(() =>
    [...window.tintling.services.files.contents.keys()].filter(
      (path) => path.endsWith('.jpg') && !path.startsWith('artworks/'),
    ),
  );

test('acceptance 4: Photo opens the Paywall, and the picker after a purchase', async ({ page }) => {
  await openApp(page);

  await tapControl(page, 'Photo, Pro');
  await expect(page.getByTestId('benefit').first()).toHaveText('Turn photos into coloring pages');
  await purchasePro(page);
  await choosePhoto(page, await createPhotoFile());

  await expect(getControl(page, 'Photo position', 'slider')).toBeVisible();
});

for (const { name, exampleName, fillPosition } of MODES) {
  test(`${name} turns a photo into a page that a tap fills, and leaves no copy on the phone`, async ({ page }) => {
    await openApp(page);
    await openPhotoSource(page);
    await choosePhoto(page, await createPhotoFile(exampleName));
    await tapControl(page, 'Use this photo');
    await tapControl(page, name, 'radio');
    await tapControl(page, 'Generate');

    await waitForVariants(page);
    await expect(getControl(page, 'Compare the photo and the page', 'slider')).toBeVisible();
    await tapControl(page, 'Start coloring');
    await pickSwatch(page, FILL_COLOR);
    await tapPage(page, fillPosition);

    await expectPageColor(page, fillPosition, FILL_COLOR);
    expect(await listPhotoFiles(page)).toEqual([]);
  });
}

test('the saved crop is rotated as shown, with transparency turned white', async ({ page }) => {
  await openApp(page);
  await openPhotoSource(page);
  await choosePhoto(page, await createQuadrantFile());
  const expectedColors = ['blue', 'red', 'white', 'lime'];

  await tapControl(page, 'Rotate');
  const { x, y, width, height } = await getControl(page, 'Photo position', 'slider').boundingBox();
  const clip = { x, y: y + (height - width) / 2, width, height: width };
  await expect.poll(async () => readQuadrantColors(await page.screenshot({ clip }))).toEqual(expectedColors);
  await tapControl(page, 'Use this photo');

  expect(await readQuadrantColors(await readCroppedPhoto(page))).toEqual(expectedColors);
});

test('a cropped photo and Pro survive a restart in airplane mode', async ({ page }) => {
  await openApp(page);
  await openPhotoSource(page);
  await choosePhoto(page, await createPhotoFile());
  await tapControl(page, 'Use this photo');
  const croppedPhoto = await readCroppedPhoto(page);

  await setOffline(page, true);
  await page.reload();
  await tapControl(page, 'Photo');
  await tapControl(page, 'Keep going');

  expect((await readCroppedPhoto(page)).equals(croppedPhoto)).toBe(true);
});
