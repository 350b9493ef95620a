import { ClipOp, Skia } from '@shopify/react-native-skia';

import { drawOperation } from '../drawOperation';

export const FILL_ANIMATION_DURATION_MS = 260;

function getFarthestCornerDistance({ x, y }, [left, top, width, height]) {
  return Math.hypot(Math.max(x - left, left + width - x), Math.max(y - top, top + height - y));
}

/** Clips `canvas` to a circle. */
export function clipToCircle(canvas, center, radius) {
  const square = Skia.XYWHRect(center.x - radius, center.y - radius, 2 * radius, 2 * radius);
  canvas.clipRRect(Skia.RRectXY(square, radius, radius), ClipOp.Intersect, true);
}

/** Draws operations that are not rasterized yet, with each new fill spreading from where the finger entered it. */
export class FillAnimator {
  /** Maps a fill operation to `{origin, startTime}` by region index. */
  animationsByOperation = new WeakMap();
  endTime = 0;

  startAnimation(operation, regionIndex, origin, startTime) {
    if (!this.animationsByOperation.has(operation)) this.animationsByOperation.set(operation, new Map());
    this.animationsByOperation.get(operation).set(regionIndex, { origin, startTime });
    this.endTime = startTime + FILL_ANIMATION_DURATION_MS;
  }

  drawOperation(canvas, page, operation, time) {
    const animations = this.animationsByOperation.get(operation);
    if (!animations) {
      drawOperation(canvas, page, operation);
      return;
    }
    animations.forEach(({ origin, startTime }, regionIndex) => {
      const remainingFraction = 1 - (time - startTime) / FILL_ANIMATION_DURATION_MS;
      canvas.save();
      if (remainingFraction > 0) {
        const finalRadius = getFarthestCornerDistance(origin, page.regions[regionIndex].bounds);
        clipToCircle(canvas, origin, finalRadius * (1 - remainingFraction ** 2));
      }
      drawOperation(canvas, page, { ...operation, regionIndexes: [regionIndex] });
      canvas.restore();
    });
  }
}
