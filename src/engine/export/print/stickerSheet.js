import { expandBounds } from '../../geometry';
import { fitBounds } from '../drawing';
import { createStickerDrawing } from '../sticker/stickerDrawing';
import { measureSheet } from './paper';

/** The grid of each sticker size. */
export const STICKER_GRIDS = {
  large: { columnCount: 2, rowCount: 3 },
  medium: { columnCount: 3, rowCount: 4 },
  small: { columnCount: 4, rowCount: 6 },
};
const CELL_PADDING_PT = 5;

/**
 * Lays out copies of a sticker, each with a line to cut along, because its white border does not show on paper.
 * @returns {import('./paper').Sheet}
 */
export function createStickerSheet(artwork, options) {
  const { stickerSize, paperSize } = options;
  const { width, height, safeArea } = measureSheet(paperSize, { isLandscape: false });
  const [left, top, safeWidth, safeHeight] = safeArea;
  const { columnCount, rowCount } = STICKER_GRIDS[stickerSize];
  const [cellWidth, cellHeight] = [safeWidth / columnCount, safeHeight / rowCount];
  const drawing = createStickerDrawing(artwork, { ...options, hasCutLine: true });

  const boundsList = Array.from({ length: columnCount * rowCount }, (_, cellIndex) => {
    const cellLeft = left + (cellIndex % columnCount) * cellWidth;
    const cellTop = top + Math.floor(cellIndex / columnCount) * cellHeight;
    return fitBounds(drawing, expandBounds([cellLeft, cellTop, cellWidth, cellHeight], -CELL_PADDING_PT));
  });
  return { width, height, raster: { drawing, boundsList }, shapes: [], textBlocks: [] };
}
