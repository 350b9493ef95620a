import { ClipOp, Skia } from '@shopify/react-native-skia';

import { drawColorLayer } from '../drawArtwork';
import { containsPoint } from '../geometry';
import { FillGesture, StrokeGesture } from '../input/toolGestures';
import { getPageBounds } from '../page';
import { FILL_ANIMATION_DURATION_MS, FillAnimator } from './FillAnimator';
import { OutlineCache } from './OutlineCache';
import {
  drawColorLoupe,
  drawRegionHatching,
  drawRevealMask,
  drawSmallRegionMarkers,
  getRevealOrder,
  REVEAL_DURATION_MS,
} from './overlays';

const DEFAULT_OPTIONS = {
  tool: null,
  isMotionReduced: false,
  highlightedRegionIndexes: null,
  onOperationApplied: null,
  onSamplePoint: null,
};

/**
 * Everything that a canvas shows of an editor: its picture, the gesture in progress, animations and overlays. It is
 * the `GestureListener` of a pointer tracker, and calls `requestFrame` when `drawFrame` would draw something new.
 */
export class Scene {
  options = DEFAULT_OPTIONS;
  fillAnimator = new FillAnimator();
  gesture = null;
  samplePoint = null;
  reveal = null;
  viewScale = 1;

  constructor(editor, requestFrame) {
    Object.assign(this, { editor, requestFrame, outlineCache: new OutlineCache(editor.rasterizer, editor.page) });
  }

  setOptions(options) {
    const previousHighlight = this.options.highlightedRegionIndexes;
    this.options = { ...DEFAULT_OPTIONS, ...options };
    if (this.options.highlightedRegionIndexes !== previousHighlight) this.requestFrame();
  }

  /** Prepares a sharp outline for `visibleArea`, shown at `viewScale` screen points per page unit. */
  async setViewport(visibleArea, viewScale) {
    this.viewScale = viewScale;
    await this.outlineCache.setVisibleArea(visibleArea);
    this.requestFrame();
  }

  /** Hides the colors and shows them again region by region. */
  startReveal() {
    if (this.options.isMotionReduced) return;
    this.reveal = { regionOrder: getRevealOrder(this.editor.page), endTime: Date.now() + REVEAL_DURATION_MS };
    this.requestFrame();
  }

  startGesture(pointer) {
    const { tool } = this.options;
    if (tool?.mode === 'fill') this.gesture = new FillGesture(this.editor, tool, pointer, this.animateFill);
    if (tool?.mode === 'brush') this.gesture = new StrokeGesture(this.editor, tool, pointer);
    if (tool?.mode === 'eyedropper') this.samplePoint = pointer.pagePoint;
    this.requestFrame();
  }

  moveGesture(pointer, isDragging) {
    this.gesture?.addPointer(pointer, isDragging);
    this.samplePoint &&= pointer.pagePoint;
    this.requestFrame();
  }

  finishGesture() {
    const operation = this.gesture?.finishOperation();
    if (operation) {
      const isAnimated = operation.type === 'fill' && !this.options.isMotionReduced;
      this.editor.applyOperation(operation, { rasterizationDelayMs: isAnimated ? FILL_ANIMATION_DURATION_MS : 0 });
      this.options.onOperationApplied?.(operation);
    }
    if (this.isSamplingPage()) this.options.onSamplePoint?.(this.samplePoint);
    this.cancelGesture();
  }

  cancelGesture() {
    this.gesture = null;
    this.samplePoint = null;
    this.requestFrame();
  }

  /** Draws the frame of `time`, in page units. Its cost does not depend on the number of rasterized operations. */
  drawFrame(canvas, time) {
    const { editor, reveal, viewScale } = this;
    const { page } = editor;
    const { highlightedRegionIndexes } = this.options;
    const isRevealing = reveal !== null && time < reveal.endTime;

    canvas.save();
    canvas.clipRect(Skia.XYWHRect(...getPageBounds(page)), ClipOp.Intersect, false);
    drawColorLayer(canvas, page, editor.getColorLayer());
    if (highlightedRegionIndexes) drawRegionHatching(canvas, page, highlightedRegionIndexes, viewScale);
    for (const operation of [...editor.getPendingOperations(), this.gesture?.operation]) {
      if (operation) this.fillAnimator.drawOperation(canvas, page, operation, time);
    }
    if (isRevealing) drawRevealMask(canvas, page, reveal.regionOrder, 1 - (reveal.endTime - time) / REVEAL_DURATION_MS);
    this.outlineCache.draw(canvas);
    canvas.restore();

    if (highlightedRegionIndexes) drawSmallRegionMarkers(canvas, page, highlightedRegionIndexes, viewScale);
    if (this.isSamplingPage()) drawColorLoupe(canvas, page, editor.getColorLayer(), this.samplePoint, viewScale);
    if (isRevealing || time < this.fillAnimator.endTime) this.requestFrame();
  }

  /** Frees the outline's images. `setViewport` creates them again. */
  dispose() {
    return this.outlineCache.dispose();
  }

  animateFill = (operation, regionIndex, origin) => {
    if (!this.options.isMotionReduced) this.fillAnimator.startAnimation(operation, regionIndex, origin, Date.now());
  };

  isSamplingPage() {
    return this.samplePoint !== null && containsPoint(getPageBounds(this.editor.page), this.samplePoint);
  }
}
