import { colord } from 'colord';

import { createAutoColorOperation } from './operations';
import { findRegionNeighbors, isPaperColor } from './regionAnalysis';
import { getFillColor } from './regionFills';

/** Regions whose areas differ by less than this ratio, such as a pair of wings, prefer the same color. */
const SIMILAR_AREA_RATIO = 1.04;

function getSuggestedColors(page, regionIndexes) {
  const entries = regionIndexes.map((regionIndex) => [regionIndex, page.regions[regionIndex].suggestedColor]);
  return new Map(entries.filter(([, color]) => color && !isPaperColor(color)));
}

/** Colors greedily from the largest region, which gets the lightest color. Writes its choices to `regionColors`. */
function assignPaletteColors(page, { regionIndexes, neighbors, regionColors, paletteColors }) {
  const getArea = (regionIndex) => page.regions[regionIndex].area;
  const colors = [...paletteColors].sort((first, second) => colord(second).brightness() - colord(first).brightness());
  let preferredIndex = -1;
  let previousArea = Infinity;
  for (const regionIndex of [...regionIndexes].sort((first, second) => getArea(second) - getArea(first))) {
    if (previousArea > getArea(regionIndex) * SIMILAR_AREA_RATIO) preferredIndex = (preferredIndex + 1) % colors.length;
    previousArea = getArea(regionIndex);
    const neighborColors = new Set(neighbors[regionIndex].map((neighborIndex) => regionColors[neighborIndex]));
    const candidates = [...colors.slice(preferredIndex), ...colors.slice(0, preferredIndex)];
    regionColors[regionIndex] = candidates.find((color) => !neighborColors.has(color)) ?? candidates[0];
  }
}

/** Creates the operation that gives every region its suggested color, or null when the page suggests none. */
export function createSuggestedColorOperation(page) {
  const colors = getSuggestedColors(page, [...page.regions.keys()]);
  return colors.size > 0 ? createAutoColorOperation(colors) : null;
}

/**
 * Colors the editor's uncolored regions in one step: with their suggested colors, or else from `paletteColors` with
 * neighbors differing. Resolves with false when there was nothing to color.
 */
export async function applyAutoColor(editor, paletteColors) {
  const { page, rasterizer } = editor;
  const uncoloredIndexes = await editor.findUncoloredRegions();
  const colors = getSuggestedColors(page, uncoloredIndexes);
  const regionIndexes = uncoloredIndexes.filter((regionIndex) => !page.regions[regionIndex].suggestedColor);
  const visibleColors = paletteColors.filter((color) => !isPaperColor(color));

  if (regionIndexes.length > 0 && visibleColors.length > 0) {
    const neighbors = await findRegionNeighbors(rasterizer, page);
    const regionColors = editor.getRegionFills().map(getFillColor);
    colors.forEach((color, regionIndex) => (regionColors[regionIndex] = color));
    assignPaletteColors(page, { regionIndexes, neighbors, regionColors, paletteColors: visibleColors });
    regionIndexes.forEach((regionIndex) => colors.set(regionIndex, regionColors[regionIndex]));
  }

  if (colors.size > 0) editor.applyOperation(createAutoColorOperation(colors));
  return colors.size > 0;
}
