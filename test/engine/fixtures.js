import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { createHash } from 'node:crypto';

import { FakeFiles } from '../../dev/services/FakeFiles';
import { FakeRasterizer } from '../../dev/services/FakeRasterizer';
import { openEditor } from '../../src/engine/Editor';
import { createFillOperation, createStrokeOperation } from '../../src/engine/operations';
import { renderImage } from '../../src/engine/rasterization';
import { writePageFile } from '../../src/engine/storage/pageFile';

export const WHITE = '#FFFFFF';
export const RED = '#EE2B3B';
export const BLUE = '#1F6FE0';
export const YELLOW = '#FFD92E';

export const ARTWORK_ID = 'artwork-1';
export const DIRECTORY = `artworks/${ARTWORK_ID}`;
export const LOG_PATH = `${DIRECTORY}/operations.jsonl`;

export const LEFT_CENTER = { x: 256, y: 128 };
export const RIGHT_CENTER = { x: 768, y: 128 };

/** Creates a page of equal columns between lines 8 units wide. It is short, which keeps rasters small. */
export function createColumnPage(suggestedColors, height = 256) {
  const columnWidth = 1024 / suggestedColors.length;
  const regions = suggestedColors.map((suggestedColor, index) => ({
    path: `M${index * columnWidth} 0h${columnWidth}v${height}h${-columnWidth}z`,
    bounds: [index * columnWidth, 0, columnWidth, height],
    area: columnWidth * height,
    suggestedColor,
  }));
  const lines = regions.slice(1).map(({ bounds }) => `M${bounds[0] - 4} 0h8v${height}h-8z`);
  return { version: 1, width: 1024, height, outlinePath: lines.join(''), regions };
}

export const twoRegionPage = createColumnPage([null, null]);

/** Creates the services that the engine uses, with `page` stored in `DIRECTORY`. */
export function createEngineServices(page = twoRegionPage) {
  const services = { files: new FakeFiles(), rasterizer: new FakeRasterizer() };
  writePageFile(services.files, DIRECTORY, page);
  return services;
}

const openEditors = [];
afterEach(() => Promise.all(openEditors.splice(0).map((editor) => editor.close())));

/** Opens the artwork in `DIRECTORY`. The editor closes after the test. */
export async function openTestEditor(services = createEngineServices(), options) {
  const editor = await openEditor(services, DIRECTORY, options);
  openEditors.push(editor);
  return editor;
}

/** Returns the services of a relaunched app: the same files, and nothing that was only in memory. */
export function restartServices(services) {
  return { files: new FakeFiles(services.files.contents), rasterizer: new FakeRasterizer() };
}

export const createFill = (regionIndex, color, fillStyle) =>
  createFillOperation({ regionIndexes: [regionIndex], color, fillStyle });

/** Creates a stroke that by default runs through the centers of both regions of `twoRegionPage`. */
export const createStroke = (overrides) =>
  createStrokeOperation({ brushType: 'pen', color: RED, size: 40, points: [100, 128, 900, 128], ...overrides });

/** Returns the RGBA bytes of `image`. */
export function readImageBytes(image) {
  const size = { width: image.width(), height: image.height() };
  return image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
}

export const hashImage = (image) => createHash('sha1').update(readImageBytes(image)).digest('hex');

export const hashColorLayer = (editor) => editor.runWithColorLayer(hashImage);

function createColorReader(image, page) {
  const bytes = readImageBytes(image);
  const width = image.width();
  const toPixels = (value) => Math.floor((value * width) / page.width);
  return ({ x, y }) => {
    const offset = 4 * (toPixels(y) * width + toPixels(x));
    const [r, g, b] = bytes.subarray(offset, offset + 3);
    return colord({ r, g, b }).toHex().toUpperCase();
  };
}

/** Resolves with a function that returns the color layer's `#RRGGBB` color at a page point. */
export const captureColorLayer = (editor) => editor.runWithColorLayer((image) => createColorReader(image, editor.page));

async function readFrame(scene, time, readImage) {
  const { rasterizer, page } = scene.editor;
  const image = await renderImage(rasterizer, { width: 2 * page.width, height: 2 * page.height }, (canvas) => {
    canvas.scale(2, 2);
    scene.drawFrame(canvas, time);
  });
  const result = readImage(image, page);
  image.dispose();
  return result;
}

/** Like `captureColorLayer`, for the frame that `scene` shows at `time`. */
export const captureFrame = (scene, time = Date.now()) => readFrame(scene, time, createColorReader);

export const hashFrame = (scene) => readFrame(scene, Date.now(), hashImage);

/** Returns the colors of `count` points, one unit apart, starting at `start` and moving along `axis`. */
export const sampleLine = (getColor, start, axis, count) =>
  Array.from({ length: count }, (_, index) => getColor({ ...start, [axis]: start[axis] + index }));

/** Returns how many units of the page's column at `x` are painted. */
export const measurePaintedHeight = (getColor, x) =>
  sampleLine(getColor, { x, y: 0 }, 'y', 256).filter((color) => color !== WHITE).length;
