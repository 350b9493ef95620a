import { BlendMode, ClipOp, Skia, TileMode } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { drawStroke } from './brushes/drawStroke';
import { PAPER_COLOR } from './constants';
import { getRegionPath } from './page';
import { createPaint, withDisposables } from './skiaObjects';

/** The shading gradient, in fractions of the region's bounds: lit from the upper left. */
const SHADING = { center: { x: 0.36, y: 0.3 }, radius: 0.85, stops: [0, 0.5, 1], lightnessChange: 0.13 };

function createShadingShader(color, [x, y, width, height], track) {
  const highlightColor = colord(color).lighten(SHADING.lightnessChange).toHex();
  const shadowColor = colord(color).darken(SHADING.lightnessChange).desaturate(SHADING.lightnessChange).toHex();
  return Skia.Shader.MakeRadialGradient(
    SHADING.center,
    SHADING.radius,
    [highlightColor, color, shadowColor].map((stopColor) => Skia.Color(stopColor)),
    SHADING.stops,
    TileMode.Clamp,
    track(Skia.Matrix([width, 0, x, 0, height, y, 0, 0, 1])),
  );
}

/**
 * Paints one region. Its edge lies under the outline and is not antialiased, so that a later fill replaces every pixel
 * of an earlier one.
 */
function drawRegion(canvas, page, regionIndex, { color, fillStyle, blendMode = BlendMode.SrcOver }) {
  withDisposables((track) => {
    const paint = track(createPaint(color));
    paint.setAntiAlias(false);
    if (blendMode !== BlendMode.SrcOver) paint.setBlendMode(blendMode);
    if (fillStyle === 'shaded') {
      paint.setShader(track(createShadingShader(color, page.regions[regionIndex].bounds, track)));
    }
    canvas.drawPath(getRegionPath(page, regionIndex), paint);
  });
}

function drawClippedStroke(canvas, page, operation) {
  canvas.save();
  if (operation.regionIndex !== null) {
    canvas.clipPath(getRegionPath(page, operation.regionIndex), ClipOp.Intersect, false);
  }
  drawStroke(canvas, operation);
  canvas.restore();
}

/**
 * Paints an operation, live or replayed, on a canvas whose coordinates are page units.
 * @param {import('./page').Page} page
 * @param {import('./operations').Operation} operation
 */
export function drawOperation(canvas, page, operation) {
  switch (operation.type) {
    case 'fill':
      operation.regionIndexes.forEach((regionIndex) => drawRegion(canvas, page, regionIndex, operation));
      break;
    case 'autoColor':
      // Darken gives the exact color on white and keeps any small marks that a region already has.
      operation.regionIndexes.forEach((regionIndex, index) =>
        drawRegion(canvas, page, regionIndex, { color: operation.colors[index], blendMode: BlendMode.Darken }),
      );
      break;
    case 'clear':
      canvas.drawColor(Skia.Color(PAPER_COLOR));
      break;
    case 'brush':
    case 'erase':
      drawClippedStroke(canvas, page, operation);
      break;
    default:
      throw new Error(`Unknown operation type ${operation.type}`);
  }
}
