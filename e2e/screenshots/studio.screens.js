import { getControl, openApp, openTemplate, tapControl } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { dragOnPage, pickSwatch, pinchPage, tapPage } from '../support/studio';
import { test } from '../support/test';

const FILLS = [
  ['#D9F0FF', [0.04, 0.04]],
  ['#FFD35C', [0.04, 0.97]],
  ['#7FD6A4', [0.5, 0.33]],
];

async function captureLandscapeTablet(page, name) {
  const viewportSize = page.viewportSize();
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `screenshots/1180x820/${name}.png` });
  await page.setViewportSize(viewportSize);
}

async function chooseOption(page, name, role) {
  await tapControl(page, 'More tools');
  await tapControl(page, name, role);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTemplate(page, 'Reading dragon');
  for (const [color, position] of FILLS) {
    await pickSwatch(page, color);
    await tapPage(page, position);
  }
});

test('studio tools', async ({ page }) => {
  await captureScreen(page, 'studio-fill');
  await tapControl(page, 'Brush', 'radio');
  await pickSwatch(page, '#FFB25B');
  await captureLandscapeTablet(page, 'studio-brush');
  await captureScreen(page, 'studio-brush');
  await dragOnPage(page, [
    [0.45, 0.3],
    [0.5, 0.27],
    [0.5, 0.36],
    [0.56, 0.29],
  ]);
  await pinchPage(page, [0.5, 0.35], 2.6);
  await captureScreen(page, 'studio-zoomed');
  await tapControl(page, 'More tools');
  await captureScreen(page, 'studio-options');
});

test('studio colors', async ({ page }) => {
  await tapControl(page, 'Color wheel');
  await captureScreen(page, 'studio-wheel');
  await tapControl(page, 'Save palette');
  await tapControl(page, 'Save');
  await tapControl(page, 'Palette: My palette 1');
  await captureScreen(page, 'studio-palettes');
});

test('studio helpers and result', async ({ page }) => {
  await chooseOption(page, "Show what's left", 'switch');
  await captureScreen(page, 'studio-highlight');
  await tapControl(page, 'Hide');
  await tapControl(page, 'Magic color');
  await tapControl(page, 'Done');
  await captureScreen(page, 'studio-finished');
});

test('studio child mode', async ({ page }) => {
  await chooseOption(page, 'Kid mode');
  await captureScreen(page, 'studio-child-mode');
  await captureLandscapeTablet(page, 'studio-child-mode');
  await tapControl(page, 'Pick a new picture');
  await captureScreen(page, 'studio-picture-picker');
});

test('studio faults', async ({ page }) => {
  await page.evaluate(() => {
    window.tintling.services.files.appendText = () => {
      throw new Error('No space left on device');
    };
  });
  await tapPage(page, [0.04, 0.97]);
  await captureScreen(page, 'studio-storage-full');

  await page.evaluate(() => delete window.tintling.services.files.appendText);
  await page.getByText(/^Your phone is full/).waitFor({ state: 'detached' });
  await tapControl(page, 'Back');
  await tapControl(page, 'Library', 'tab');
  await page.evaluate(() => {
    const failure = new Promise((_, reject) => (window.failRead = () => reject(new Error('Read failed'))));
    window.tintling.services.files.readText = () => failure;
  });
  await getControl(page, /^Reading dragon/)
    .first()
    .click();
  await captureScreen(page, 'studio-loading');
  await page.evaluate(() => window.failRead());
  await captureScreen(page, 'studio-open-error');

  // A long log has no checkpoint yet, and the rasterizer stops after the first step of rebuilding it.
  await page.evaluate(() => {
    const { files, rasterizer } = window.tintling.services;
    files.readText = async (path) => files.getText(path).repeat(path.endsWith('.jsonl') ? 50 : 1);
    const { runTask } = rasterizer;
    rasterizer.runTask = (...taskArguments) => {
      rasterizer.runTask = () => new Promise(() => {});
      return runTask(...taskArguments);
    };
  });
  await tapControl(page, 'Retry');
  await captureScreen(page, 'studio-rebuilding');
});
