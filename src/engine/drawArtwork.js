import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { OUTLINE_COLOR, PAPER_COLOR } from './constants';
import { getOutlinePath, getPageBounds } from './page';
import { createPaint, withDisposables } from './skiaObjects';

/** Draws all of `image` into `bounds` with, by default, bilinear filtering. */
export function drawImageInBounds(
  canvas,
  image,
  bounds,
  { filterMode = FilterMode.Linear, mipmapMode = MipmapMode.None } = {},
) {
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  canvas.drawImageRectOptions(image, source, Skia.XYWHRect(...bounds), filterMode, mipmapMode, null);
}

/** Draws `colorLayer`, an SkImage, over the page, or white paper when it is null. Coordinates are page units. */
export function drawColorLayer(canvas, page, colorLayer) {
  if (colorLayer) {
    drawImageInBounds(canvas, colorLayer, getPageBounds(page));
  } else {
    withDisposables((track) => canvas.drawRect(Skia.XYWHRect(...getPageBounds(page)), track(createPaint(PAPER_COLOR))));
  }
}

/** Draws the outline as a vector, sharp at any scale. Coordinates are page units. */
export function drawOutline(canvas, page, color = OUTLINE_COLOR) {
  withDisposables((track) => canvas.drawPath(getOutlinePath(page), track(createPaint(color))));
}

/** Draws `colorLayer` (null for a blank page) and then the outline. Coordinates are page units. */
export function drawArtwork(canvas, page, colorLayer) {
  drawColorLayer(canvas, page, colorLayer);
  drawOutline(canvas, page);
}
