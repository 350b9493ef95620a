import { Skia } from '@shopify/react-native-skia';

import { OUTLINE_COLOR, PAPER_COLOR } from '../../constants';
import { drawArtwork, drawOutline } from '../../drawArtwork';
import { expandBounds, getUnionBounds } from '../../geometry';
import { getPageBounds, getRegionPath } from '../../page';
import { findRegionIndex } from '../../regionLookup';
import { createPaint, withDisposables } from '../../skiaObjects';
import { drawInSilhouette, drawSilhouette, drawSmoothSilhouette } from './silhouette';

export const CUTOUT_BACKDROP_COLOR = '#35314B';
const CUTOUT_BACKDROP_ALPHA = 0.84;
/** The margin around the page in the cut-out editor, as a fraction of the page's long edge. */
const CUTOUT_MARGIN_RATIO = 0.04;

/** Regions end under the middle of a line, so the outline is kept this many page units beyond them. */
const OUTLINE_MARGIN = 5;
/** The width of the white border, as a fraction of the subject's long edge. The ratios below are of that width. */
const BORDER_WIDTH_RATIO = 0.028;
const BLUR_SIGMA_RATIO = 0.42;
const CUT_LINE_RATIO = 0.18;
const PADDING_RATIO = 0.4;
const CUT_LINE_COLOR = '#9C98AB';

/** Returns the parts of a sticker, the width of its border and its `bounds` with that border. */
function measureSticker(page, { segmentation, regionIndexes: chosenIndexes }) {
  const regionIndexes = chosenIndexes ?? segmentation.subjectIndexes;
  const openLines = segmentation.openLines.filter(({ attachedIndexes }) =>
    attachedIndexes.every((index) => regionIndexes.includes(index)),
  );
  const parts = [...regionIndexes.map((index) => page.regions[index]), ...openLines];
  const subjectBounds = getUnionBounds(parts.map((part) => part.bounds));
  const borderWidth = Math.max(subjectBounds[2], subjectBounds[3]) * BORDER_WIDTH_RATIO;
  const bounds = expandBounds(subjectBounds, OUTLINE_MARGIN + borderWidth * (1 + PADDING_RATIO));
  return { regionIndexes, openLines, borderWidth, bounds };
}

function drawSticker(canvas, { page, colorLayer }, options) {
  const { regionIndexes, openLines, borderWidth } = measureSticker(page, options);
  const margin = OUTLINE_MARGIN + borderWidth;
  const blurSigma = borderWidth * BLUR_SIGMA_RATIO;
  withDisposables((track) => {
    const regionPaths = regionIndexes.map((index) => getRegionPath(page, index));
    const linePaths = openLines.map(({ pathData }) => track(Skia.Path.MakeFromSVGString(pathData)));
    const paths = [...regionPaths, ...linePaths];
    if (options.hasCutLine) {
      const cutLineMargin = margin + borderWidth * CUT_LINE_RATIO;
      drawSmoothSilhouette(canvas, paths, { margin: cutLineMargin, blurSigma, color: CUT_LINE_COLOR });
    }
    drawSmoothSilhouette(canvas, paths, { margin, blurSigma, color: PAPER_COLOR });
    // One even contour hides the stubs of the background's lines.
    drawSilhouette(canvas, regionPaths, OUTLINE_MARGIN, OUTLINE_COLOR);
    drawInSilhouette(canvas, regionPaths, 0, () => drawArtwork(canvas, page, colorLayer));
    if (linePaths.length > 0) drawInSilhouette(canvas, linePaths, OUTLINE_MARGIN, () => drawOutline(canvas, page));
  });
}

function createCroppedDrawing([x, y, width, height], drawPage) {
  const draw = (canvas) => {
    canvas.translate(-x, -y);
    drawPage(canvas);
  };
  return { width, height, draw };
}

/**
 * Creates the drawing of `options.regionIndexes`, or else of the subject of `options.segmentation`, inside a white
 * border, on transparency and cropped to fit.
 */
export function createStickerDrawing(artwork, options) {
  const { bounds } = measureSticker(artwork.page, options);
  return createCroppedDrawing(bounds, (canvas) => drawSticker(canvas, artwork, options));
}

function getCutoutBounds(page) {
  return expandBounds(getPageBounds(page), Math.max(page.width, page.height) * CUTOUT_MARGIN_RATIO);
}

/** Creates the drawing of the cut-out editor: the sticker in place, over the dimmed rest of the page. */
export function createCutoutDrawing(artwork, options) {
  return createCroppedDrawing(getCutoutBounds(artwork.page), (canvas) => {
    canvas.drawColor(Skia.Color(CUTOUT_BACKDROP_COLOR));
    drawArtwork(canvas, artwork.page, artwork.colorLayer);
    withDisposables((track) => canvas.drawPaint(track(createPaint(CUTOUT_BACKDROP_COLOR, CUTOUT_BACKDROP_ALPHA))));
    drawSticker(canvas, artwork, options);
  });
}

/** Returns the index of the region at a point of the cut-out editor, given as fractions of its size, or null. */
export function findCutoutRegionIndex(page, { xRatio, yRatio }) {
  const [x, y, width, height] = getCutoutBounds(page);
  return findRegionIndex(page, { x: x + xRatio * width, y: y + yRatio * height });
}
