import { COLOR_LAYER_LONG_EDGE_PX } from '../../constants';
import { expandBounds } from '../../geometry';

/**
 * @typedef {object} Sheet One printed page, in points. Its parts are drawn in the order listed. A sheet that is wider
 * than it is tall is rotated onto portrait paper.
 * @property {number} width
 * @property {number} height
 * @property {{drawing: import('../drawing').Drawing, boundsList: number[][]} | null} [raster] Rasterized once and
 *   placed in each of the bounds, which have one size.
 * @property {{page: import('../../page').Page, bounds: number[], color: string}} [outline] Printed as a vector.
 * @property {import('../shapes').Shape[]} shapes
 * @property {import('../text').TextBlock[]} textBlocks
 */

/** In points. */
export const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
export const POINTS_PER_INCH = 72;
export const SAFE_MARGIN_PT = 36;

const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
/** A longer book shares the pixels of this many pages, because the system renders its HTML from one string. */
const MAX_FULL_RESOLUTION_PAGE_COUNT = 40;

/** Returns the key of the paper size that is usual in an ISO 3166 region. */
export const getRegionPaperSize = (regionCode) => (LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4');

/** Returns the `width` and `height` of a sheet, and its `safeArea`, which every home printer reaches. */
export function measureSheet(paperSize, { isLandscape }) {
  const paper = PAPER_SIZES[paperSize];
  const [width, height] = isLandscape ? [paper.height, paper.width] : [paper.width, paper.height];
  return { width, height, safeArea: expandBounds([0, 0, width, height], -SAFE_MARGIN_PT) };
}

/** Returns the long edge, in pixels, of each page's colors in a PDF of `pageCount` pages. */
export function getPrintLongEdge(pageCount) {
  return Math.round(COLOR_LAYER_LONG_EDGE_PX * Math.min(1, Math.sqrt(MAX_FULL_RESOLUTION_PAGE_COUNT / pageCount)));
}

/** Returns the long edge, in pixels, that a sheet's raster needs at `pixelsPerPoint`. */
export function getRasterLongEdge({ boundsList }, pixelsPerPoint) {
  const [, , width, height] = boundsList[0];
  return Math.ceil(Math.max(width, height) * pixelsPerPoint);
}
