import { drawColorLayer } from './drawArtwork';
import { createBlankPage } from './page';
import { readPicturePixels, renderPagePng, runPictureTask, scaleToPage } from './rasterization';
import { getPagePath, writePageFile } from './storage/pageFile';

const SKETCHES_DIRECTORY = 'sketches';
const UPLOAD_LONG_EDGE_PX = 1024;
const ANALYSIS_EDGE_PX = 256;
const MAX_INK_CHANNEL = 160;

/** Returns the directory of a sketch, which has the files of an artwork on a blank page. */
export const getSketchDirectory = (sketchNumber) => `${SKETCHES_DIRECTORY}/${sketchNumber}`;

/** Starts a blank sketch in `directory` and deletes the previous one, unless `directory` already holds a sketch. */
export async function prepareSketch(files, directory) {
  if (files.hasPath(getPagePath(directory))) return;
  files.deletePath(SKETCHES_DIRECTORY);
  // The page is moved into place, so a failed write leaves no partial page there.
  writePageFile(files, SKETCHES_DIRECTORY, createBlankPage());
  await files.moveFile(getPagePath(SKETCHES_DIRECTORY), getPagePath(directory));
}

function hasInkPixel(picture) {
  'worklet';
  return readPicturePixels(picture, ANALYSIS_EDGE_PX, ANALYSIS_EDGE_PX).some((channel) => channel <= MAX_INK_CHANNEL);
}

/** Resolves to whether any line is visible, which is false after everything was erased. */
export function hasVisibleLines(editor) {
  const { rasterizer, page } = editor;
  return editor.runWithColorLayer((colorLayer) => {
    function drawSketch(canvas) {
      scaleToPage(canvas, page, { width: ANALYSIS_EDGE_PX, height: ANALYSIS_EDGE_PX });
      drawColorLayer(canvas, page, colorLayer);
    }
    return runPictureTask(rasterizer, hasInkPixel, [drawSketch]);
  });
}

/** Writes the sketch as a PNG on white into its directory, and resolves to that path. */
export async function writeSketchImage(files, editor) {
  const { rasterizer, page, directory } = editor;
  const pngBytes = await editor.runWithColorLayer((colorLayer) =>
    renderPagePng(rasterizer, page, UPLOAD_LONG_EDGE_PX, (canvas) => drawColorLayer(canvas, page, colorLayer)),
  );
  const path = `${directory}/sketch.png`;
  files.writeFile(path, pngBytes);
  return path;
}
