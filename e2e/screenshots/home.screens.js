import { getControl, getVisibleText, openApp, openTab, setOffline, tapControl } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';
import { API_URL } from '../support/urls';

test('onboarding', async ({ page }) => {
  await openApp(page, { isFreshInstall: true });
  await captureScreen(page, 'onboarding-1');
  await tapControl(page, 'Next');
  await captureScreen(page, 'onboarding-2');
  await tapControl(page, 'Next');
  await captureScreen(page, 'onboarding-3');
});

test('home and gallery', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home');
  await openTab(page, 'Templates');
  await captureScreen(page, 'templates');

  await tapControl(page, 'Difficulty');
  await captureScreen(page, 'templates-difficulty');
  await tapControl(page, 'Easy', 'radio');
  await tapControl(page, 'Select');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'templates-selection');
  await tapControl(page, 'Cancel');

  await setOffline(page, true);
  await captureScreen(page, 'templates-offline');
  await setOffline(page, false);
  await getControl(page, 'Search templates', 'searchbox').fill('a llama on skis');
  await captureScreen(page, 'templates-no-match');
  await getControl(page, 'Search templates', 'searchbox').fill('dragon');
  await captureScreen(page, 'templates-other-difficulty');
});

test('gallery while loading and after an error', async ({ page }) => {
  let failRequests;
  const failurePromise = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/templates`, (route) => failurePromise.then(() => route.abort()));
  await openApp(page);
  await openTab(page, 'Templates');
  await tapControl(page, 'Ocean', 'radio');
  await captureScreen(page, 'templates-loading');

  failRequests();
  await expect(getVisibleText(page, "We couldn't load more templates.")).toBeVisible();
  await captureScreen(page, 'templates-error');
});
