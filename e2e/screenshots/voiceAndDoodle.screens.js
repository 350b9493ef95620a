import { getVisibleText, openApp, tapControl } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { drawFish } from '../support/doodle';
import { waitForVariants } from '../support/generation';
import { waitForCanvas } from '../support/studio';
import { expect, test } from '../support/test';
import { API_URL } from '../support/urls';
import { setSpokenRecording } from '../support/voice';

test('voice', async ({ page }) => {
  await openApp(page);
  await setSpokenRecording(page);
  await page.evaluate(() =>
    Object.defineProperty(window.tintling.services.recorder, 'levelDb', { get: () => -50 + 42 * Math.random() }),
  );
  const routePromise = new Promise((resolve) => page.route(`${API_URL}/transcriptions`, resolve));
  await tapControl(page, 'Voice');
  await tapControl(page, 'Continue');
  await tapControl(page, 'I agree');
  await captureScreen(page, 'voice-recording');

  await expect(getVisibleText(page, 'Writing it down')).toBeVisible();
  await captureScreen(page, 'voice-transcribing');
  await (await routePromise).fulfill({ json: { text: '' } });
  await captureScreen(page, 'voice-silence');
});

test('doodle', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Doodle');
  await waitForCanvas(page);
  await captureScreen(page, 'doodle-empty');
  await drawFish(page);
  await captureScreen(page, 'doodle');
  await tapControl(page, 'Style: Simple');
  await captureScreen(page, 'doodle-options');
  await tapControl(page, 'Done');
  await tapControl(page, 'Keep my lines');
  await waitForVariants(page);
  await captureScreen(page, 'doodle-variants');
});
