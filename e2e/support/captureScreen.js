import { expect } from '@playwright/test';
import sharp from 'sharp';

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  // The default viewport is last, so the test continues in it.
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
// A resize reaches sheets and canvases through several rounds of measuring, each a frame long.
const LAYOUT_FRAME_COUNT = 20;
const OVERVIEW_GAP_PX = 16;
const sessions = new WeakMap();

/** Runs in the page. */
async function waitForFrames(frameCount) {
  for (let frame = 0; frame < frameCount; frame += 1) await new Promise(requestAnimationFrame);
}

/** Runs in the page. Returns the markup of each visible, focusable element that lacks a role or a label. */
function findUnlabeledControls() {
  const hasRole = (element) => element.matches('[role], button, input, textarea');
  const hasLabel = (element) => element.getAttribute('aria-label') || element.textContent.trim();
  return [...document.querySelectorAll('[tabindex="0"], button, input, textarea')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => !hasRole(element) || !hasLabel(element))
    .map((element) => element.outerHTML.slice(0, 300));
}

async function writeOverview(name, screenshots) {
  let width = 0;
  const layers = screenshots
    .toSorted((first, second) => first.width - second.width)
    .map((screenshot) => {
      const layer = { input: screenshot.image, left: width, top: 0 };
      width += screenshot.width + OVERVIEW_GAP_PX;
      return layer;
    });
  const height = Math.max(...DEVICES.map((device) => device.height));
  await sharp({ create: { width, height, channels: 3, background: '#8A8694' } })
    .composite(layers)
    .toFile(`screenshots/${name}.png`);
}

/**
 * Writes the current screen at each device size to `screenshots/<size>/<name>.png`, and the three side by side to
 * `screenshots/<name>.png`. Also checks that each control has a role and a label.
 */
export async function captureScreen(page, name) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  const screenshots = [];
  for (const { width, height, insets } of DEVICES) {
    await sessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.evaluate(waitForFrames, LAYOUT_FRAME_COUNT);
    await page.setViewportSize({ width, height });
    await page.evaluate(waitForFrames, LAYOUT_FRAME_COUNT);
    screenshots.push({ width, image: await page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` }) });
  }
  await writeOverview(name, screenshots);
  expect.soft(await page.evaluate(findUnlabeledControls), `unlabeled controls on ${name}`).toEqual([]);
}
