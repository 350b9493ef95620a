import { ClipOp, MipmapMode, Skia } from '@shopify/react-native-skia';

import { drawImageInBounds, drawOutline } from '../drawArtwork';
import { getPageBounds, getRasterSize } from '../page';
import { renderImage } from '../rasterization';

const OVERVIEW_LONG_EDGE_PX = 1280;
/** Bounds the memory of the viewport's image on the largest tablets to 16 MiB. */
const MAX_PIXEL_COUNT = 2048 * 2048;
const SAMPLING = { mipmapMode: MipmapMode.Linear };

/**
 * Keeps the outline as images, because a long path is expensive on a phone's GPU: a sharp one of the viewport, and an
 * overview for the parts that a pinch uncovers.
 */
export class OutlineCache {
  overview = null;
  detail = null;
  requestedArea = null;
  queue = Promise.resolve();

  constructor(rasterizer, page) {
    Object.assign(this, { rasterizer, page });
  }

  /** Rasterizes the outline for `area`, a result of `getVisibleArea`, unless a later call supersedes it. */
  setVisibleArea(area) {
    this.requestedArea = area;
    this.queue = this.queue
      .then(async () => {
        const pageArea = { bounds: getPageBounds(this.page), size: getRasterSize(this.page, OVERVIEW_LONG_EDGE_PX) };
        if (area === this.requestedArea) this.overview ??= await this.renderArea(pageArea);
        if (area !== this.requestedArea) return;
        const detail = await this.renderArea(area);
        this.detail?.image.dispose();
        this.detail = detail;
      })
      // Without memory for the images, `draw` uses the path.
      .catch(() => this.disposeImages());
    return this.queue;
  }

  draw(canvas) {
    const { overview, detail } = this;
    if (!detail) {
      drawOutline(canvas, this.page);
      return;
    }
    canvas.save();
    canvas.clipRect(Skia.XYWHRect(...detail.bounds), ClipOp.Difference, false);
    drawImageInBounds(canvas, overview.image, overview.bounds, SAMPLING);
    canvas.restore();
    drawImageInBounds(canvas, detail.image, detail.bounds, SAMPLING);
  }

  dispose() {
    this.requestedArea = null;
    this.queue = this.queue.then(() => this.disposeImages());
    return this.queue;
  }

  async renderArea({ bounds, size }) {
    const reduction = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height)));
    const width = Math.floor(size.width * reduction);
    const height = Math.floor(size.height * reduction);
    const image = await renderImage(this.rasterizer, { width, height }, (canvas) => {
      canvas.scale(width / bounds[2], height / bounds[3]);
      canvas.translate(-bounds[0], -bounds[1]);
      drawOutline(canvas, this.page);
    });
    return { image, bounds };
  }

  disposeImages() {
    this.overview?.image.dispose();
    this.detail?.image.dispose();
    this.overview = null;
    this.detail = null;
  }
}
