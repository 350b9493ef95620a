import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { getRasterSize } from './page';
import { recordPicture } from './skiaObjects';

// The JS thread only records pictures. The worklets here play them on the rasterizer's thread, on CPU surfaces, whose
// images any thread can use.

/** A worklet that allocates a CPU surface, which the caller disposes. */
export function createSurface(width, height) {
  'worklet';
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width}x${height} px`);
  return surface;
}

/** A worklet that draws `picture` on `surface` and returns a snapshot, which the caller disposes. */
export function drawAndSnapshot(picture, surface) {
  'worklet';
  surface.getCanvas().drawPicture(picture);
  return surface.makeImageSnapshot();
}

function rasterizePicture(picture, width, height) {
  'worklet';
  const surface = createSurface(width, height);
  const image = drawAndSnapshot(picture, surface);
  surface.dispose();
  return image;
}

/** A worklet that rasterizes `picture` and returns its RGBA bytes. */
export function readPicturePixels(picture, width, height) {
  'worklet';
  const surface = createSurface(width, height);
  surface.getCanvas().drawPicture(picture);
  // SkImage.readPixels would create a GPU context on this thread; SkCanvas.readPixels does not.
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = surface.getCanvas().readPixels(0, 0, imageInfo);
  surface.dispose();
  return pixels;
}

/** Records each of `drawCallbacks` and resolves with `task(...pictures, ...taskArguments)`, run by `rasterizer`. */
export async function runPictureTask(rasterizer, task, drawCallbacks, ...taskArguments) {
  const pictures = drawCallbacks.map(recordPicture);
  try {
    return await rasterizer.runTask(task, ...pictures, ...taskArguments);
  } finally {
    pictures.forEach((picture) => picture.dispose());
  }
}

/** Rasterizes `draw(canvas)`, in pixel coordinates on transparency, to an SkImage that the caller disposes. */
export function renderImage(rasterizer, { width, height }, draw) {
  return runPictureTask(rasterizer, rasterizePicture, [draw], width, height);
}

/** Rasterizes `draw(canvas)`, in pixel coordinates on transparency, to PNG bytes. */
export async function renderPng(rasterizer, size, draw) {
  const image = await renderImage(rasterizer, size, draw);
  try {
    return await rasterizer.encodePng(image);
  } finally {
    image.dispose();
  }
}

/** Scales a canvas of `size` pixels so that its coordinates are page units. */
export function scaleToPage(canvas, page, size) {
  canvas.scale(size.width / page.width, size.height / page.height);
}

/** Rasterizes `draw(canvas)`, in page units, to PNG bytes with a long edge of `longEdge` pixels. */
export function renderPagePng(rasterizer, page, longEdge, draw) {
  const size = getRasterSize(page, longEdge);
  return renderPng(rasterizer, size, (canvas) => {
    scaleToPage(canvas, page, size);
    draw(canvas);
  });
}
