import { getControl, getVisibleText, openApp, setImageScenario, setOffline, tapControl } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DRAGON_PROMPT, enterPrompt, waitForVariants } from '../support/generation';
import { expect, test } from '../support/test';
import { API_URL } from '../support/urls';

test('prompt to variants', async ({ page }) => {
  await openApp(page, { state: { preferences: { hasSeenOnboarding: true } } });
  await enterPrompt(page, '');
  await tapControl(page, 'Generate');
  await captureScreen(page, 'prompt-invalid');
  await getControl(page, 'Your idea', 'textbox').fill(DRAGON_PROMPT);
  await tapControl(page, 'Cute', 'radio');
  await captureScreen(page, 'prompt');

  await setOffline(page, true);
  await tapControl(page, 'Generate');
  await captureScreen(page, 'prompt-offline');
  await tapControl(page, 'OK');
  await setOffline(page, false);

  await tapControl(page, 'Generate');
  await captureScreen(page, 'ai-notice');
  await tapControl(page, 'I agree');
  await waitForVariants(page);
  await captureScreen(page, 'variants');
  await tapControl(page, 'Look closer');
  await captureScreen(page, 'variants-closer');
  await tapControl(page, 'Choose this one');
  await tapControl(page, 'Report');
  await captureScreen(page, 'variants-report');
  await tapControl(page, 'Too scary');
  await tapControl(page, 'Close');
  await captureScreen(page, 'home-pending-generation');
});

test('waiting and the timeout', async ({ page }) => {
  await setImageScenario(page, 'timeout');
  await page.clock.install();
  await openApp(page);
  await enterPrompt(page);
  await tapControl(page, 'Generate');
  await expect(getVisibleText(page, 'Drawing your pages')).toBeVisible();
  await captureScreen(page, 'generating');
  await page.clock.fastForward(90_000);
  await captureScreen(page, 'generating-timeout');
});

test('generation errors', async ({ page }) => {
  const statusByCode = { content_refused: 422, capacity_reached: 503, daily_limit_reached: 429, internal_error: 500 };
  await openApp(page);
  for (const [code, status] of Object.entries(statusByCode)) {
    await page.route(`${API_URL}/generations`, (route) => route.fulfill({ status, json: { code, message: code } }));
    await enterPrompt(page);
    await tapControl(page, 'Generate');
    await captureScreen(page, `generating-${code.replaceAll('_', '-')}`);
    await tapControl(page, 'Close');
  }
});
