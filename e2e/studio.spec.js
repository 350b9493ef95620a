import { getControl, getVisibleText, openApp, openTemplate, setOffline, tapControl } from './support/app';
import { dragOnPage, expectPageColor, pickSwatch, pinchPage, tapPage, waitForCanvas } from './support/studio';
import { expect, test } from './support/test';

const WHITE = '#FFFFFF';
const GREEN = '#7FD6A4';
const DRAGON_HEAD = [0.5, 0.33];
const SKY = [0.5, 0.04];

test.beforeEach(async ({ page }) => {
  await openApp(page);
});

async function openDragon(page) {
  await openTemplate(page, 'Reading dragon');
  await pickSwatch(page, GREEN);
}

test('acceptance 5: a tap fills a closed region and undo returns it to white', async ({ page }) => {
  await openDragon(page);

  await tapPage(page, DRAGON_HEAD);
  await expectPageColor(page, DRAGON_HEAD, GREEN);
  await expectPageColor(page, SKY, WHITE);

  await tapControl(page, 'Undo');
  await expectPageColor(page, DRAGON_HEAD, WHITE);
});

test('acceptance 9: offline, an artwork reopens with its progress and Generate says so', async ({ page }) => {
  await setOffline(page, true);
  await openDragon(page);
  await tapPage(page, DRAGON_HEAD);
  await expectPageColor(page, DRAGON_HEAD, GREEN);

  await page.reload();
  await getControl(page, /^Reading dragon/)
    .first()
    .click();
  await expectPageColor(page, DRAGON_HEAD, GREEN);

  await tapControl(page, 'Back');
  await tapControl(page, 'Text');
  await page.getByRole('textbox').fill('a dragon reading a book');
  await tapControl(page, 'Generate');
  await expect(getVisibleText(page, "You're offline").last()).toBeVisible();
});

test('a pinch zooms without drawing, and the chip refits the page', async ({ page }) => {
  await openDragon(page);
  await tapControl(page, 'Brush', 'radio');
  const fittedBox = await waitForCanvas(page);

  await pinchPage(page, DRAGON_HEAD, 3);
  await expect(getControl(page, 'Fit page to screen')).toContainText('3×');
  await expect(getControl(page, 'Undo')).toBeDisabled();

  await tapControl(page, 'Fit page to screen');
  await expect.poll(() => waitForCanvas(page)).toEqual(fittedBox);
});

test('a stroke stays in the region where it began', async ({ page }) => {
  await openDragon(page);
  await tapControl(page, 'Brush', 'radio');
  await tapControl(page, 'Pen', 'radio');

  await dragOnPage(page, [DRAGON_HEAD, [0.5, 0.2], SKY]);

  await expectPageColor(page, DRAGON_HEAD, GREEN);
  await expectPageColor(page, SKY, WHITE);
});
