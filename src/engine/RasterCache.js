import { renderNextCheckpoint } from './checkpoint';
import { renderOperations, renderUndo } from './colorLayer';
import { CHECKPOINT_INTERVAL } from './constants';

function countCommonPrefix(first, second) {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

/** Owns an artwork's color layer and checkpoint, and brings them up to date with its history. Calls must not overlap. */
export class RasterCache {
  checkpointWrite = Promise.resolve();

  constructor({ rasterizer, page, history, checkpoint, colorLayer, writeCheckpoint }) {
    Object.assign(this, { rasterizer, page, history, checkpoint, colorLayer, writeCheckpoint });
    /** The operations after the checkpoint that `colorLayer` shows. */
    this.operations = history.getActiveOperations();
  }

  /** Returns the operations in effect that `colorLayer` does not show yet. */
  getPendingOperations() {
    const activeOperations = this.history.getActiveOperations();
    return activeOperations.slice(countCommonPrefix(this.operations, activeOperations));
  }

  /** Makes `colorLayer` show exactly `operations` over the checkpoint. */
  async updateColorLayer(operations) {
    const { rasterizer, page } = this;
    const keptOperations = operations.slice(0, countCommonPrefix(this.operations, operations));
    const undoneOperations = this.operations.slice(keptOperations.length);
    const addedOperations = operations.slice(keptOperations.length);

    if (undoneOperations.length > 0) {
      const sources = { colorLayer: this.colorLayer, checkpointImage: this.checkpoint.image };
      const colorLayer = await renderUndo(rasterizer, page, { ...sources, keptOperations, undoneOperations });
      this.replaceColorLayer(colorLayer, keptOperations);
    }
    if (addedOperations.length > 0) {
      this.replaceColorLayer(await renderOperations(rasterizer, page, this.colorLayer, addedOperations), operations);
    }
  }

  /** Moves the operations that are rasterized and can no longer be undone into the checkpoint. */
  async advanceCheckpoint() {
    const { rasterizer, page, history } = this;
    const previousCheckpoint = this.checkpoint;
    while (
      history.canAdvanceCheckpoint &&
      countCommonPrefix(this.operations, history.operations) >= CHECKPOINT_INTERVAL
    ) {
      await this.checkpointWrite;
      const checkpoint = await renderNextCheckpoint(rasterizer, page, this.checkpoint, history);
      this.checkpoint.image?.dispose();
      this.checkpoint = checkpoint;
      this.operations = this.operations.slice(CHECKPOINT_INTERVAL);
      history.discardOperationsBefore(checkpoint.operationCount);
    }
    if (this.checkpoint !== previousCheckpoint) this.storeCheckpoint();
  }

  /** Starts writing the checkpoint. Drawing continues meanwhile. */
  storeCheckpoint() {
    this.checkpointWrite = this.writeCheckpoint(this.checkpoint);
  }

  replaceColorLayer(colorLayer, operations) {
    this.colorLayer?.dispose();
    this.colorLayer = colorLayer;
    this.operations = operations;
  }

  async dispose() {
    this.replaceColorLayer(null, this.history.getActiveOperations());
    await this.checkpointWrite;
    this.checkpoint.image?.dispose();
  }
}
