import { getDistance } from '../geometry';
import { TOUCH_SLOP } from './PointerTracker';

/** A touch that stays in place for longer is a resting hand. Small children press slowly, so this is generous. */
const MAX_TAP_DURATION_MS = 900;
/** A resting hand shifts a little, so it must move this many screen points before it draws. */
const RESTING_TOUCH_SLOP = 36;
/** The drawing pointer yields to another one after this long without progress. */
const IDLE_TIMEOUT_MS = 300;

/**
 * Decides which pointer draws in child mode, where a hand often rests on the screen. A touch draws only when it drags
 * or ends as a tap, however many others are down. It has the methods of `PointerTracker`.
 */
export class ChildPointerTracker {
  touches = new Map();
  activeTouch = null;

  /** @param {import('./PointerTracker').GestureListener} listener */
  constructor(listener) {
    this.listener = listener;
  }

  handleDown(pointer) {
    this.touches.set(pointer.id, { anchor: pointer, anchorTime: Date.now(), hasMoved: false });
  }

  handleMove(pointer) {
    const touch = this.touches.get(pointer.id);
    if (!touch) return;
    const slop = touch !== this.activeTouch && this.isResting(touch) ? RESTING_TOUCH_SLOP : TOUCH_SLOP;
    if (getDistance(pointer.viewPoint, touch.anchor.viewPoint) > slop) {
      if (touch !== this.activeTouch) this.activateTouch(touch);
      Object.assign(touch, { anchor: pointer, anchorTime: Date.now(), hasMoved: true });
    }
    if (touch === this.activeTouch) this.listener.moveGesture(pointer, true);
  }

  handleUp({ id }) {
    const touch = this.touches.get(id);
    if (touch && !touch.hasMoved && !this.isResting(touch)) this.activateTouch(touch);
    if (this.removeTouch(id)) this.listener.finishGesture();
  }

  handleCancel({ id }) {
    if (this.removeTouch(id)) this.listener.cancelGesture();
  }

  handleSequenceEnd() {
    [...this.touches.keys()].forEach((id) => this.handleUp({ id }));
  }

  isResting(touch) {
    return Date.now() - touch.anchorTime > MAX_TAP_DURATION_MS;
  }

  /** Makes `touch` the drawing pointer, unless another one is still moving. */
  activateTouch(touch) {
    if (this.activeTouch) {
      if (Date.now() - this.activeTouch.anchorTime < IDLE_TIMEOUT_MS) return;
      this.listener.finishGesture();
    }
    this.activeTouch = touch;
    this.listener.startGesture(touch.anchor);
  }

  /** Returns whether the removed touch was drawing. */
  removeTouch(id) {
    const wasActive = this.touches.get(id) === this.activeTouch;
    this.touches.delete(id);
    if (wasActive) this.activeTouch = null;
    return wasActive;
  }
}
