import { renderNextCheckpoint } from './checkpoint';
import { ColorSurface } from './ColorSurface';
import { CHECKPOINT_INTERVAL } from './constants';

function countCommonPrefix(first, second) {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

/** Owns an artwork's color layer and checkpoint, and brings them up to date with its history. Calls must not overlap. */
export class RasterCache {
  snapshot = null;
  /** The operations after the checkpoint that `colorLayer` shows. */
  operations = [];
  checkpointWrite = Promise.resolve();

  constructor({ rasterizer, page, history, checkpoint, writeCheckpoint }) {
    Object.assign(this, { rasterizer, page, history, checkpoint, writeCheckpoint });
    this.surface = new ColorSurface(rasterizer, page);
  }

  get colorLayer() {
    return this.snapshot ?? this.checkpoint.image;
  }

  /** Returns the operations in effect that `colorLayer` does not show yet. */
  getPendingOperations() {
    const activeOperations = this.history.getActiveOperations();
    return activeOperations.slice(countCommonPrefix(this.operations, activeOperations));
  }

  /** Makes `colorLayer` show exactly `operations` over the checkpoint. */
  async updateColorLayer(operations) {
    const keptOperations = operations.slice(0, countCommonPrefix(this.operations, operations));
    const undoneOperations = this.operations.slice(keptOperations.length);
    const addedOperations = operations.slice(keptOperations.length);

    if (undoneOperations.length > 0) {
      const replay = { checkpointImage: this.checkpoint.image, keptOperations, undoneOperations };
      this.replaceSnapshot(await this.surface.undoOperations(this.colorLayer, replay), keptOperations);
    }
    if (addedOperations.length > 0) {
      this.replaceSnapshot(await this.surface.addOperations(this.colorLayer, addedOperations), operations);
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

  replaceSnapshot(snapshot, operations) {
    this.snapshot?.dispose();
    this.snapshot = snapshot;
    this.operations = operations;
  }

  async dispose() {
    await this.checkpointWrite;
    this.surface.dispose();
    this.replaceSnapshot(null, this.operations);
    this.checkpoint.image?.dispose();
    this.checkpoint = { ...this.checkpoint, image: null };
  }
}
