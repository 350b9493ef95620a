import { drawImageInBounds, drawOutline } from '../../drawArtwork';
import { drawInBounds, renderJpegUri, renderOnPaper } from '../drawing';
import { drawShape } from '../shapes';
import { drawText } from '../text';
import { getRasterLongEdge } from './paper';

function drawSheetOutline(canvas, { page, bounds, color }) {
  const draw = () => drawOutline(canvas, page, color);
  drawInBounds(canvas, { width: page.width, height: page.height, draw }, bounds);
}

/**
 * Rasterizes `sheet`, upright, to a `data:` URI.
 * @param {import('./paper').Sheet} sheet
 */
export async function renderSheetPreview(rasterizer, fonts, sheet, longEdge) {
  const { width, height, raster, outline, shapes, textBlocks } = sheet;
  const pixelsPerPoint = longEdge / Math.max(width, height);
  const image = raster && (await renderOnPaper(rasterizer, raster.drawing, getRasterLongEdge(raster, pixelsPerPoint)));

  function drawSheet(canvas) {
    raster?.boundsList.forEach((bounds) => drawImageInBounds(canvas, image, bounds));
    if (outline) drawSheetOutline(canvas, outline);
    shapes.forEach((shape) => drawShape(canvas, shape));
    textBlocks.forEach((block) => drawText(canvas, fonts, block));
  }

  try {
    return await renderJpegUri(rasterizer, { width, height, draw: drawSheet }, longEdge);
  } finally {
    image?.dispose();
  }
}
