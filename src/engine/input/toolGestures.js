import { getDistance, hasIntersection } from '../geometry';
import { createFillOperation, createStrokeOperation, getOperationBounds } from '../operations';
import { getPageBounds } from '../page';
import { getFillKey } from '../regionFills';
import { findCrossedRegions, findRegionIndex } from '../regionLookup';

/**
 * @typedef {object} Tool
 * @property {'fill' | 'brush' | 'eyedropper'} mode
 * @property {string} color
 * @property {'solid' | 'shaded'} [fillStyle]
 * @property {'pen' | 'marker' | 'crayon' | 'airbrush' | 'eraser'} [brushType]
 * @property {number} [size]
 * @property {number} [opacity]
 * @property {boolean} [clipToRegion]
 */

/** Points closer than this many screen points to the previous one add jitter and no shape. */
const MIN_POINT_SPACING = 1.5;

const roundCoordinate = (value) => Math.round(value * 10) / 10;

/** Builds a fill from a tap or a drag. Nothing is filled on touch down, which may be the start of a pinch. */
export class FillGesture {
  /** The live operation, or null while the gesture changes nothing. */
  operation = null;

  /** @param {(operation: object, regionIndex: number, entryPoint: object) => void} onRegionAdded */
  constructor(editor, tool, pointer, onRegionAdded) {
    Object.assign(this, { editor, tool, onRegionAdded, lastPoint: pointer.pagePoint });
  }

  addPointer({ pagePoint }, isDragging) {
    if (isDragging) this.fillSegment(pagePoint);
  }

  /** Returns the operation to apply, or null. */
  finishOperation() {
    this.fillSegment(this.lastPoint);
    return this.operation;
  }

  fillSegment(endPoint) {
    const { editor, tool } = this;
    findCrossedRegions(editor.page, this.lastPoint, endPoint).forEach((entryPoint, regionIndex) => {
      const isFilled = editor.getRegionFills()[regionIndex] === getFillKey(tool);
      if (isFilled || this.operation?.regionIndexes.includes(regionIndex)) return;
      const tapPoint = { x: roundCoordinate(entryPoint.x), y: roundCoordinate(entryPoint.y) };
      this.operation ??= createFillOperation({ ...tool, regionIndexes: [], tapPoint });
      this.operation.regionIndexes.push(regionIndex);
      this.onRegionAdded(this.operation, regionIndex, entryPoint);
    });
    this.lastPoint = endPoint;
  }
}

/** Builds a brush or eraser stroke. Points are rounded as they arrive, so the live stroke equals the stored one. */
export class StrokeGesture {
  /** The live operation, or null while a clipped stroke has not reached the page. */
  operation = null;
  lastViewPoint = null;

  constructor(editor, tool, pointer) {
    Object.assign(this, { editor, tool });
    this.addPointer(pointer);
  }

  addPointer({ viewPoint, pagePoint, pressure }) {
    if (this.lastViewPoint && getDistance(viewPoint, this.lastViewPoint) < MIN_POINT_SPACING) return;
    this.lastViewPoint = viewPoint;
    this.operation ??= this.createOperation(pagePoint);
    if (!this.operation) return;
    if (this.tool.brushType === 'pen') this.addPressure(pressure);
    this.operation.points.push(roundCoordinate(pagePoint.x), roundCoordinate(pagePoint.y));
  }

  /** Returns the operation to apply, or null. */
  finishOperation() {
    const { editor, operation } = this;
    if (!operation || (operation.type === 'erase' && editor.getStatus().isBlank)) return null;
    return hasIntersection(getOperationBounds(editor.page, operation), getPageBounds(editor.page)) ? operation : null;
  }

  createOperation(pagePoint) {
    const { editor, tool } = this;
    const regionIndex = tool.clipToRegion ? findRegionIndex(editor.page, pagePoint) : null;
    if (tool.clipToRegion && regionIndex === null) return null;
    return createStrokeOperation({ ...tool, regionIndex, points: [] });
  }

  /** A stylus reports no pressure for its first points, which take the first value that it does report. */
  addPressure(pressure) {
    const { operation } = this;
    const value = pressure ? Math.round(pressure * 100) / 100 : operation.pressures?.at(-1);
    if (value === undefined) return;
    operation.pressures ??= new Array(operation.points.length / 2).fill(value);
    operation.pressures.push(value);
  }
}
