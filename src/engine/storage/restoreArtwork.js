import { renderNextCheckpoint } from '../checkpoint';
import { renderOperations } from '../colorLayer';
import { readCheckpoint } from './checkpointFiles';
import { parseOperation, scanLog } from './logFormat';
import { readPageFile } from './pageFile';

/**
 * Rebuilds an artwork from its page, `logText` and its stored checkpoint, if that is valid. It writes nothing. The
 * caller disposes `checkpoint.image` and `colorLayer`, each of which is null while it is blank.
 * @param {(fraction: number) => void} [onProgress] Called while a missing checkpoint is rebuilt.
 */
export async function restoreArtwork(services, directory, logText, onProgress) {
  const { files, rasterizer } = services;
  const page = await readPageFile(files, directory);
  const history = scanLog(logText);
  let checkpoint = await readCheckpoint(services, directory, page, history);
  history.discardOperationsBefore(checkpoint.operationCount);
  history.operations = history.operations.map(parseOperation);
  const isCheckpointStored = !history.canAdvanceCheckpoint;

  try {
    while (history.canAdvanceCheckpoint) {
      const nextCheckpoint = await renderNextCheckpoint(rasterizer, page, checkpoint, history);
      checkpoint.image?.dispose();
      checkpoint = nextCheckpoint;
      history.discardOperationsBefore(checkpoint.operationCount);
      onProgress?.(checkpoint.operationCount / history.operationCount);
    }
    const colorLayer =
      history.operationCount > 0
        ? await renderOperations(rasterizer, page, checkpoint.image, history.getActiveOperations())
        : null;
    return { page, history, checkpoint, colorLayer, isCheckpointStored };
  } catch (error) {
    checkpoint.image?.dispose();
    throw error;
  }
}
