import { ClipOp, Skia } from '@shopify/react-native-skia';

import { copyPixels, drawOperations } from './colorLayer';
import { COLOR_LAYER_LONG_EDGE_PX } from './constants';
import { expandBounds, getUnionBounds, hasIntersection } from './geometry';
import { getOperationBounds } from './operations';
import { getRasterSize } from './page';
import { createSurface, drawAndSnapshot, renderImage, runPictureTask } from './rasterization';

function copyRect(canvas, colorLayer, rect) {
  canvas.save();
  canvas.clipRect(rect, ClipOp.Intersect, false);
  copyPixels(canvas, colorLayer);
  canvas.restore();
}

/**
 * The surface that an open artwork is painted on. Each change takes the current `colorLayer`, from which a new surface
 * starts, and resolves with the next one, which the caller disposes. Calls must not overlap.
 */
export class ColorSurface {
  surface = null;

  constructor(rasterizer, page) {
    Object.assign(this, { rasterizer, page, size: getRasterSize(page, COLOR_LAYER_LONG_EDGE_PX) });
  }

  addOperations(colorLayer, operations) {
    return this.drawChange(colorLayer, (canvas) => drawOperations(canvas, this.page, this.size, operations));
  }

  /**
   * Replays over the checkpoint, on a scratch surface, the kept operations that reach the undone bounds, and copies
   * those bounds back. The replay is not clipped, because a clip changes antialiased pixels.
   */
  async undoOperations(colorLayer, { checkpointImage, keptOperations, undoneOperations }) {
    const { rasterizer, page, size } = this;
    const undoneBounds = getUnionBounds(undoneOperations.map((operation) => getOperationBounds(page, operation)));
    const undoneRect = Skia.XYWHRect(...undoneBounds.map((value) => Math.round((value * size.width) / page.width)));
    const replayBounds = expandBounds(undoneBounds, 1);
    const replayedOperations = keptOperations.filter((operation) =>
      hasIntersection(getOperationBounds(page, operation), replayBounds),
    );

    const scratchImage = await renderImage(rasterizer, size, (canvas) => {
      copyRect(canvas, checkpointImage, undoneRect);
      drawOperations(canvas, page, size, replayedOperations);
    });
    try {
      return await this.drawChange(colorLayer, (canvas) => copyRect(canvas, scratchImage, undoneRect));
    } finally {
      scratchImage.dispose();
    }
  }

  dispose() {
    this.surface?.dispose();
    this.surface = null;
  }

  async drawChange(colorLayer, draw) {
    const isNewSurface = this.surface === null;
    const drawOverColorLayer = (canvas) => {
      if (isNewSurface) copyPixels(canvas, colorLayer);
      draw(canvas);
    };
    try {
      this.surface ??= createSurface(this.size.width, this.size.height);
      return await runPictureTask(this.rasterizer, drawAndSnapshot, [drawOverColorLayer], this.surface);
    } catch (error) {
      // The surface may hold part of the change, which a retry would paint twice.
      this.dispose();
      throw error;
    }
  }
}
