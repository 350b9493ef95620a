import { expandBounds, getUnionBounds } from './geometry';
import { getPageBounds } from './page';

/**
 * @typedef {object} Operation One undo step, stored as one line of the operation log. Lengths are in page units.
 * @property {'fill' | 'brush' | 'erase' | 'autoColor' | 'clear'} type
 * @property {string} [color] `#RRGGBB`, for `fill` and `brush`.
 * @property {'solid' | 'shaded'} [fillStyle]
 * @property {number[]} [regionIndexes] The regions that `fill` or `autoColor` paints.
 * @property {string[]} [colors] For `autoColor`, the color of each of `regionIndexes`.
 * @property {{x: number, y: number} | null} [tapPoint]
 * @property {'pen' | 'marker' | 'crayon' | 'airbrush'} [brushType]
 * @property {number} [size]
 * @property {number} [opacity] 0 to 1.
 * @property {number | null} [regionIndex] The region that clips a stroke.
 * @property {number[]} [points] x and y of each point in turn.
 * @property {number[] | null} [pressures] Stylus pressure, 0 to 1, at each point.
 */

/** How far paint reaches from a stroke's center line, in brush sizes: the airbrush's half width plus three sigmas. */
const STROKE_EXTENT_RATIO = 1.1;
const ANTIALIAS_MARGIN = 3;

/** Creates the operation that fills `regionIndexes` with one color. */
export function createFillOperation({ regionIndexes, color, fillStyle = 'solid', tapPoint = null }) {
  return { type: 'fill', color, fillStyle, regionIndexes, tapPoint };
}

/** Creates a `brush` operation, or an `erase` operation when `brushType` is `eraser`. */
export function createStrokeOperation({
  brushType,
  color,
  size,
  points,
  opacity = 1,
  regionIndex = null,
  pressures = null,
}) {
  if (brushType === 'eraser') return { type: 'erase', size, opacity, regionIndex, points };
  return { type: 'brush', brushType, color, size, opacity, regionIndex, points, pressures };
}

/** Creates the operation that paints each region of `colorsByRegionIndex`, a Map, in its own color. */
export function createAutoColorOperation(colorsByRegionIndex) {
  return {
    type: 'autoColor',
    regionIndexes: [...colorsByRegionIndex.keys()],
    colors: [...colorsByRegionIndex.values()],
  };
}

/** Creates the operation that makes the whole color layer white. */
export function createClearOperation() {
  return { type: 'clear' };
}

function getPointBounds(points) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < points.length; index += 2) {
    left = Math.min(left, points[index]);
    right = Math.max(right, points[index]);
    top = Math.min(top, points[index + 1]);
    bottom = Math.max(bottom, points[index + 1]);
  }
  return [left, top, right - left, bottom - top];
}

/** Returns bounds that contain every pixel that `operation` can change. */
export function getOperationBounds(page, operation) {
  if (operation.type === 'clear') return getPageBounds(page);
  const bounds = operation.points
    ? expandBounds(getPointBounds(operation.points), operation.size * STROKE_EXTENT_RATIO)
    : getUnionBounds(operation.regionIndexes.map((regionIndex) => page.regions[regionIndex].bounds));
  return expandBounds(bounds, ANTIALIAS_MARGIN);
}
