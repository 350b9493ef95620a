import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { PAPER_COLOR } from '../constants';
import { drawArtwork } from '../drawArtwork';
import { getRasterSize } from '../page';
import { renderImage, scaleToPage } from '../rasterization';

/**
 * @typedef {object} Drawing A picture that can be rasterized at any size. A preview and its export use the same one.
 * @property {number} width
 * @property {number} height
 * @property {(canvas: import('@shopify/react-native-skia').SkCanvas) => void} draw
 * @property {import('@shopify/react-native-skia').SkImage} [image] The same picture, opaque and already rasterized.
 */

const JPEG_QUALITY = 88;

/** Creates the drawing of an artwork: its colors under its vector outline. */
export function createArtworkDrawing({ page, colorLayer }) {
  return { width: page.width, height: page.height, draw: (canvas) => drawArtwork(canvas, page, colorLayer) };
}

/** Returns the largest bounds with the aspect ratio of `size` that are centered in `area`. */
export function fitBounds(size, [x, y, width, height]) {
  const scale = Math.min(width / size.width, height / size.height);
  const [fittedWidth, fittedHeight] = [size.width * scale, size.height * scale];
  return [x + (width - fittedWidth) / 2, y + (height - fittedHeight) / 2, fittedWidth, fittedHeight];
}

/** Draws `drawing` scaled to `bounds`. */
export function drawInBounds(canvas, drawing, [x, y, width, height]) {
  canvas.save();
  canvas.translate(x, y);
  scaleToPage(canvas, drawing, { width, height });
  drawing.draw(canvas);
  canvas.restore();
}

/** Rasterizes `drawing` on white paper to an opaque SkImage that the caller disposes. */
export function renderOnPaper(rasterizer, drawing, longEdge) {
  const size = getRasterSize(drawing, longEdge);
  return renderImage(rasterizer, size, (canvas) => {
    canvas.drawColor(Skia.Color(PAPER_COLOR));
    drawInBounds(canvas, drawing, [0, 0, size.width, size.height]);
  });
}

function encodeBase64(image, imageFormat, quality) {
  'worklet';
  return image.encodeToBase64(imageFormat, quality);
}

async function encodeJpegUri(rasterizer, image) {
  return `data:image/jpeg;base64,${await rasterizer.runTask(encodeBase64, image, ImageFormat.JPEG, JPEG_QUALITY)}`;
}

/** Rasterizes `drawing` to a JPEG `data:` URI. The paper keeps transparent pixels from turning black. */
export async function renderJpegUri(rasterizer, drawing, longEdge) {
  const isRasterized = drawing.image && Math.max(drawing.image.width(), drawing.image.height()) === longEdge;
  if (isRasterized) return encodeJpegUri(rasterizer, drawing.image);
  const image = await renderOnPaper(rasterizer, drawing, longEdge);
  try {
    return await encodeJpegUri(rasterizer, image);
  } finally {
    image.dispose();
  }
}
