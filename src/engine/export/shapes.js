import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

import { createPaint, withDisposables } from '../skiaObjects';

/**
 * @typedef {object} Shape SVG path data that is scaled, rotated and then moved to `x`, `y`.
 * @property {string} pathData
 * @property {string} [fillColor]
 * @property {string} [strokeColor]
 * @property {number} [strokeWidth] Not affected by `scale`.
 * @property {number} [dashLength]
 * @property {number} [x]
 * @property {number} [y]
 * @property {number} [scale]
 * @property {number} [rotationDegrees]
 */

// These paths are centered on the origin and about 100 units wide.
export const CIRCLE_PATH = 'M-50 0a50 50 0 1 0 100 0a50 50 0 1 0-100 0z';
export const HEART_PATH = 'M0 44C-22 28-50 8-50-17C-50-46-12-54 0-24C12-54 50-46 50-17C50 8 22 28 0 44z';
export const STAR_PATH =
  'M0-50L15.9-21.8L47.6-15.5L25.7 8.3L29.4 40.5L0 27L-29.4 40.5L-25.7 8.3L-47.6-15.5L-15.9-21.8z';
export const SPARKLE_PATH = 'M0-50Q7-7 50 0Q7 7 0 50Q-7 7-50 0Q-7-7 0-50z';

/** Returns the path data of a rectangle with rounded corners. */
export function getRectanglePath([x, y, width, height], radius = 0) {
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}z`;
  const getCorner = (xSign, ySign) => `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `M${x + radius} ${y}`,
    `h${innerWidth}${getCorner(1, 1)}`,
    `v${innerHeight}${getCorner(-1, 1)}`,
    `h${-innerWidth}${getCorner(-1, -1)}`,
    `v${-innerHeight}${getCorner(1, -1)}z`,
  ].join('');
}

/** @param {Shape} shape */
export function drawShape(canvas, shape) {
  const { pathData, fillColor, strokeColor, strokeWidth, dashLength } = shape;
  const { x = 0, y = 0, scale = 1, rotationDegrees = 0 } = shape;
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotationDegrees, 0, 0);
  canvas.scale(scale, scale);
  withDisposables((track) => {
    const path = track(Skia.Path.MakeFromSVGString(pathData));
    if (fillColor) canvas.drawPath(path, track(createPaint(fillColor)));
    if (!strokeColor) return;
    const paint = track(createPaint(strokeColor));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth / scale);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeCap(StrokeCap.Round);
    if (dashLength) paint.setPathEffect(track(Skia.PathEffect.MakeDash([dashLength, dashLength], 0)));
    canvas.drawPath(path, paint);
  });
  canvas.restore();
}
