import { THUMBNAIL_LONG_EDGE_PX } from '../constants';
import { drawArtwork } from '../drawArtwork';
import { renderPagePng } from '../rasterization';

const FILE_NAME_PATTERN = /^thumbnail-(\d+)\.png$/;

/**
 * Writes a thumbnail under a new name, so that image caches refresh, and resolves with its path. The previous one
 * stays, because the stored record names it until the new path has been persisted.
 */
export async function writeThumbnail({ files, rasterizer }, directory, page, colorLayer) {
  const pngBytes = await renderPagePng(rasterizer, page, THUMBNAIL_LONG_EDGE_PX, (canvas) =>
    drawArtwork(canvas, page, colorLayer),
  );
  if (!files.hasPath(directory)) throw new Error(`The directory ${directory} was deleted`);

  const getPath = (version) => `${directory}/thumbnail-${version}.png`;
  const [previousVersion = 0, ...olderVersions] = files
    .listNames(directory)
    .map((name) => Number(FILE_NAME_PATTERN.exec(name)?.[1]))
    .filter(Number.isInteger)
    .sort((first, second) => second - first);
  const path = getPath(Math.max(Date.now(), previousVersion + 1));
  files.writeFile(path, pngBytes);
  olderVersions.forEach((version) => files.deletePath(getPath(version)));
  return path;
}
