import { renderNextCheckpoint } from '../checkpoint';
import { readCheckpoint } from './checkpointFiles';
import { parseOperation, scanLog } from './logFormat';
import { readPageFile } from './pageFile';

/**
 * Reads an artwork's page, the history of `logText` and the latest checkpoint that this history allows, which is
 * rebuilt unless a valid one is stored. It writes nothing. The caller disposes `checkpoint.image`.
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
    return { page, history, checkpoint, isCheckpointStored };
  } catch (error) {
    checkpoint.image?.dispose();
    throw error;
  }
}
