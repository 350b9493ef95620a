import { PAPER_COLOR } from './constants';
import { hasIntersection } from './geometry';
import { getOperationBounds } from './operations';

/**
 * @typedef {(string | null)[]} RegionFills For each region, the key of the one fill that it shows, or null when a
 * stroke may have painted it. It tells without reading pixels whether a fill would change anything.
 */

/** Returns a key that is equal for two fills exactly when they paint a region alike. */
export function getFillKey({ color, fillStyle = 'solid' }) {
  return `${fillStyle}:${color.toUpperCase()}`;
}

/** Returns the color of a fill key, or null for a null key. */
export function getFillColor(fillKey) {
  return fillKey && fillKey.split(':')[1];
}

export const BLANK_FILL_KEY = getFillKey({ color: PAPER_COLOR });

/** Returns the region fills of a page that has no color. */
export function createBlankRegionFills(page) {
  return page.regions.map(() => BLANK_FILL_KEY);
}

function applyOperation(page, regionFills, operation) {
  if (operation.type === 'clear') {
    regionFills.fill(BLANK_FILL_KEY);
  } else if (operation.type === 'fill') {
    for (const regionIndex of operation.regionIndexes) regionFills[regionIndex] = getFillKey(operation);
  } else if (operation.type === 'autoColor') {
    operation.regionIndexes.forEach((regionIndex, index) => {
      const isBlank = regionFills[regionIndex] === BLANK_FILL_KEY;
      regionFills[regionIndex] = isBlank ? getFillKey({ color: operation.colors[index] }) : null;
    });
  } else {
    const bounds = getOperationBounds(page, operation);
    const regionIndexes = operation.regionIndex === null ? page.regions.keys() : [operation.regionIndex];
    for (const regionIndex of regionIndexes) {
      if (hasIntersection(page.regions[regionIndex].bounds, bounds)) regionFills[regionIndex] = null;
    }
  }
}

/** Returns the region fills after `operations`, starting from `initialRegionFills`. */
export function reduceRegionFills(page, initialRegionFills, operations) {
  const regionFills = [...initialRegionFills];
  operations.forEach((operation) => applyOperation(page, regionFills, operation));
  return regionFills;
}
