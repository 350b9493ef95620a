import { FillType, Skia } from '@shopify/react-native-skia';

/**
 * @typedef {object} Page The page format, version 1. Paths are SVG path data in page units, filled even-odd.
 * @property {number} version
 * @property {number} width
 * @property {number} height
 * @property {string} outlinePath
 * @property {{path: string, bounds: number[], area: number, suggestedColor: string | null}[]} regions
 */

const pathsByPage = new WeakMap();

function parsePath(pathData) {
  const parsedPath = Skia.Path.MakeFromSVGString(pathData);
  const builder = Skia.PathBuilder.MakeFromPath(parsedPath);
  const path = builder.setFillType(FillType.EvenOdd).build();
  parsedPath.dispose();
  builder.dispose();
  return path;
}

function getCachedPath(page, key, pathData) {
  if (!pathsByPage.has(page)) pathsByPage.set(page, new Map());
  const paths = pathsByPage.get(page);
  if (!paths.has(key)) paths.set(key, parsePath(pathData));
  return paths.get(key);
}

/** Returns the cached SkPath of a region. The caller must not dispose it. */
export function getRegionPath(page, regionIndex) {
  return getCachedPath(page, regionIndex, page.regions[regionIndex].path);
}

/** Returns the cached SkPath of the outline. The caller must not dispose it. */
export function getOutlinePath(page) {
  return getCachedPath(page, 'outline', page.outlinePath);
}

/** Parses every region's path now, so that no tap has to. */
export function preloadRegionPaths(page) {
  page.regions.forEach((_, regionIndex) => getRegionPath(page, regionIndex));
}

/** Frees the cached paths of `page`. A later use parses them again. */
export function disposePagePaths(page) {
  pathsByPage.get(page)?.forEach((path) => path.dispose());
  pathsByPage.delete(page);
}

/** Returns the bounds of the whole page. */
export function getPageBounds(page) {
  return [0, 0, page.width, page.height];
}

/** Returns the pixel size of a raster of `page` whose long edge is `longEdge`. */
export function getRasterSize(page, longEdge) {
  const scale = longEdge / Math.max(page.width, page.height);
  return { width: Math.round(page.width * scale), height: Math.round(page.height * scale) };
}

/**
 * Creates a page with no outline and one region.
 * @returns {Page}
 */
export function createBlankPage(width = 1024, height = 1024) {
  const region = {
    path: `M0 0H${width}V${height}H0z`,
    bounds: [0, 0, width, height],
    area: width * height,
    suggestedColor: null,
  };
  return { version: 1, width, height, outlinePath: 'M0 0z', regions: [region] };
}
