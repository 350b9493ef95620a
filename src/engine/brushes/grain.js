import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import { createRandomGenerator } from '../random';
import { withDisposables } from '../skiaObjects';

const TILE_SIZE_PX = 256;
/** Stored crayon strokes are replayed through this tile, so its seed and transform must never change. */
const TILE_SEED = 20260;
/** Maps tile pixels to page units, stretched and rotated so that the grain has a direction and no visible grid. */
const TILE_TRANSFORM = [2.9, 1.05, 0, -1.9, 1.6, 0, 0, 0, 1];

let grainShader = null;

function createGrainShader() {
  const getRandomNumber = createRandomGenerator(TILE_SEED);
  const pixels = new Uint8Array(TILE_SIZE_PX * TILE_SIZE_PX * 4);
  for (let alphaOffset = 3; alphaOffset < pixels.length; alphaOffset += 4)
    pixels[alphaOffset] = getRandomNumber() * 256;
  const imageInfo = {
    width: TILE_SIZE_PX,
    height: TILE_SIZE_PX,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  };
  return withDisposables((track) => {
    const tile = track(Skia.Image.MakeImage(imageInfo, track(Skia.Data.fromBytes(pixels)), TILE_SIZE_PX * 4));
    const transform = track(Skia.Matrix(TILE_TRANSFORM));
    return tile.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None, transform);
  });
}

/** Returns the shared shader whose alpha is the paper's grain, fixed in page space. */
export function getGrainShader() {
  grainShader ??= createGrainShader();
  return grainShader;
}
