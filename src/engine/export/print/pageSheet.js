import { theme } from '../../../constants/theme';
import { fitBounds } from '../drawing';
import { createFramedArtwork, getInkColor } from './framedArtwork';
import { measureSheet } from './paper';

const NAME_ROW_HEIGHT_PT = 30;
const NAME_LABEL_WIDTH_PT = 44;
const NAME_LINE_WIDTH_PT = 240;
const TITLE_ROW_HEIGHT_PT = 46;
const CAPTION_ROW_HEIGHT_PT = 84;
const PAGE_NUMBER_ROW_HEIGHT_PT = 24;
/** The part of each row that separates its text from the picture. */
const ROW_GAP_PT = 10;

/**
 * Lays out one artwork, with the name line, title, caption and page number that `options` asks for.
 * @returns {import('./paper').Sheet}
 */
export function createPageSheet(artwork, options) {
  const { sourceIndex } = options;
  const { page } = artwork;
  const { title, caption } = options.sources[sourceIndex];
  const { width, height, safeArea } = measureSheet(options.paperSize, { isLandscape: page.width > page.height });
  const [left, top, safeWidth, safeHeight] = safeArea;
  const color = getInkColor(artwork);

  const nameHeight = options.hasNameLine ? NAME_ROW_HEIGHT_PT : 0;
  const titleHeight = options.hasTitles ? TITLE_ROW_HEIGHT_PT : 0;
  const captionHeight = caption ? CAPTION_ROW_HEIGHT_PT : 0;
  const pageNumberHeight = options.output === 'pdfBook' ? PAGE_NUMBER_ROW_HEIGHT_PT : 0;
  const pictureHeight = safeHeight - nameHeight - titleHeight - captionHeight - pageNumberHeight;
  const bounds = fitBounds(page, [left, top + nameHeight + titleHeight, safeWidth, pictureHeight]);

  const { raster, outline, frame } = createFramedArtwork(artwork, bounds);
  const shapes = [frame];
  const textBlocks = [];
  const addRow = (text, rowTop, rowHeight, style) =>
    textBlocks.push({ text, color, bounds: [left, rowTop, safeWidth, rowHeight - ROW_GAP_PT], ...style });

  if (nameHeight) {
    const labelBounds = [left, top + 4, NAME_LABEL_WIDTH_PT, 20];
    textBlocks.push({
      text: options.labels.name,
      color,
      bounds: labelBounds,
      fontFamily: theme.fonts.bold,
      maxFontSize: 14,
    });
    const pathData = `M${left + NAME_LABEL_WIDTH_PT + 6} ${top + 20}h${NAME_LINE_WIDTH_PT}`;
    shapes.push({ pathData, strokeColor: color, strokeWidth: 1 });
  }
  if (titleHeight) {
    addRow(title, bounds[1] - titleHeight, titleHeight, { fontFamily: theme.fonts.heading, maxFontSize: 30 });
  }
  if (captionHeight) {
    const captionTop = bounds[1] + bounds[3] + ROW_GAP_PT;
    addRow(caption, captionTop, captionHeight, { fontFamily: theme.fonts.body, maxFontSize: 22 });
  }
  if (pageNumberHeight) {
    const numberTop = top + safeHeight - pageNumberHeight + ROW_GAP_PT;
    addRow(String(sourceIndex + 1), numberTop, pageNumberHeight, { fontFamily: theme.fonts.bold, maxFontSize: 11 });
  }
  return { width, height, raster, outline, shapes, textBlocks };
}
