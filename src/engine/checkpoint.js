import { renderOperations } from './colorLayer';
import { CHECKPOINT_INTERVAL } from './constants';
import { createBlankRegionFills, reduceRegionFills } from './regionFills';

/**
 * @typedef {object} Checkpoint The state after the first `operationCount` operations, none of which can be undone.
 * @property {number} operationCount
 * @property {import('@shopify/react-native-skia').SkImage | null} image
 * @property {import('./regionFills').RegionFills} regionFills
 * @property {import('./operations').Operation | null} lastOperation
 */

/** Creates the checkpoint of no operations. */
export function createEmptyCheckpoint(page) {
  return { operationCount: 0, image: null, regionFills: createBlankRegionFills(page), lastOperation: null };
}

/** Renders the checkpoint that follows `checkpoint` in `history`. The caller disposes both images. */
export async function renderNextCheckpoint(rasterizer, page, checkpoint, history) {
  const operations = history.operations.slice(0, CHECKPOINT_INTERVAL);
  return {
    operationCount: checkpoint.operationCount + operations.length,
    image: await renderOperations(rasterizer, page, checkpoint.image, operations),
    regionFills: reduceRegionFills(page, checkpoint.regionFills, operations),
    lastOperation: operations[operations.length - 1],
  };
}
