/** @typedef {[x: number, y: number, width: number, height: number]} Bounds */

/** Returns whether `point` is inside `bounds` or on its edge. */
export function containsPoint(bounds, { x, y }) {
  return x >= bounds[0] && y >= bounds[1] && x <= bounds[0] + bounds[2] && y <= bounds[1] + bounds[3];
}

/** Returns whether two bounds overlap. */
export function hasIntersection(first, second) {
  return (
    first[0] < second[0] + second[2] &&
    second[0] < first[0] + first[2] &&
    first[1] < second[1] + second[3] &&
    second[1] < first[1] + first[3]
  );
}

/** Returns the smallest bounds that contain all of `boundsList`. */
export function getUnionBounds(boundsList) {
  if (boundsList.length === 0) return [0, 0, 0, 0];
  return boundsList.reduce((union, bounds) => {
    const left = Math.min(union[0], bounds[0]);
    const top = Math.min(union[1], bounds[1]);
    const right = Math.max(union[0] + union[2], bounds[0] + bounds[2]);
    const bottom = Math.max(union[1] + union[3], bounds[1] + bounds[3]);
    return [left, top, right - left, bottom - top];
  });
}

/** Grows `bounds` by `margin` on every side. */
export function expandBounds([x, y, width, height], margin) {
  return [x - margin, y - margin, width + 2 * margin, height + 2 * margin];
}

/** Returns the distance between two points. */
export function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Limits `value` to the range from `minimum` to `maximum`. */
export function clampNumber(value, minimum, maximum) {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}
