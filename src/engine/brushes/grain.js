import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import { createRandomGenerator } from '../random';
import { withDisposables } from '../skiaObjects';

// Stored crayon strokes are replayed through these tiles, so changing a constant here changes users' artworks.
const TILE_SIZE_PX = 256;
const TILE_SEED = 20260;
const PAGE_UNITS_PER_PX = 0.5;
const CELL_SIZE_PX = 4;
const CELL_COUNT = TILE_SIZE_PX / CELL_SIZE_PX;
/** How steeply alpha rises once the paper's height exceeds the threshold. */
const CONTRAST = 6;

let heightMap = null;
const shadersByThreshold = new Map();

/** Creates tileable value noise from 0 to 1, sheared so that the grain runs diagonally. */
function createHeightMap() {
  const lattice = Array.from({ length: CELL_COUNT * CELL_COUNT }, createRandomGenerator(TILE_SEED));
  const heights = new Float32Array(TILE_SIZE_PX * TILE_SIZE_PX);
  for (let x = 0; x < TILE_SIZE_PX; x += 1) {
    const left = Math.floor(x / CELL_SIZE_PX);
    const right = (left + 1) % CELL_COUNT;
    const rightWeight = (x % CELL_SIZE_PX) / CELL_SIZE_PX;
    const column = Array.from({ length: CELL_COUNT + 1 }, (_, row) => {
      const offset = (row % CELL_COUNT) * CELL_COUNT;
      return lattice[offset + left] * (1 - rightWeight) + lattice[offset + right] * rightWeight;
    });
    for (let y = 0; y < TILE_SIZE_PX; y += 1) {
      const position = ((x + y) % TILE_SIZE_PX) / CELL_SIZE_PX;
      const bottomWeight = position % 1;
      const top = position - bottomWeight;
      heights[y * TILE_SIZE_PX + x] = column[top] * (1 - bottomWeight) + column[top + 1] * bottomWeight;
    }
  }
  return heights;
}

function createGrainShader(threshold) {
  heightMap ??= createHeightMap();
  const alphas = new Uint8ClampedArray(heightMap.map((height) => (height - threshold) * CONTRAST * 255));
  const imageInfo = {
    width: TILE_SIZE_PX,
    height: TILE_SIZE_PX,
    colorType: ColorType.Alpha_8,
    alphaType: AlphaType.Premul,
  };
  return withDisposables((track) => {
    const data = track(Skia.Data.fromBytes(new Uint8Array(alphas.buffer)));
    const tile = track(Skia.Image.MakeImage(imageInfo, data, TILE_SIZE_PX));
    const transform = track(Skia.Matrix([PAGE_UNITS_PER_PX, 0, 0, 0, PAGE_UNITS_PER_PX, 0, 0, 0, 1]));
    return tile.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None, transform);
  });
}

/**
 * Returns a shared, alpha-only shader, fixed in page space, that lets the paint's color through where the paper's
 * height exceeds `threshold`, from 0 to 1.
 */
export function getGrainShader(threshold) {
  if (!shadersByThreshold.has(threshold)) shadersByThreshold.set(threshold, createGrainShader(threshold));
  return shadersByThreshold.get(threshold);
}
