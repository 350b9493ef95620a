import { BlendMode } from '@shopify/react-native-skia';

import { drawOutline } from '../../drawArtwork';
import { getUnionBounds } from '../../geometry';
import { getRasterSize, getRegionPath } from '../../page';
import { readPicturePixels, runPictureTask, scaleToPage } from '../../rasterization';
import { findRegionIndex } from '../../regionLookup';
import { createPaint, withDisposables } from '../../skiaObjects';
import { getRectanglePath } from '../shapes';
import { createMarginPaint } from './silhouette';

/**
 * @typedef {object} OpenLine Ink that reaches into the background without enclosing a region, such as a whisker, an
 * antenna or the outer half of a solid black ear. A cut along the regions alone would lose it.
 * @property {string} pathData Covers the ink, in page units.
 * @property {import('../../geometry').Bounds} bounds
 * @property {number[]} attachedIndexes The regions that it touches, other than the one that it lies in.
 */

const ANALYSIS_LONG_EDGE_PX = 512;
/** Ink within this many page units of a region's edge is that region's outline. */
const BOUNDARY_MARGIN = 8;
const PROBE_DISTANCE = 14;
const PROBE_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);
/** One in this many of the pixels where a line meets an outline is probed. */
const PROBE_INTERVAL = 3;
const MIN_PIXEL_COUNT = 8;
const MIN_INK_VALUE = 64;

/** Draws the ink in red, and adds green on the foreground and along every region's edge. */
function drawAnalysisMask(canvas, page, backgroundIndexes) {
  drawOutline(canvas, page, '#FF0000');
  withDisposables((track) => {
    const fillPaint = track(createPaint('#00FF00'));
    const edgePaint = track(createMarginPaint('#00FF00', BOUNDARY_MARGIN));
    [fillPaint, edgePaint].forEach((paint) => paint.setBlendMode(BlendMode.Plus));
    page.regions.forEach((_, index) => {
      canvas.drawPath(getRegionPath(page, index), backgroundIndexes.has(index) ? edgePaint : fillPaint);
    });
  });
}

/** Returns each connected area of red without green: its `pixels`, and the `contactPixels` that touch other ink. */
function listInkComponents(maskPicture, width, height) {
  'worklet';
  const bytes = readPicturePixels(maskPicture, width, height);
  const isVisited = new Uint8Array(width * height);
  const components = [];
  for (let firstPixel = 0; firstPixel < width * height; firstPixel += 1) {
    if (bytes[4 * firstPixel] < MIN_INK_VALUE || bytes[4 * firstPixel + 1] > 0 || isVisited[firstPixel]) continue;
    const pixels = [firstPixel];
    const contactPixels = [];
    isVisited[firstPixel] = 1;
    for (let position = 0; position < pixels.length; position += 1) {
      const pixel = pixels[position];
      const neighbors = [pixel - width, pixel + width];
      if (pixel % width > 0) neighbors.push(pixel - 1);
      if (pixel % width < width - 1) neighbors.push(pixel + 1);
      for (const neighbor of neighbors.filter((index) => bytes[4 * index] >= MIN_INK_VALUE && !isVisited[index])) {
        if (bytes[4 * neighbor + 1] > 0) {
          contactPixels.push(neighbor);
        } else {
          isVisited[neighbor] = 1;
          pixels.push(neighbor);
        }
      }
    }
    if (pixels.length >= MIN_PIXEL_COUNT && contactPixels.length > 0) components.push({ pixels, contactPixels });
  }
  return components;
}

/** Merges pixel indexes into horizontal runs, as bounds in pixels. */
function listRuns(pixels, width) {
  const runs = [];
  for (const pixel of [...pixels].sort((first, second) => first - second)) {
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    const run = runs.at(-1);
    if (run && run[1] === y && run[0] + run[2] === x) run[2] += 1;
    else runs.push([x, y, 1, 1]);
  }
  return runs;
}

function createOpenLine(page, width, { pixels, contactPixels }) {
  const unitsPerPixel = page.width / width;
  const findRegionNear = (pixel, angle, distance) =>
    findRegionIndex(page, {
      x: ((pixel % width) + 0.5) * unitsPerPixel + distance * Math.cos(angle),
      y: (Math.floor(pixel / width) + 0.5) * unitsPerPixel + distance * Math.sin(angle),
    });

  const probedPixels = contactPixels.filter((_, index) => index % PROBE_INTERVAL === 0);
  const attachedIndexes = new Set(
    [...probedPixels, contactPixels.at(-1)].flatMap((pixel) =>
      PROBE_ANGLES.map((angle) => findRegionNear(pixel, angle, PROBE_DISTANCE)),
    ),
  );
  attachedIndexes.delete(findRegionNear(pixels[0], 0, 0));
  attachedIndexes.delete(null);

  const runs = listRuns(pixels, width).map((run) => run.map((value) => value * unitsPerPixel));
  const pathData = runs.map((run) => getRectanglePath(run)).join('');
  return { pathData, bounds: getUnionBounds(runs), attachedIndexes: [...attachedIndexes] };
}

/**
 * Finds the open lines that lie in the regions of the Set `backgroundIndexes`.
 * @returns {Promise<OpenLine[]>}
 */
export async function findOpenLines(rasterizer, page, backgroundIndexes) {
  const size = getRasterSize(page, ANALYSIS_LONG_EDGE_PX);
  const drawMask = (canvas) => {
    scaleToPage(canvas, page, size);
    drawAnalysisMask(canvas, page, backgroundIndexes);
  };
  const components = await runPictureTask(rasterizer, listInkComponents, [drawMask], size.width, size.height);
  return components
    .map((component) => createOpenLine(page, size.width, component))
    .filter(({ attachedIndexes }) => attachedIndexes.length > 0);
}
