import { readColor } from './colorLayer';
import { disposePagePaths, preloadRegionPaths } from './page';
import { RasterCache } from './RasterCache';
import { calculateProgress, findUncoloredRegions } from './regionAnalysis';
import { BLANK_FILL_KEY, reduceRegionFills } from './regionFills';
import { findCheckpointImagePath, writeCheckpoint } from './storage/checkpointFiles';
import { REDO_ENTRY, UNDO_ENTRY } from './storage/logFormat';
import { getOperationLog } from './storage/OperationLog';
import { getPagePath } from './storage/pageFile';
import { restoreArtwork } from './storage/restoreArtwork';
import { writeThumbnail } from './storage/thumbnailFiles';

/**
 * @typedef {object} EditorStatus
 * @property {boolean} canUndo
 * @property {boolean} canRedo
 * @property {boolean} isBlank
 * @property {number} operationCount
 * @property {number} changeCount The number of operations, undos and redos since the editor opened.
 * @property {boolean} hasUnsavedChanges Whether the log could not be written, as on a full disk.
 * @property {Error | null} renderError The error of the last rasterization, if it failed.
 */

/** An open artwork. A change updates the history and the log at once; the color layer follows asynchronously. */
class Editor {
  listeners = new Set();
  /** Maps each operation whose rasterization is delayed to its timer. */
  delayTimers = new Map();
  queue = Promise.resolve();
  changeCount = 0;
  renderError = null;
  closePromise = null;

  constructor(services, directory, log, { page, history, checkpoint, isCheckpointStored }) {
    const { rasterizer } = services;
    Object.assign(this, { services, rasterizer, directory, log, page, history });
    this.cache = new RasterCache({
      rasterizer,
      page,
      history,
      checkpoint,
      writeCheckpoint: (nextCheckpoint) => writeCheckpoint(services, directory, nextCheckpoint),
    });
    if (!isCheckpointStored) this.cache.storeCheckpoint();
    this.unsubscribeFromLog = log.subscribe(() => this.notifyListeners());
    this.recalculateRegionFills();
    this.notifyListeners();
  }

  /** Calls `listener` when the status or the picture changes. Returns the function that unsubscribes. */
  subscribe = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** @returns {EditorStatus} The same object until one of its values changes. */
  getStatus = () => this.status;

  /** Returns the rasterized colors, or null for blank paper. The image is valid only until the caller yields. */
  getColorLayer() {
    return this.cache.colorLayer;
  }

  /** Returns the operations that must be drawn over `getColorLayer()` to show the current picture. */
  getPendingOperations() {
    return this.cache.getPendingOperations();
  }

  /** @returns {import('./regionFills').RegionFills} */
  getRegionFills() {
    return this.regionFills;
  }

  /** Adds one undo step. It stays pending for at least `rasterizationDelayMs`, during which a frame can animate it. */
  applyOperation(operation, { rasterizationDelayMs = 0 } = {}) {
    if (this.closePromise) return;
    this.history.pushOperation(operation);
    this.regionFills = reduceRegionFills(this.page, this.regionFills, [operation]);
    if (rasterizationDelayMs > 0) {
      const endDelay = () => {
        this.delayTimers.delete(operation);
        this.scheduleRasterization();
      };
      this.delayTimers.set(operation, setTimeout(endDelay, rasterizationDelayMs));
    }
    this.commitChange(operation);
  }

  undoOperation() {
    if (this.closePromise || !this.history.canUndo) return;
    this.history.undoOperation();
    this.recalculateRegionFills();
    this.commitChange(UNDO_ENTRY);
  }

  redoOperation() {
    if (this.closePromise || !this.history.canRedo) return;
    this.history.redoOperation();
    this.recalculateRegionFills();
    this.commitChange(REDO_ENTRY);
  }

  /** Resolves once the color layer shows every change made so far. */
  waitUntilRasterized() {
    return this.runWithColorLayer(() => {});
  }

  /** Resolves with the `#RRGGBB` color at `point`. */
  readColor(point) {
    return this.runWithColorLayer((colorLayer) => readColor(this.rasterizer, this.page, colorLayer, point));
  }

  /** Resolves with the indexes of the regions that are still mostly paper. */
  findUncoloredRegions() {
    return this.runWithColorLayer((colorLayer) => findUncoloredRegions(this.rasterizer, this.page, colorLayer));
  }

  /** Writes a thumbnail, and resolves with the fields of the artwork's record that derive from its files. */
  async saveSummary() {
    const { services, directory, page, cache } = this;
    const { progress, thumbnailUri } = await this.runWithColorLayer(async (colorLayer) => ({
      progress: calculateProgress(page, await findUncoloredRegions(this.rasterizer, page, colorLayer)),
      thumbnailUri: await writeThumbnail(services, directory, page, colorLayer),
    }));
    await cache.checkpointWrite;
    return {
      lineArtUri: getPagePath(directory),
      colorLayerUri: findCheckpointImagePath(services.files, directory, cache.checkpoint),
      thumbnailUri,
      progress,
      operationCount: this.history.operationCount,
      width: page.width,
      height: page.height,
    };
  }

  /** Finishes the queued work and frees every image. Later changes are ignored. */
  close() {
    this.cancelDelays();
    this.unsubscribeFromLog();
    this.closePromise ??= this.enqueueTask(async () => {
      await this.cache.dispose();
      disposePagePaths(this.page);
    });
    return this.closePromise;
  }

  commitChange(logEntry) {
    this.log.appendEntry(logEntry);
    this.changeCount += 1;
    this.notifyListeners();
    this.scheduleRasterization();
  }

  recalculateRegionFills() {
    const { regionFills } = this.cache.checkpoint;
    this.regionFills = reduceRegionFills(this.page, regionFills, this.history.getActiveOperations());
  }

  scheduleRasterization() {
    if (this.closePromise) return;
    this.enqueueTask(async () => {
      const operations = this.history.getActiveOperations();
      const delayedIndex = operations.findIndex((operation) => this.delayTimers.has(operation));
      try {
        await this.cache.updateColorLayer(delayedIndex === -1 ? operations : operations.slice(0, delayedIndex));
        await this.cache.advanceCheckpoint();
        this.renderError = null;
      } catch (error) {
        this.renderError = error;
      }
      this.notifyListeners();
    });
  }

  /** Runs `task(colorLayer)` on an up-to-date color layer, which stays valid until the task resolves. */
  runWithColorLayer(task) {
    if (this.closePromise) return Promise.reject(new Error(`The editor of ${this.directory} is closed`));
    this.cancelDelays();
    this.scheduleRasterization();
    return this.enqueueTask(() => (this.renderError ? Promise.reject(this.renderError) : task(this.getColorLayer())));
  }

  enqueueTask(task) {
    const result = this.queue.then(task);
    // The caller handles a rejection, which must not stop later tasks.
    this.queue = result.catch(() => {});
    return result;
  }

  cancelDelays() {
    this.delayTimers.forEach((timer) => clearTimeout(timer));
    this.delayTimers.clear();
  }

  notifyListeners() {
    const status = {
      canUndo: this.history.canUndo,
      canRedo: this.history.canRedo,
      isBlank: this.regionFills.every((fillKey) => fillKey === BLANK_FILL_KEY),
      operationCount: this.history.operationCount,
      changeCount: this.changeCount,
      hasUnsavedChanges: this.log.hasUnsavedEntries,
      renderError: this.renderError,
    };
    if (Object.keys(status).some((key) => status[key] !== this.status?.[key])) this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}

/**
 * Opens the artwork whose page is stored in `directory`. The caller closes the editor.
 * @param {{onProgress?: (fraction: number) => void}} [options] `onProgress` reports the rebuilding of a lost cache.
 * @returns {Promise<Editor>}
 */
export async function openEditor(services, directory, { onProgress } = {}) {
  const log = getOperationLog(services.files, directory);
  const artwork = await restoreArtwork(services, directory, await log.openForAppending(), onProgress);
  const editor = new Editor(services, directory, log, artwork);
  try {
    preloadRegionPaths(editor.page);
    await editor.waitUntilRasterized();
    return editor;
  } catch (error) {
    await editor.close();
    throw error;
  }
}
