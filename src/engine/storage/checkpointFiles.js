import { Skia } from '@shopify/react-native-skia';
import CRC32 from 'crc-32';

import { createEmptyCheckpoint } from '../checkpoint';
import { renderOperations } from '../colorLayer';
import { withDisposables } from '../skiaObjects';
import { parseOperation } from './logFormat';

// A stored checkpoint is a cache: `checkpoint-<operationCount>.png`, then a `.json` manifest that validates it. Skia on
// a phone decodes a truncated PNG without an error, so only the manifest's checksum detects damage.

const FILE_NAME_PATTERN = /^checkpoint-(\d+)\.(png|json)$/;

function listCheckpointFiles(files, directory) {
  return files
    .listNames(directory)
    .map((name) => FILE_NAME_PATTERN.exec(name))
    .filter(Boolean)
    .map((match) => ({ path: `${directory}/${match[0]}`, operationCount: Number(match[1]) }));
}

function getCheckpointPath(directory, operationCount, extension) {
  return `${directory}/checkpoint-${operationCount}.${extension}`;
}

/** Covers the last operation too, so that a checkpoint never matches a log that was replaced. */
function calculateChecksum(pngBytes, lastOperation) {
  return CRC32.buf(pngBytes, CRC32.str(JSON.stringify(lastOperation)));
}

async function readValidFiles(files, directory, operationCount, lastOperation) {
  try {
    const manifest = JSON.parse(await files.readText(getCheckpointPath(directory, operationCount, 'json')));
    const pngBytes = await files.readBytes(getCheckpointPath(directory, operationCount, 'png'));
    return manifest.checksum === calculateChecksum(pngBytes, lastOperation) ? { manifest, pngBytes } : null;
  } catch {
    return null;
  }
}

async function decodeColorLayer(rasterizer, page, pngBytes) {
  // Decoding is deferred until the image is drawn, which happens on the rasterizer's thread.
  const encodedImage = withDisposables((track) =>
    Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(pngBytes))),
  );
  try {
    return await renderOperations(rasterizer, page, encodedImage, []);
  } finally {
    encodedImage.dispose();
  }
}

/** Resolves with the newest checkpoint that is valid for `history`, a result of `scanLog`, or with the empty one. */
export async function readCheckpoint({ files, rasterizer }, directory, page, history) {
  const operationCounts = listCheckpointFiles(files, directory)
    .map((file) => file.operationCount)
    .filter((operationCount) => operationCount <= history.minUndoIndex)
    .sort((first, second) => second - first);

  for (const operationCount of new Set(operationCounts)) {
    const lastOperation = parseOperation(history.operations[operationCount - 1]);
    const stored = await readValidFiles(files, directory, operationCount, lastOperation);
    if (stored) {
      const image = await decodeColorLayer(rasterizer, page, stored.pngBytes);
      return { operationCount, image, regionFills: stored.manifest.regionFills, lastOperation };
    }
  }
  return createEmptyCheckpoint(page);
}

/** Stores `checkpoint` in place of the others. If that fails, the others stay and the next opening replays more. */
export async function writeCheckpoint({ files, rasterizer }, directory, checkpoint) {
  const { operationCount, image, regionFills, lastOperation } = checkpoint;
  try {
    const pngBytes = await rasterizer.encodePng(image);
    if (!files.hasPath(directory)) return;
    const manifest = { checksum: calculateChecksum(pngBytes, lastOperation), regionFills };
    files.writeFile(getCheckpointPath(directory, operationCount, 'png'), pngBytes);
    files.writeFile(getCheckpointPath(directory, operationCount, 'json'), JSON.stringify(manifest));
  } catch {
    return;
  }
  listCheckpointFiles(files, directory)
    .filter((file) => file.operationCount !== operationCount)
    .forEach((file) => files.deletePath(file.path));
}

/** Returns the path of the stored image of `checkpoint`, or null when there is none. */
export function findCheckpointImagePath(files, directory, checkpoint) {
  const path = getCheckpointPath(directory, checkpoint.operationCount, 'png');
  return files.hasPath(path) ? path : null;
}
