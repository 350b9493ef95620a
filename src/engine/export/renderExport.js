import { renderPagePng } from '../rasterization';
import { createCardDrawing } from './card/cardDrawing';
import { createArtworkDrawing, renderJpegUri } from './drawing';
import { createCoverSheet } from './print/coverSheet';
import { createFoldedCardSheet } from './print/foldedCardSheet';
import { formatDocument, renderSheetMarkup } from './print/html';
import { createPageSheet } from './print/pageSheet';
import { renderSheetPreview } from './print/sheetPreview';
import { createStickerSheet } from './print/stickerSheet';
import { segmentPage } from './sticker/segmentation';
import { createCutoutDrawing, createStickerDrawing } from './sticker/stickerDrawing';
import { loadFonts } from './text';

/**
 * @typedef {object} ExportJob Everything that decides the content of an export.
 * @property {'png' | 'sticker' | 'stickerSheet' | 'card' | 'foldedCard' | 'pdfPage' | 'pdfBook'} output
 * @property {import('./ArtworkCache').ExportSource[]} sources In page order. Only a book has more than one.
 * @property {string} title
 * @property {boolean} isColored
 * @property {number} longEdge Pixels on the long edge of a PNG, or at most of a raster in a PDF.
 * @property {number[] | null} [regionIndexes] The regions of a sticker, by default those of the page's main subject.
 * @property {'large' | 'medium' | 'small'} [stickerSize]
 * @property {string} [cardLayout]
 * @property {string} [message]
 * @property {'letter' | 'a4'} [paperSize]
 * @property {boolean} [hasTitles]
 * @property {boolean} [hasNameLine]
 * @property {boolean} [hasCover]
 * @property {{name: string, belongsTo: string}} [labels] Translated text that is printed.
 */

const IMAGE_FACTORIES = { png: createArtworkDrawing, sticker: createStickerDrawing, card: createCardDrawing };
const PREVIEW_FACTORIES = { ...IMAGE_FACTORIES, sticker: createCutoutDrawing };
const SHEET_FACTORIES = {
  stickerSheet: createStickerSheet,
  foldedCard: createFoldedCardSheet,
  pdfPage: createPageSheet,
  pdfBook: createPageSheet,
};
const TEXTLESS_OUTPUTS = ['png', 'sticker'];
const STICKER_OUTPUTS = ['sticker', 'stickerSheet'];

/** Returns whether `output` is a PDF rather than a PNG. */
export const isPdfOutput = (output) => output in SHEET_FACTORIES;

/** Lists the sheets of a PDF in order, each as its `sourceIndex` and its factory. */
export function listSheets(job) {
  const sheets = job.sources.map((_, sourceIndex) => ({ sourceIndex, createSheet: SHEET_FACTORIES[job.output] }));
  return job.hasCover ? [{ sourceIndex: 0, createSheet: createCoverSheet }, ...sheets] : sheets;
}

/** Resolves with `callback(artwork, options)`. `options` is `job` with `sourceIndex`, `fonts` and `segmentation`. */
function runWithSource(cache, job, { sourceIndex = 0, signal }, callback) {
  const { fonts, rasterizer } = cache.services;
  return cache.runWithArtwork(job.sources[sourceIndex], { isColored: job.isColored, signal }, async (artwork) => {
    const options = { ...job, sourceIndex };
    if (!TEXTLESS_OUTPUTS.includes(job.output)) options.fonts = await loadFonts(fonts);
    if (STICKER_OUTPUTS.includes(job.output)) options.segmentation = await segmentPage(rasterizer, artwork.page);
    return callback(artwork, options);
  });
}

/**
 * Resolves with the bytes of a PNG export.
 * @param {import('./ArtworkCache').ArtworkCache} cache
 * @param {ExportJob} job
 */
export function renderExportPng(cache, job, { signal, onProgress } = {}) {
  return runWithSource(cache, job, { signal }, (artwork, options) => {
    onProgress?.(1 / 2);
    const drawing = IMAGE_FACTORIES[job.output](artwork, options);
    return renderPagePng(cache.services.rasterizer, drawing, job.longEdge, drawing.draw);
  });
}

/** Resolves with the self-contained HTML of a PDF export. `onProgress` receives the fraction of sheets done. */
export async function renderExportHtml(cache, job, { signal, onProgress } = {}) {
  const { fonts, rasterizer } = cache.services;
  const sheets = listSheets(job);
  const sheetMarkups = [];
  for (const [sheetIndex, { sourceIndex, createSheet }] of sheets.entries()) {
    const markup = await runWithSource(cache, job, { sourceIndex, signal }, (artwork, options) =>
      renderSheetMarkup(rasterizer, options.fonts, createSheet(artwork, options), {
        sheetIndex,
        maxLongEdge: job.longEdge,
      }),
    );
    sheetMarkups.push(markup);
    onProgress?.(sheetMarkups.length / sheets.length);
  }
  return formatDocument(await loadFonts(fonts), job, sheetMarkups);
}

/** Resolves with `{uri, width, height}`: a picture of the export, or of one sheet of a PDF, and its proportions. */
export function renderExportPreview(cache, job, { longEdge, sheetIndex = 0, signal }) {
  const { rasterizer } = cache.services;
  if (isPdfOutput(job.output)) {
    const { sourceIndex, createSheet } = listSheets(job)[sheetIndex];
    return runWithSource(cache, job, { sourceIndex, signal }, async (artwork, options) => {
      const sheet = createSheet(artwork, options);
      const uri = await renderSheetPreview(rasterizer, options.fonts, sheet, longEdge);
      return { uri, width: sheet.width, height: sheet.height };
    });
  }
  return runWithSource(cache, job, { signal }, async (artwork, options) => {
    const drawing = PREVIEW_FACTORIES[job.output](artwork, options);
    const uri = await renderJpegUri(rasterizer, drawing, longEdge);
    return { uri, width: drawing.width, height: drawing.height };
  });
}
