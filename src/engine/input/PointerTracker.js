import { getDistance } from '../geometry';

/** A pointer that moves this many screen points from where it landed is dragging, not tapping. */
export const TOUCH_SLOP = 10;

/**
 * @typedef {object} Pointer
 * @property {number} id
 * @property {{x: number, y: number}} viewPoint In screen points.
 * @property {{x: number, y: number}} pagePoint In page units.
 * @property {boolean} isStylus
 * @property {number | null} pressure
 *
 * @typedef {object} GestureListener
 * @property {(pointer: Pointer) => void} startGesture
 * @property {(pointer: Pointer, isDragging: boolean) => void} moveGesture
 * @property {() => void} finishGesture
 * @property {() => void} cancelGesture
 */

/**
 * Decides which pointer draws on a canvas that also zooms. A lone finger draws, and a second finger cancels its
 * gesture. A stylus replaces any finger, and touches are ignored while it is down.
 */
export class PointerTracker {
  pointerIds = new Set();
  /** The drawing pointer as it landed. */
  activePointer = null;
  isDragging = false;

  /** @param {GestureListener} listener */
  constructor(listener) {
    this.listener = listener;
  }

  handleDown(pointer) {
    this.pointerIds.add(pointer.id);
    if (this.activePointer?.isStylus) return;
    if (this.activePointer) this.listener.cancelGesture();
    this.activePointer = pointer.isStylus || this.pointerIds.size === 1 ? pointer : null;
    this.isDragging = false;
    if (this.activePointer) this.listener.startGesture(pointer);
  }

  handleMove(pointer) {
    if (pointer.id !== this.activePointer?.id) return;
    this.isDragging ||= getDistance(pointer.viewPoint, this.activePointer.viewPoint) > TOUCH_SLOP;
    this.listener.moveGesture(pointer, this.isDragging);
  }

  handleUp(pointer) {
    if (this.removePointer(pointer)) this.listener.finishGesture();
  }

  handleCancel(pointer) {
    if (this.removePointer(pointer)) this.listener.cancelGesture();
  }

  /** Ends the touch sequence, including pointers for which no `up` event arrived. */
  handleSequenceEnd() {
    [...this.pointerIds].forEach((id) => this.handleUp({ id }));
  }

  /** Returns whether the removed pointer was drawing. */
  removePointer({ id }) {
    this.pointerIds.delete(id);
    const wasActive = id === this.activePointer?.id;
    if (wasActive) this.activePointer = null;
    return wasActive;
  }
}
