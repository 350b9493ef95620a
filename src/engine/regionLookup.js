import { containsPoint, getDistance } from './geometry';
import { getPageBounds, getRegionPath } from './page';

/** Radii, in page units, of the rings searched around a point that no region contains. */
const SEARCH_RADII = [1, 2, 4, 8, 16, 32];
const SEARCH_DIRECTION_COUNT = 8;
/** Distance in page units between the lookups along a drag. */
const SEGMENT_STEP = 3;

function findContainingRegionIndex(page, point) {
  const { regions } = page;
  const candidateIndexes = [];
  for (let index = 0; index < regions.length; index += 1) {
    if (containsPoint(regions[index].bounds, point)) candidateIndexes.push(index);
  }
  // Small regions have short paths, and they win where two regions overlap under the outline.
  candidateIndexes.sort((first, second) => regions[first].area - regions[second].area);
  return candidateIndexes.find((index) => getRegionPath(page, index).contains(point.x, point.y)) ?? null;
}

function findNearestRegionIndex(page, { x, y }) {
  for (const radius of SEARCH_RADII) {
    for (let direction = 0; direction < SEARCH_DIRECTION_COUNT; direction += 1) {
      const angle = (2 * Math.PI * direction) / SEARCH_DIRECTION_COUNT;
      const point = { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
      const regionIndex = findContainingRegionIndex(page, point);
      if (regionIndex !== null) return regionIndex;
    }
  }
  return null;
}

/** Returns the index of the region at or nearest to `point`, or null when `point` is outside the page. */
export function findRegionIndex(page, point) {
  if (!containsPoint(getPageBounds(page), point)) return null;
  return findContainingRegionIndex(page, point) ?? findNearestRegionIndex(page, point);
}

/** Maps the index of each region that the segment crosses to the point where the segment first enters it. */
export function findCrossedRegions(page, start, end) {
  const entryPoints = new Map();
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / SEGMENT_STEP));
  let regionIndex = null;
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
    if (regionIndex !== null && getRegionPath(page, regionIndex).contains(point.x, point.y)) continue;
    regionIndex = findRegionIndex(page, point);
    if (regionIndex !== null && !entryPoints.has(regionIndex)) entryPoints.set(regionIndex, point);
  }
  return entryPoints;
}
