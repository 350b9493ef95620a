import { FilterMode, Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { drawImageInBounds } from './drawArtwork';
import { getOutlinePath, getPageBounds, getRasterSize, getRegionPath } from './page';
import { readPicturePixels, runPictureTask, scaleToPage } from './rasterization';
import { createPaint, withDisposables } from './skiaObjects';

const ANALYSIS_LONG_EDGE_PX = 768;
/** A pixel whose channels are all at least this value is paper. */
const MIN_PAPER_CHANNEL = 248;
/** A region counts as colored once this fraction of its visible pixels is not paper. */
const MIN_COLORED_FRACTION = 0.25;
const NO_REGION_COLOR = '#000000';

/** Draws each region in the color whose green and blue bytes are its label: its index plus one. */
function drawRegionLabels(canvas, page, { excludesOutline }) {
  withDisposables((track) => {
    const paint = track(createPaint(NO_REGION_COLOR));
    paint.setAntiAlias(false);
    canvas.drawPaint(paint);
    page.regions.forEach((_, regionIndex) => {
      paint.setColor(Skia.Color(`#${(regionIndex + 1).toString(16).padStart(6, '0')}`));
      canvas.drawPath(getRegionPath(page, regionIndex), paint);
    });
    paint.setColor(Skia.Color(NO_REGION_COLOR));
    if (excludesOutline) canvas.drawPath(getOutlinePath(page), paint);
  });
}

function listUncoloredRegions(labelPicture, colorPicture, width, height, regionCount) {
  'worklet';
  const labels = readPicturePixels(labelPicture, width, height);
  const colors = readPicturePixels(colorPicture, width, height);
  const pixelCounts = new Uint32Array(regionCount + 1);
  const coloredCounts = new Uint32Array(regionCount + 1);
  for (let offset = 0; offset < width * height * 4; offset += 4) {
    const label = labels[offset + 1] * 256 + labels[offset + 2];
    pixelCounts[label] += 1;
    const isPaper =
      colors[offset] >= MIN_PAPER_CHANNEL &&
      colors[offset + 1] >= MIN_PAPER_CHANNEL &&
      colors[offset + 2] >= MIN_PAPER_CHANNEL;
    if (!isPaper) coloredCounts[label] += 1;
  }
  const regionIndexes = [];
  for (let label = 1; label <= regionCount; label += 1) {
    if (coloredCounts[label] < pixelCounts[label] * MIN_COLORED_FRACTION) regionIndexes.push(label - 1);
  }
  return regionIndexes;
}

function listNeighbors(labelPicture, width, height, regionCount) {
  'worklet';
  const labels = readPicturePixels(labelPicture, width, height);
  const neighbors = Array.from({ length: regionCount }, () => new Set());
  const scanLine = (firstOffset, stride, length) => {
    let previousIndex = -1;
    for (let offset = firstOffset; offset < firstOffset + stride * length; offset += stride) {
      const regionIndex = labels[offset + 1] * 256 + labels[offset + 2] - 1;
      if (regionIndex === -1 || regionIndex === previousIndex) continue;
      if (previousIndex !== -1) {
        neighbors[regionIndex].add(previousIndex);
        neighbors[previousIndex].add(regionIndex);
      }
      previousIndex = regionIndex;
    }
  };
  for (let row = 0; row < height; row += 2) scanLine(row * width * 4, 4, width);
  for (let column = 0; column < width; column += 2) scanLine(column * 4, width * 4, height);
  return neighbors.map((regionIndexes) => Array.from(regionIndexes));
}

function runAnalysis(rasterizer, page, task, drawCallbacks) {
  const size = getRasterSize(page, ANALYSIS_LONG_EDGE_PX);
  const scaledCallbacks = drawCallbacks.map((draw) => (canvas) => {
    scaleToPage(canvas, page, size);
    draw(canvas);
  });
  return runPictureTask(rasterizer, task, scaledCallbacks, size.width, size.height, page.regions.length);
}

/** Returns whether `color` cannot be told from uncolored paper. */
export function isPaperColor(color) {
  const { r, g, b } = colord(color).toRgb();
  return Math.min(r, g, b) >= MIN_PAPER_CHANNEL;
}

/** Resolves with the indexes of the regions that are still mostly paper in `colorLayer`. */
export async function findUncoloredRegions(rasterizer, page, colorLayer) {
  if (!colorLayer) return [...page.regions.keys()];
  return runAnalysis(rasterizer, page, listUncoloredRegions, [
    (canvas) => drawRegionLabels(canvas, page, { excludesOutline: true }),
    (canvas) => drawImageInBounds(canvas, colorLayer, getPageBounds(page), { filterMode: FilterMode.Nearest }),
  ]);
}

/** Resolves with, for each region, the indexes of the regions that it touches. */
export function findRegionNeighbors(rasterizer, page) {
  return runAnalysis(rasterizer, page, listNeighbors, [
    (canvas) => drawRegionLabels(canvas, page, { excludesOutline: false }),
  ]);
}

/**
 * Returns how much of the page is colored, from 0 to 1. A region weighs the square root of its area, so that the
 * background does not dominate, and a region whose suggested color is white need not be colored.
 */
export function calculateProgress(page, uncoloredRegionIndexes) {
  const uncoloredIndexes = new Set(uncoloredRegionIndexes);
  let coloredWeight = 0;
  let remainingWeight = 0;
  page.regions.forEach(({ area, suggestedColor }, regionIndex) => {
    if (!uncoloredIndexes.has(regionIndex)) coloredWeight += Math.sqrt(area);
    else if (!suggestedColor || !isPaperColor(suggestedColor)) remainingWeight += Math.sqrt(area);
  });
  return coloredWeight === 0 ? 0 : Math.round((1000 * coloredWeight) / (coloredWeight + remainingWeight)) / 1000;
}
