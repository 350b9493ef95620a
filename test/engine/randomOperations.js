import { DEFAULT_PALETTE } from '../../src/constants/palettes';
import { MAX_BRUSH_SIZE } from '../../src/engine/constants';
import { createFillOperation, createStrokeOperation } from '../../src/engine/operations';

const BRUSH_TYPES = ['pen', 'marker', 'crayon', 'airbrush', 'eraser'];

/** Returns a random element of `items`. */
export const pickItem = (getRandom, items) => items[Math.floor(getRandom() * items.length)];

function createRandomPoints(getRandom, page, pointCount) {
  const points = [];
  let [x, y, angle] = [getRandom() * page.width, getRandom() * page.height, getRandom() * 2 * Math.PI];
  for (let index = 0; index < pointCount; index += 1) {
    points.push(Math.round(x * 10) / 10, Math.round(y * 10) / 10);
    angle += getRandom() - 0.5;
    x += 8 * Math.cos(angle);
    y += 8 * Math.sin(angle);
  }
  return points;
}

/** Creates a fill (one time in four) or a stroke of any brush. */
export function createRandomOperation(getRandom, page, { maxPointCount = 40, maxSize = MAX_BRUSH_SIZE } = {}) {
  const color = pickItem(getRandom, DEFAULT_PALETTE.colors);
  const regionIndex = Math.floor(getRandom() * page.regions.length);
  if (getRandom() < 0.25) {
    const fillStyle = pickItem(getRandom, ['solid', 'solid', 'shaded']);
    return createFillOperation({ regionIndexes: [regionIndex], color, fillStyle });
  }
  const brushType = pickItem(getRandom, BRUSH_TYPES);
  const pointCount = Math.ceil(getRandom() * maxPointCount);
  const hasPressure = brushType === 'pen' && getRandom() < 0.5;
  return createStrokeOperation({
    brushType,
    color,
    size: Math.ceil(getRandom() * maxSize),
    opacity: pickItem(getRandom, [1, 1, 0.4]),
    regionIndex: getRandom() < 0.3 ? regionIndex : null,
    points: createRandomPoints(getRandom, page, pointCount),
    pressures: hasPressure ? Array.from({ length: pointCount }, () => Math.ceil(getRandom() * 100) / 100) : null,
  });
}
