import { createSuggestedColorOperation } from '../autoColor';
import { renderOperations } from '../colorLayer';
import { openEditor } from '../Editor';
import { disposePagePaths } from '../page';
import { formatLogEntry } from './logFormat';
import { getOperationLog } from './OperationLog';
import { readPageFile, writePageFile } from './pageFile';
import { restoreArtwork } from './restoreArtwork';

/**
 * @typedef {object} ArtworkSummary The fields of an artwork's record that derive from its files. Each `Uri` is a path
 * relative to the document directory.
 * @property {string} lineArtUri
 * @property {string | null} colorLayerUri The checkpoint, which an artwork has from 150 operations on.
 * @property {string} thumbnailUri
 * @property {number} progress 0 to 1.
 * @property {number} operationCount
 * @property {number} width
 * @property {number} height
 */

export const ARTWORKS_DIRECTORY = 'artworks';

/** Returns the directory of an artwork, relative to the document directory. */
export function getArtworkDirectory(artworkId) {
  return `${ARTWORKS_DIRECTORY}/${artworkId}`;
}

/** @returns {Promise<import('../page').Page>} */
export function readPage({ files }, artworkId) {
  return readPageFile(files, getArtworkDirectory(artworkId));
}

/** Resolves with the complete lines of an artwork's operation log, including any that a full disk left unsaved. */
export function readOperationLog({ files }, artworkId) {
  return getOperationLog(files, getArtworkDirectory(artworkId)).readText();
}

/**
 * Rebuilds an artwork's thumbnail and checkpoint from its page and operation log.
 * @returns {Promise<ArtworkSummary>}
 */
export async function refreshArtworkFiles(services, artworkId) {
  const editor = await openEditor(services, getArtworkDirectory(artworkId));
  try {
    return await editor.saveSummary();
  } finally {
    await editor.close();
  }
}

/**
 * Stores a new artwork. `isColored` logs one step that paints the page's suggested colors. A failure leaves no files.
 * @returns {Promise<ArtworkSummary>}
 */
export async function createArtworkFiles(services, { artworkId, page, isColored = false }) {
  const { files } = services;
  const directory = getArtworkDirectory(artworkId);
  const operation = isColored ? createSuggestedColorOperation(page) : null;
  try {
    writePageFile(files, directory, page);
    files.writeFile(getOperationLog(files, directory).path, operation ? formatLogEntry(operation) : '');
    return await refreshArtworkFiles(services, artworkId);
  } catch (error) {
    files.deletePath(directory);
    throw error;
  }
}

/** Resolves with an artwork's colors without the outline: an opaque SkImage of 2048 px that the caller disposes. */
export async function loadColorLayer(services, artworkId) {
  const logText = await readOperationLog(services, artworkId);
  const { page, history, checkpoint } = await restoreArtwork(services, getArtworkDirectory(artworkId), logText);
  try {
    return await renderOperations(services.rasterizer, page, checkpoint.image, history.getActiveOperations());
  } finally {
    checkpoint.image?.dispose();
    disposePagePaths(page);
  }
}
