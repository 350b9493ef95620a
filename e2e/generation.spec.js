import {
  getControl,
  getVisibleText,
  openApp,
  openTemplate,
  setImageScenario,
  setOffline,
  tapControl,
} from './support/app';
import { DRAGON_PROMPT, enterPrompt, spendCreations, waitForVariants } from './support/generation';
import { expectPageColor, pickSwatch, tapPage } from './support/studio';
import { expect, test } from './support/test';

const SKY_POSITION = [0.3, 0.04];
const CORAL = '#FF7A66';

test('acceptance 1: a typed idea gives four variants, a colorable page and "2 of 3 left today"', async ({ page }) => {
  await openApp(page, { isFreshInstall: true });
  await tapControl(page, 'Skip');
  await expect(page.getByRole('textbox')).toBeVisible();
  await tapControl(page, 'Skip');

  await enterPrompt(page, DRAGON_PROMPT);
  await tapControl(page, 'Generate');
  await tapControl(page, 'I agree');
  await waitForVariants(page);
  await tapControl(page, 'Start coloring');
  await pickSwatch(page, CORAL);
  await tapPage(page, SKY_POSITION);

  await expectPageColor(page, SKY_POSITION, CORAL);
  await tapControl(page, 'Back');
  await expect(getVisibleText(page, '2 of 3 left today')).toBeVisible();
});

test('acceptance 2: at the daily limit Generate opens the Paywall and sends no request', async ({ page }) => {
  await openApp(page);
  await spendCreations(page, 3);
  await page.reload();
  const generationUrls = [];
  page.on('request', (request) => request.url().includes('/generations') && generationUrls.push(request.url()));
  await expect(getVisibleText(page, '0 of 3 left today')).toBeVisible();

  await enterPrompt(page);
  await tapControl(page, 'Generate');

  await expect(getControl(page, 'Subscribe')).toBeVisible();
  expect(generationUrls).toEqual([]);
});

test('acceptance 3: a refused idea shows "Try a different idea" and is not counted', async ({ page }) => {
  await setImageScenario(page, 'content_refused');
  await openApp(page);

  await enterPrompt(page);
  await tapControl(page, 'Generate');

  await expect(getVisibleText(page, 'Try a different idea')).toBeVisible();
  await tapControl(page, 'Edit the idea');
  await expect(getVisibleText(page, '3 of 3 left today')).toBeVisible();
});

test('a generation can be picked up after the app was killed while it ran', async ({ page }) => {
  await setImageScenario(page, 'timeout');
  await openApp(page);
  await enterPrompt(page);
  await tapControl(page, 'Generate');
  await expect(getVisibleText(page, 'Drawing your pages')).toBeVisible();

  await page.reload();
  await setImageScenario(page, 'success');
  await tapControl(page, 'A dragon reading a book');

  await waitForVariants(page);
  await tapControl(page, 'Close');
  await expect(getVisibleText(page, '2 of 3 left today')).toBeVisible();
});

test('"Color it for me" opens the page colored', async ({ page }) => {
  await openApp(page);
  await enterPrompt(page);
  await tapControl(page, 'Color it for me', 'switch');
  await tapControl(page, 'Generate');
  await waitForVariants(page);

  await tapControl(page, 'Start coloring');

  await expectPageColor(page, SKY_POSITION, '#D9F0FF');
});

test('a first launch in airplane mode can color a bundled template', async ({ page }) => {
  await setOffline(page, true);
  await openApp(page);
  await openTemplate(page, 'Reading dragon');

  await pickSwatch(page, CORAL);
  await tapPage(page, SKY_POSITION);

  await expectPageColor(page, SKY_POSITION, CORAL);
});
