import { OUTLINE_COLOR } from '../../constants';
import { containsPoint } from '../../geometry';
import { createRandomGenerator } from '../../random';

/** The stroke that makes an ornament match the line art. */
export const INK_STROKE = { strokeColor: OUTLINE_COLOR, strokeWidth: 6 };

const SCATTER_SEED = 20_260_214;
/** How far a scattered point moves from the center of its cell, as a fraction of the spacing. */
const SCATTER_JITTER_RATIO = 0.6;

/** Returns evenly but irregularly spaced `{x, y, rotationDegrees}` in `area`, outside `excludedAreas`. It is deterministic. */
export function scatterPoints([left, top, width, height], spacing, excludedAreas) {
  const getRandom = createRandomGenerator(SCATTER_SEED);
  const getJitter = () => (getRandom() - 0.5) * spacing * SCATTER_JITTER_RATIO;
  const points = [];
  for (let y = top + spacing / 2; y < top + height; y += spacing) {
    for (let x = left + spacing / 2; x < left + width; x += spacing) {
      points.push({ x: x + getJitter(), y: y + getJitter(), rotationDegrees: (getRandom() - 0.5) * 120 });
    }
  }
  return points.filter((point) => !excludedAreas.some((area) => containsPoint(area, point)));
}

/** Returns points about `spacing` apart, clockwise around `bounds` and including each corner. */
export function listPerimeterPoints([x, y, width, height], spacing) {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return corners.flatMap((start, cornerIndex) => {
    const end = corners[(cornerIndex + 1) % corners.length];
    const stepCount = Math.max(1, Math.round((cornerIndex % 2 === 0 ? width : height) / spacing));
    return Array.from({ length: stepCount }, (_, step) => interpolatePoint(start, end, step / stepCount));
  });
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns closed path data through `points`, where `formatSegment(start, end)` joins each to the next. */
export function joinPoints(points, formatSegment) {
  const segments = points.map((start, index) => formatSegment(start, points[(index + 1) % points.length]));
  return `M${points[0].x} ${points[0].y}${segments.join('')}z`;
}
