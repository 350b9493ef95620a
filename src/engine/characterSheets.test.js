import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { BLUE, createColumnPage, createEngineServices, readImageBytes, RED, WHITE } from '../../test/engine/fixtures';
import { renderCharacterSheets } from './characterSheets';
import { OUTLINE_COLOR } from './constants';
import { createArtworkFiles } from './storage/artworkFiles';

const services = createEngineServices();

async function renderSheets(artworkIds, isColored) {
  const pngBytes = await renderCharacterSheets(services, artworkIds, { isColored });
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  const pixels = readImageBytes(image);
  function getColor([x, y]) {
    const [r, g, b, alpha] = pixels.subarray(4 * (y * image.width() + x));
    return colord({ r, g, b, a: alpha / 255 })
      .toHex()
      .toUpperCase();
  }
  return { size: [image.width(), image.height()], getColor };
}

beforeAll(async () => {
  await createArtworkFiles(services, { artworkId: 'red', page: createColumnPage([RED, RED]), isColored: true });
  await createArtworkFiles(services, { artworkId: 'blue', page: createColumnPage([BLUE, BLUE]), isColored: true });
});

test('sheets fill an opaque grid in reading order', async () => {
  const { size, getColor } = await renderSheets(['red', 'blue', 'blue'], true);

  const cellColors = [384, 1152].flatMap((y) => [200, 968].map((x) => getColor([x, y])));
  expect(size).toEqual([1536, 1536]);
  expect(cellColors).toEqual([RED, BLUE, BLUE, WHITE]);
});

test('a wide sheet is not stretched to its square cell', async () => {
  const { getColor } = await renderSheets(['red'], true);

  expect([280, 296].map((y) => getColor([200, y]))).toEqual([WHITE, RED]);
});

test('an uncolored scene gets only the outlines', async () => {
  const { getColor } = await renderSheets(['red'], false);

  expect([200, 384].map((x) => getColor([x, 384]))).toEqual([WHITE, OUTLINE_COLOR]);
});
