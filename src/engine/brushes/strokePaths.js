import { getStroke } from 'perfect-freehand';

import { buildPath } from '../skiaObjects';

const PRESSURE_THINNING = 0.6;
/** Greatest distance in page units between the samples from which a pressure outline is computed. */
const SAMPLE_SPACING = 6;

/**
 * Builds a stroke's center line: quadratic curves between the midpoints of `points`, so that sparse points from a fast
 * finger give no corners. One point gives a zero-length line, which a round cap draws as a dot.
 */
export function buildCenterPath(points) {
  return buildPath((builder) => {
    builder.moveTo(points[0], points[1]);
    for (let index = 2; index < points.length - 2; index += 2) {
      const x = points[index];
      const y = points[index + 1];
      builder.quadTo(x, y, (x + points[index + 2]) / 2, (y + points[index + 3]) / 2);
    }
    builder.lineTo(points[points.length - 2], points[points.length - 1]);
  });
}

/** Returns [x, y, pressure] samples along the curve of `buildCenterPath`. */
function sampleCenterLine(points, pressures) {
  const vertices = pressures.map((pressure, index) => [points[2 * index], points[2 * index + 1], pressure]);
  const samples = [vertices[0]];
  for (let index = 1; index < vertices.length; index += 1) {
    const start = samples[samples.length - 1];
    const control = vertices[index];
    const next = vertices[index + 1] ?? control;
    const end = control.map((value, axis) => (value + next[axis]) / 2);
    const stepCount = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / SAMPLE_SPACING);
    for (let step = 1; step <= stepCount; step += 1) {
      const t = step / stepCount;
      samples.push(
        start.map((value, axis) => (1 - t) ** 2 * value + 2 * t * (1 - t) * control[axis] + t * t * end[axis]),
      );
    }
  }
  return samples;
}

/** Builds the closed outline of a stroke whose width follows `pressures`. Pressure 0.5 gives a width of `size`. */
export function buildPressureOutlinePath({ points, pressures, size }) {
  const outline = getStroke(sampleCenterLine(points, pressures), {
    size,
    thinning: PRESSURE_THINNING,
    smoothing: 0.2,
    streamline: 0,
    simulatePressure: false,
    // A live stroke is outlined as if complete, so its shape does not change when the stylus lifts.
    last: true,
  });
  return buildCenterPath([...outline, outline[0]].flat());
}
