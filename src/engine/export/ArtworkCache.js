import { createSuggestedColorOperation } from '../autoColor';
import { renderOperations } from '../colorLayer';
import { disposePagePaths } from '../page';
import { loadColorLayer } from '../storage/artworkFiles';

/**
 * @typedef {object} ExportSource One page to export.
 * @property {string} key Unique among the sources of an export.
 * @property {string} title
 * @property {string} [caption]
 * @property {string} [artworkId] A source without one, such as a template, has its page's suggested colors.
 * @property {() => Promise<import('../page').Page>} loadPage
 */

function loadSourceColors(services, { artworkId }, page) {
  if (artworkId) return loadColorLayer(services, artworkId);
  const operation = createSuggestedColorOperation(page);
  return operation && renderOperations(services.rasterizer, page, null, [operation]);
}

/** Holds the page and color layer of one source at a time, so that memory does not grow with a book's length. */
export class ArtworkCache {
  constructor(services) {
    this.services = services;
    this.entry = null;
    this.lastTask = Promise.resolve();
  }

  /**
   * Resolves with `callback({page, colorLayer})` after all earlier calls have finished. `colorLayer` is null unless
   * `isColored`. Rejects without loading if `signal` was aborted in the meantime.
   * @param {ExportSource} source
   */
  runWithArtwork(source, { isColored, signal }, callback) {
    return this.enqueueTask(async () => {
      if (signal?.aborted) throw new Error(`The task for source ${source.key} was aborted`);
      if (this.entry?.key !== source.key) {
        this.disposeEntry();
        // Paths are cached by page object, and a bundled template's page is shared with the rest of the app.
        this.entry = { key: source.key, page: { ...(await source.loadPage()) }, colorLayer: null };
      }
      const { page } = this.entry;
      if (!isColored) return callback({ page, colorLayer: null });
      this.entry.colorLayer ??= await loadSourceColors(this.services, source, page);
      return callback({ page, colorLayer: this.entry.colorLayer });
    });
  }

  /** Frees the cached artwork after all earlier calls have finished. */
  releaseArtwork() {
    return this.enqueueTask(() => this.disposeEntry());
  }

  enqueueTask(task) {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]).then(() => null);
    return result;
  }

  disposeEntry() {
    if (!this.entry) return;
    this.entry.colorLayer?.dispose();
    disposePagePaths(this.entry.page);
    this.entry = null;
  }
}
