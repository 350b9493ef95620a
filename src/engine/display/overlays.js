import { FilterMode, MipmapMode, PaintStyle, Skia, TileMode } from '@shopify/react-native-skia';

import { OUTLINE_COLOR, PAPER_COLOR } from '../constants';
import { getRegionPath } from '../page';
import { createPaint, withDisposables } from '../skiaObjects';
import { clipToCircle } from './FillAnimator';

export const REVEAL_DURATION_MS = 1800;
/** The part of the reveal during which one region fades in. */
const REVEAL_FADE_FRACTION = 0.12;

// Lengths below are in screen points, and `viewScale` is screen points per page unit.
const STRIPE_COLORS = ['#B9A5F5', '#B9A5F5', '#F4EFFF', '#F4EFFF'];
const STRIPE_STOPS = [0, 0.4, 0.5, 1];
const STRIPE_PERIOD = 4;
const MARKER = { color: '#6B46E0', radius: 9, strokeWidth: 1.5, maxRegionArea: 30 };
const LOUPE = { radius: 30, offset: 64, borderWidth: 4 };

/** Hatches `regionIndexes`. */
export function drawRegionHatching(canvas, page, regionIndexes, viewScale) {
  withDisposables((track) => {
    const end = { x: STRIPE_PERIOD / viewScale, y: STRIPE_PERIOD / viewScale };
    const colors = STRIPE_COLORS.map((color) => Skia.Color(color));
    const paint = track(createPaint(PAPER_COLOR, 0.85));
    paint.setShader(track(Skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, end, colors, STRIPE_STOPS, TileMode.Repeat)));
    regionIndexes.forEach((regionIndex) => canvas.drawPath(getRegionPath(page, regionIndex), paint));
  });
}

/** Circles those of `regionIndexes` that are too small on screen for their hatching to be seen. */
export function drawSmallRegionMarkers(canvas, page, regionIndexes, viewScale) {
  withDisposables((track) => {
    const paint = track(createPaint(MARKER.color));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(MARKER.strokeWidth / viewScale);
    regionIndexes
      .map((regionIndex) => page.regions[regionIndex])
      .filter(({ area }) => area * viewScale ** 2 < MARKER.maxRegionArea)
      .forEach(({ bounds: [x, y, width, height] }) =>
        canvas.drawCircle(x + width / 2, y + height / 2, MARKER.radius / viewScale, paint),
      );
  });
}

/** Returns the region indexes in the order of the reveal: outward from the center, with the largest region last. */
export function getRevealOrder(page) {
  const largestArea = Math.max(...page.regions.map((region) => region.area));
  const distances = page.regions.map(({ area, bounds: [x, y, width, height] }) =>
    area === largestArea
      ? page.width + page.height
      : Math.hypot(x + (width - page.width) / 2, y + (height - page.height) / 2),
  );
  return [...distances.keys()].sort((first, second) => distances[first] - distances[second]);
}

/** Covers with paper the regions that the reveal has not reached at `progress`, from 0 to 1. */
export function drawRevealMask(canvas, page, regionOrder, progress) {
  withDisposables((track) => {
    const paint = track(createPaint(PAPER_COLOR));
    paint.setAntiAlias(false);
    regionOrder.forEach((regionIndex, position) => {
      const startProgress = (position / regionOrder.length) * (1 - REVEAL_FADE_FRACTION);
      const alpha = Math.min(1, 1 - (progress - startProgress) / REVEAL_FADE_FRACTION);
      if (alpha <= 0) return;
      paint.setAlphaf(alpha);
      canvas.drawPath(getRegionPath(page, regionIndex), paint);
    });
  });
}

/** Shows the color under the eyedropper in a circle above the finger. */
export function drawColorLoupe(canvas, page, colorLayer, point, viewScale) {
  const center = { x: point.x, y: point.y - LOUPE.offset / viewScale };
  const radius = LOUPE.radius / viewScale;
  const borderRadius = radius + LOUPE.borderWidth / viewScale;
  withDisposables((track) => {
    canvas.drawCircle(center.x, center.y, borderRadius + 2 / viewScale, track(createPaint(OUTLINE_COLOR)));
    canvas.drawCircle(center.x, center.y, borderRadius, track(createPaint(PAPER_COLOR)));
  });
  if (!colorLayer) return;
  const pixelsPerUnit = colorLayer.width() / page.width;
  const pixel = Skia.XYWHRect(Math.floor(point.x * pixelsPerUnit), Math.floor(point.y * pixelsPerUnit), 1, 1);
  const square = Skia.XYWHRect(center.x - radius, center.y - radius, 2 * radius, 2 * radius);
  canvas.save();
  clipToCircle(canvas, center, radius);
  canvas.drawImageRectOptions(colorLayer, pixel, square, FilterMode.Nearest, MipmapMode.None, null);
  canvas.restore();
}
