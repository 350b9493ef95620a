import { findRegionNeighbors, isPaperColor } from '../../regionAnalysis';
import { findRegionIndex } from '../../regionLookup';
import { findOpenLines } from './openLines';

/**
 * @typedef {object} Segmentation
 * @property {number[][]} groups The region indexes of each object in front of the background.
 * @property {number[]} subjectIndexes The largest, most central group. In an all-over pattern, every region.
 * @property {import('./openLines').OpenLine[]} openLines
 */

/** A region whose bounds come this close, in page units, touches the page's edge. */
const EDGE_TOLERANCE = 3;
/** The regions at this fraction of the page from each corner are background, also inside a drawn frame. */
const CORNER_INSET_RATIO = 0.07;
/** Background that shows between parts of the subject is small and borders several of them, unlike a window or a spot. */
const MIN_GAP_NEIGHBOR_COUNT = 3;
const MAX_GAP_AREA_RATIO = 0.03;
/** Such a gap has the suggested color of a backdrop: an edge region that covers at least this fraction of the page. */
const MIN_BACKDROP_AREA_RATIO = 0.07;
/** A page whose best group of regions covers less than this fraction has no subject. */
const MIN_SUBJECT_AREA_RATIO = 0.03;

const segmentationsByPage = new WeakMap();

function isAtPageEdge(page, { bounds: [x, y, width, height] }) {
  return Math.min(x, y, page.width - x - width, page.height - y - height) <= EDGE_TOLERANCE;
}

function findCornerRegions(page) {
  const ratios = [CORNER_INSET_RATIO, 1 - CORNER_INSET_RATIO];
  return ratios.flatMap((xRatio) =>
    ratios.map((yRatio) => findRegionIndex(page, { x: xRatio * page.width, y: yRatio * page.height })),
  );
}

function findBackgroundRegions(page, neighbors) {
  const { regions } = page;
  const pageArea = page.width * page.height;
  const edgeIndexes = [...regions.keys()].filter((index) => isAtPageEdge(page, regions[index]));
  const backdropColors = edgeIndexes
    .filter((index) => regions[index].area >= MIN_BACKDROP_AREA_RATIO * pageArea)
    .map((index) => regions[index].suggestedColor)
    .filter((color) => color && !isPaperColor(color));
  const isGap = ({ suggestedColor, area }, index) =>
    backdropColors.includes(suggestedColor) &&
    area <= MAX_GAP_AREA_RATIO * pageArea &&
    neighbors[index].length >= MIN_GAP_NEIGHBOR_COUNT;
  const gapIndexes = [...regions.keys()].filter((index) => isGap(regions[index], index));
  return new Set([...edgeIndexes, ...findCornerRegions(page), ...gapIndexes]);
}

function listConnectedGroups(regionIndexes, neighbors) {
  const unvisitedIndexes = new Set(regionIndexes);
  const groups = [];
  for (const firstIndex of regionIndexes) {
    if (!unvisitedIndexes.delete(firstIndex)) continue;
    const group = [firstIndex];
    for (let position = 0; position < group.length; position += 1) {
      group.push(...neighbors[group[position]].filter((index) => unvisitedIndexes.delete(index)));
    }
    groups.push(group);
  }
  return groups;
}

/** Returns the fraction of the page that `group` covers, where a region counts less the farther it is from the center. */
function scoreGroup(page, group) {
  const weightedArea = group.reduce((sum, index) => {
    const { area, bounds } = page.regions[index];
    const [x, y, width, height] = bounds;
    const centerDistance = Math.hypot((x + width / 2) / page.width - 0.5, (y + height / 2) / page.height - 0.5);
    return sum + area * (1 - centerDistance);
  }, 0);
  return weightedArea / (page.width * page.height);
}

/** Adds to `neighbors` the foreground regions that an open line joins, such as a head and the tip of an antenna. */
function linkAttachedRegions(neighbors, openLines, backgroundIndexes) {
  const linkedNeighbors = neighbors.map((indexes) => [...indexes]);
  for (const { attachedIndexes } of openLines) {
    if (attachedIndexes.some((index) => backgroundIndexes.has(index))) continue;
    attachedIndexes.forEach((index) => linkedNeighbors[index].push(...attachedIndexes));
  }
  return linkedNeighbors;
}

async function computeSegmentation(rasterizer, page) {
  const allIndexes = [...page.regions.keys()];
  const neighbors = await findRegionNeighbors(rasterizer, page);
  const backgroundIndexes = findBackgroundRegions(page, neighbors);
  const openLines = await findOpenLines(rasterizer, page, backgroundIndexes);
  const foregroundIndexes = allIndexes.filter((index) => !backgroundIndexes.has(index));
  const groups = listConnectedGroups(foregroundIndexes, linkAttachedRegions(neighbors, openLines, backgroundIndexes));
  const [bestGroup = []] = groups.sort((first, second) => scoreGroup(page, second) - scoreGroup(page, first));
  const subjectIndexes = scoreGroup(page, bestGroup) >= MIN_SUBJECT_AREA_RATIO ? bestGroup : allIndexes;
  return { groups, subjectIndexes, openLines };
}

/**
 * Separates the objects of `page` from its background. The result is cached by page.
 * @returns {Promise<Segmentation>}
 */
export async function segmentPage(rasterizer, page) {
  if (!segmentationsByPage.has(page)) segmentationsByPage.set(page, await computeSegmentation(rasterizer, page));
  return segmentationsByPage.get(page);
}
