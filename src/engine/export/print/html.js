import { fromByteArray } from 'base64-js';
import escapeHtml from 'escape-html';

import { theme } from '../../../constants/theme';
import { renderJpegUri } from '../drawing';
import { breakLines, listFontFamilies } from '../text';
import { getRasterLongEdge, PAPER_SIZES, POINTS_PER_INCH, SAFE_MARGIN_PT } from './paper';

// Each sheet is one SVG as wide as the paper, because WebKit and Chromium print CSS units at different scales. Every
// resource is a `data:` URI, because iOS loads no local file into the page.

const PRINT_PIXELS_PER_INCH = 300;
/** A block as tall as the paper adds a blank page, so a sheet ends this far into its bottom margin. */
const BOTTOM_CLEARANCE_PT = SAFE_MARGIN_PT / 2;

function formatRaster({ boundsList }, imageUri, imageId) {
  const [[x, y, width, height], ...copies] = boundsList;
  return [
    `<image id="${imageId}" x="${x}" y="${y}" width="${width}" height="${height}" preserveAspectRatio="none" href="${imageUri}"/>`,
    ...copies.map(([copyX, copyY]) => `<use href="#${imageId}" x="${copyX - x}" y="${copyY - y}"/>`),
  ].join('');
}

function formatOutline({ page, bounds: [x, y, width], color }) {
  const transform = `translate(${x} ${y}) scale(${width / page.width})`;
  return `<path transform="${transform}" fill="${color}" fill-rule="evenodd" d="${escapeHtml(page.outlinePath)}"/>`;
}

function formatShape(shape) {
  const { pathData, fillColor = 'none', strokeColor = 'none', strokeWidth = 0, dashLength = 'none' } = shape;
  const { x = 0, y = 0, scale = 1, rotationDegrees = 0 } = shape;
  const transform = `translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})`;
  const stroke = `stroke="${strokeColor}" stroke-width="${strokeWidth / scale}" stroke-dasharray="${dashLength}"`;
  return `<path transform="${transform}" fill="${fillColor}" ${stroke} d="${pathData}"/>`;
}

function formatTextBlock(fonts, block) {
  const [x, , width] = block.bounds;
  const { fontSize, lines } = breakLines(fonts, block);
  const style = `font-family="${listFontFamilies(block.fontFamily).join()},sans-serif" font-size="${fontSize}" fill="${block.color}"`;
  return lines
    .map(({ text, baseline }) => `<text x="${x + width / 2}" y="${baseline}" ${style}>${escapeHtml(text)}</text>`)
    .join('');
}

/**
 * Resolves with the markup of one printed page.
 * @param {import('./paper').Sheet} sheet
 */
export async function renderSheetMarkup(rasterizer, fonts, sheet, { sheetIndex, maxLongEdge }) {
  const { width, height, raster, outline, shapes, textBlocks } = sheet;
  const parts = [];
  if (raster) {
    const longEdge = Math.min(maxLongEdge, getRasterLongEdge(raster, PRINT_PIXELS_PER_INCH / POINTS_PER_INCH));
    parts.push(formatRaster(raster, await renderJpegUri(rasterizer, raster.drawing, longEdge), `raster-${sheetIndex}`));
  }
  if (outline) parts.push(formatOutline(outline));
  parts.push(...shapes.map(formatShape), ...textBlocks.map((block) => formatTextBlock(fonts, block)));

  const viewBox = `0 0 ${Math.min(width, height)} ${Math.max(width, height) - BOTTOM_CLEARANCE_PT}`;
  const rotation = width > height ? ` transform="translate(0 ${width}) rotate(-90)"` : '';
  return `<section><svg viewBox="${viewBox}"><g${rotation}>${parts.join('')}</g></svg></section>`;
}

function formatFontFace(fontFamily, bytes) {
  const source = `url(data:font/ttf;base64,${fromByteArray(bytes)})`;
  return `@font-face { font-family: ${fontFamily}; font-display: swap; src: ${source}; }`;
}

/** Returns the HTML document that prints each of `sheetMarkups` on a page of its own. */
export function formatDocument({ fontFiles }, { title, paperSize }, sheetMarkups) {
  const { width, height } = PAPER_SIZES[paperSize];
  const fontFaces = Object.values(theme.fonts).map((fontFamily) => formatFontFace(fontFamily, fontFiles[fontFamily]));
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
${fontFaces.join('\n')}
@page { size: ${width}pt ${height}pt; margin: 0; }
body { margin: 0; }
section + section { page-break-before: always; }
svg { display: block; width: 100%; stroke-linecap: round; stroke-linejoin: round; text-anchor: middle; }
text { unicode-bidi: plaintext; }
</style>
</head>
<body>${sheetMarkups.join('')}</body>
</html>`;
}
