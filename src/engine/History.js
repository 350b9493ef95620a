import { CHECKPOINT_INTERVAL, MAX_UNDO_STEP_COUNT } from './constants';

/** The undo stack. Indexes count from the artwork's first operation; only those from `firstIndex` stay in memory. */
export class History {
  firstIndex = 0;
  /** The operations from `firstIndex`, including the undone ones that a redo can restore. */
  operations = [];
  /** The number of operations in effect. */
  operationCount = 0;
  minUndoIndex = 0;

  get canUndo() {
    return this.operationCount > this.minUndoIndex;
  }

  get canRedo() {
    return this.operationCount < this.firstIndex + this.operations.length;
  }

  /** Whether the next `CHECKPOINT_INTERVAL` operations can no longer be undone. */
  get canAdvanceCheckpoint() {
    return this.firstIndex + CHECKPOINT_INTERVAL <= this.minUndoIndex;
  }

  pushOperation(operation) {
    this.operations.length = this.operationCount - this.firstIndex;
    this.operations.push(operation);
    this.operationCount += 1;
    this.minUndoIndex = Math.max(this.minUndoIndex, this.operationCount - MAX_UNDO_STEP_COUNT);
  }

  undoOperation() {
    if (this.canUndo) this.operationCount -= 1;
  }

  redoOperation() {
    if (this.canRedo) this.operationCount += 1;
  }

  /** Returns the operations in effect from `firstIndex` on. */
  getActiveOperations() {
    return this.operations.slice(0, this.operationCount - this.firstIndex);
  }

  /** Forgets the operations below `index`, which a checkpoint now holds. */
  discardOperationsBefore(index) {
    this.operations = this.operations.slice(index - this.firstIndex);
    this.firstIndex = index;
  }
}
