import { drawImageInBounds } from './drawArtwork';
import { ArtworkCache } from './export/ArtworkCache';
import { createArtworkDrawing, fitBounds, renderOnPaper } from './export/drawing';
import { readPage } from './storage/artworkFiles';

const CELL_SIZE_PX = 768;
const MAX_COLUMN_COUNT = 2;

function createGridDrawing(images) {
  const columnCount = Math.min(MAX_COLUMN_COUNT, images.length);
  return {
    width: columnCount * CELL_SIZE_PX,
    height: Math.ceil(images.length / columnCount) * CELL_SIZE_PX,
    draw: (canvas) =>
      images.forEach((image, index) => {
        const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
        const cell = [column * CELL_SIZE_PX, row * CELL_SIZE_PX, CELL_SIZE_PX, CELL_SIZE_PX];
        drawImageInBounds(canvas, image, fitBounds({ width: image.width(), height: image.height() }, cell));
      }),
  };
}

/**
 * Resolves with the bytes of one opaque PNG that shows the artworks of `artworkIds` in reading order, two to a row.
 * Without `isColored` it shows only their outlines. One color layer is in memory at a time.
 */
export async function renderCharacterSheets(services, artworkIds, { isColored }) {
  const { rasterizer } = services;
  const artworkCache = new ArtworkCache(services);
  const renderCell = (artwork) => renderOnPaper(rasterizer, createArtworkDrawing(artwork), CELL_SIZE_PX);
  const cellImages = [];
  let gridImage;
  try {
    for (const artworkId of artworkIds) {
      const source = { key: artworkId, artworkId, loadPage: () => readPage(services, artworkId) };
      cellImages.push(await artworkCache.runWithArtwork(source, { isColored }, renderCell));
    }
    const grid = createGridDrawing(cellImages);
    gridImage = await renderOnPaper(rasterizer, grid, Math.max(grid.width, grid.height));
    return await rasterizer.encodePng(gridImage);
  } finally {
    gridImage?.dispose();
    cellImages.forEach((image) => image.dispose());
    await artworkCache.releaseArtwork();
  }
}
