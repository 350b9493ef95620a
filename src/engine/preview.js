import { createSuggestedColorOperation } from './autoColor';
import { THUMBNAIL_LONG_EDGE_PX } from './constants';
import { drawColorLayer, drawOutline } from './drawArtwork';
import { drawOperation } from './drawOperation';
import { disposePagePaths } from './page';
import { renderPagePng } from './rasterization';

/** Resolves with the PNG bytes of `page`, blank or, with `isColored`, in its suggested colors. */
export function renderPagePreview({ rasterizer }, page, { longEdge = THUMBNAIL_LONG_EDGE_PX, isColored = false } = {}) {
  const operation = isColored ? createSuggestedColorOperation(page) : null;
  return renderPagePng(rasterizer, page, longEdge, (canvas) => {
    drawColorLayer(canvas, page, null);
    if (operation) drawOperation(canvas, page, operation);
    drawOutline(canvas, page);
    disposePagePaths(page);
  });
}
