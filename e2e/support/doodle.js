import { dragOnPage } from './studio';

const POINT_COUNT = 14;

/** Returns positions along an ellipse that stop just short of closing it, as a quick hand does. */
const createOpenEllipse = ([centerX, centerY], radiusX, radiusY) =>
  Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const angle = (index / POINT_COUNT) * 1.96 * Math.PI;
    return [centerX - radiusX * Math.cos(angle), centerY + radiusY * Math.sin(angle)];
  });

/** Draws a fish whose body covers the center of the pad. */
export async function drawFish(page) {
  await dragOnPage(page, createOpenEllipse([0.43, 0.5], 0.3, 0.2));
  await dragOnPage(page, [
    [0.72, 0.5],
    [0.9, 0.33],
    [0.91, 0.35],
    [0.91, 0.65],
    [0.9, 0.67],
    [0.72, 0.5],
  ]);
  await dragOnPage(page, createOpenEllipse([0.26, 0.45], 0.03, 0.03));
}
