import { getControl, getVisibleText, openApp, tapControl } from './support/app';
import { drawFish } from './support/doodle';
import { DRAGON_PROMPT, waitForVariants } from './support/generation';
import { expectPageColor, pickSwatch, tapPage } from './support/studio';
import { expect, test } from './support/test';
import { setSpokenRecording } from './support/voice';

test('acceptance 8: with the microphone denied, an explanation offers Open Settings and typing works', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => window.tintling.services.permissions.setStatus('microphone', 'blocked'));
  await tapControl(page, 'Text');

  await tapControl(page, 'Say your idea');

  await expect(getVisibleText(page, 'The microphone is turned off')).toBeVisible();
  await expect(getControl(page, 'Open Settings')).toBeVisible();
  await tapControl(page, 'Type instead');
  await getControl(page, 'Your idea', 'textbox').fill(DRAGON_PROMPT);
  await expect(getVisibleText(page, '23 / 400')).toBeVisible();
});

test('a spoken m4a file becomes the prompt', async ({ page }) => {
  await openApp(page);
  await setSpokenRecording(page);
  await tapControl(page, 'Voice');
  await tapControl(page, 'Continue');
  await tapControl(page, 'I agree');

  await tapControl(page, "I'm done");

  await expect(getControl(page, 'Your idea', 'textbox')).toHaveValue(DRAGON_PROMPT);
});

test('a doodle with a gap becomes a fillable page and spends no creation', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Doodle');
  await drawFish(page);

  await tapControl(page, 'Keep my lines');
  await waitForVariants(page);
  await tapControl(page, 'Start coloring');
  await pickSwatch(page, '#FF7A66');
  await tapPage(page, [0.5, 0.5]);

  await expectPageColor(page, [0.5, 0.5], '#FF7A66');
  await expectPageColor(page, [0.5, 0.05], '#FFFFFF');
  await tapControl(page, 'Back');
  await expect(getVisibleText(page, '3 of 3 left today')).toBeVisible();
});
