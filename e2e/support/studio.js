import { expect } from '@playwright/test';
import { colord } from 'colord';
import sharp from 'sharp';

// Positions are [x, y] fractions of the coloring page's width and height.

const getDrawingPage = (page) => page.getByTestId('drawing-page').filter({ visible: true });

/** Waits until a drawing canvas shows its page at rest, and resolves to the page's box on the screen. */
export async function waitForCanvas(page) {
  let box = null;
  await expect(async () => {
    const previousBox = box;
    box = await getDrawingPage(page).boundingBox();
    expect(box).toEqual(previousBox);
  }).toPass({ intervals: [50] });
  return box;
}

async function convertToScreenPoints(page, positions) {
  const box = await waitForCanvas(page);
  return positions.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

/** Sends one touch sequence. Each frame lists the screen point of every finger. */
async function sendTouches(page, frames) {
  const session = await page.context().newCDPSession(page);
  for (const [index, points] of frames.entries()) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Drags one finger through `positions`. */
export async function dragOnPage(page, positions) {
  const points = await convertToScreenPoints(page, positions);
  await sendTouches(
    page,
    points.map((point) => [point]),
  );
}

/** Taps the coloring page. */
export const tapPage = (page, position) => dragOnPage(page, [position]);

/** Pinches about `position` until the fingers are `factor` times as far apart. */
export async function pinchPage(page, position, factor) {
  const [{ x, y }] = await convertToScreenPoints(page, [position]);
  const offsets = [1, (1 + factor) / 2, factor].map((scale) => 20 * scale);
  await sendTouches(
    page,
    offsets.map((offset) => [
      { x, y: y - offset },
      { x, y: y + offset },
    ]),
  );
}

/** Selects a `#RRGGBB` swatch of the current palette. */
export const pickSwatch = (page, color) => page.getByTestId(`swatch-${color}`).filter({ visible: true }).click();

/** Waits until the screen shows `expectedColor` at `position`. */
export async function expectPageColor(page, position, expectedColor) {
  async function readScreenColor() {
    const [point] = await convertToScreenPoints(page, [position]);
    const screenshot = await page.screenshot({ clip: { ...point, width: 1, height: 1 } });
    const [r, g, b] = await sharp(screenshot).raw().toBuffer();
    return colord({ r, g, b }).toHex().toUpperCase();
  }
  await expect.poll(readScreenColor).toBe(expectedColor);
}
