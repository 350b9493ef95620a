import { BlendMode, Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { COLOR_LAYER_LONG_EDGE_PX, PAPER_COLOR } from './constants';
import { drawOperation } from './drawOperation';
import { getRasterSize } from './page';
import { readPicturePixels, renderImage, runPictureTask, scaleToPage } from './rasterization';
import { withDisposables } from './skiaObjects';

// A color layer is an immutable, opaque SkImage, or null for white paper.

/** Replaces the pixels of `canvas` with those of `colorLayer`. */
export function copyPixels(canvas, colorLayer) {
  if (!colorLayer) {
    canvas.drawColor(Skia.Color(PAPER_COLOR));
    return;
  }
  withDisposables((track) => {
    const paint = track(Skia.Paint());
    paint.setBlendMode(BlendMode.Src);
    canvas.drawImage(colorLayer, 0, 0, paint);
  });
}

/** Paints `operations` on a canvas of `size` pixels. */
export function drawOperations(canvas, page, size, operations) {
  canvas.save();
  scaleToPage(canvas, page, size);
  operations.forEach((operation) => drawOperation(canvas, page, operation));
  canvas.restore();
}

/** Renders `operations` over `colorLayer` to a new color layer, which the caller disposes. */
export function renderOperations(rasterizer, page, colorLayer, operations) {
  const size = getRasterSize(page, COLOR_LAYER_LONG_EDGE_PX);
  return renderImage(rasterizer, size, (canvas) => {
    copyPixels(canvas, colorLayer);
    drawOperations(canvas, page, size, operations);
  });
}

/** Resolves with the `#RRGGBB` color of `colorLayer` at `point`, in page units. */
export async function readColor(rasterizer, page, colorLayer, point) {
  const { width, height } = getRasterSize(page, COLOR_LAYER_LONG_EDGE_PX);
  const column = Math.min(width - 1, Math.floor((point.x * width) / page.width));
  const row = Math.min(height - 1, Math.floor((point.y * height) / page.height));
  const drawPixel = (canvas) => {
    canvas.translate(-column, -row);
    copyPixels(canvas, colorLayer);
  };
  const [r, g, b] = await runPictureTask(rasterizer, readPicturePixels, [drawPixel], 1, 1);
  return colord({ r, g, b }).toHex().toUpperCase();
}
