/** A stand-in for haptic feedback that records the last effect. */
export class FakeHaptics {
  lastEffect = null;

  playSelection() {
    this.lastEffect = 'selection';
  }

  playImpact() {
    this.lastEffect = 'impact';
  }

  playSuccess() {
    this.lastEffect = 'success';
  }
}
