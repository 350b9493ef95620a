import { theme } from '../../../constants/theme';
import { PAPER_COLOR } from '../../constants';
import { expandBounds } from '../../geometry';
import { ORNAMENT_COLORS } from '../constants';
import { fitBounds } from '../drawing';
import { getRectanglePath, HEART_PATH, SPARKLE_PATH, STAR_PATH } from '../shapes';
import { createFramedArtwork, getInkColor } from './framedArtwork';
import { measureSheet } from './paper';

const CONTENT_INSET_PT = 36;
const PICTURE_INSET_PT = 34;
const TITLE_HEIGHT_PT = 116;
const OWNER_HEIGHT_PT = 86;
const OWNER_LINE_WIDTH_PT = 300;

/** Each is anchored to a corner of the picture, given as fractions of its size, and offset from there in points. */
const ORNAMENTS = [
  { pathData: STAR_PATH, color: 'yellow', corner: [0, 0], offset: [-4, 2], scale: 0.72, rotationDegrees: -16 },
  { pathData: SPARKLE_PATH, color: 'blue', corner: [0, 0], offset: [-30, 68], scale: 0.3 },
  { pathData: SPARKLE_PATH, color: 'pink', corner: [1, 0], offset: [28, 30], scale: 0.34 },
  { pathData: STAR_PATH, color: 'violet', corner: [0, 1], offset: [-29, -40], scale: 0.3, rotationDegrees: 12 },
  { pathData: HEART_PATH, color: 'coral', corner: [1, 1], offset: [4, -4], scale: 0.66, rotationDegrees: 16 },
  { pathData: SPARKLE_PATH, color: 'green', corner: [1, 1], offset: [30, -70], scale: 0.3 },
];

function listOrnaments(artwork, [x, y, width, height]) {
  return ORNAMENTS.map(({ color, corner, offset, ...shape }) => ({
    ...shape,
    x: x + corner[0] * width + offset[0],
    y: y + corner[1] * height + offset[1],
    fillColor: artwork.colorLayer ? ORNAMENT_COLORS[color] : PAPER_COLOR,
    strokeColor: getInkColor(artwork),
    strokeWidth: 2.5,
  }));
}

/**
 * Lays out a book's cover: its title, its first picture and a line for the owner's name.
 * @returns {import('./paper').Sheet}
 */
export function createCoverSheet(artwork, { title, paperSize, labels }) {
  const { width, height, safeArea } = measureSheet(paperSize, { isLandscape: false });
  const [left, top, contentWidth, contentHeight] = expandBounds(safeArea, -CONTENT_INSET_PT);
  const ownerTop = top + contentHeight - OWNER_HEIGHT_PT;
  const pictureArea = [left, top + TITLE_HEIGHT_PT, contentWidth, contentHeight - TITLE_HEIGHT_PT - OWNER_HEIGHT_PT];
  const bounds = fitBounds(artwork.page, expandBounds(pictureArea, -PICTURE_INSET_PT));
  const { raster, outline, frame } = createFramedArtwork(artwork, bounds);
  const color = getInkColor(artwork);
  const fontFamily = theme.fonts.heading;

  const ownerLinePath = `M${(width - OWNER_LINE_WIDTH_PT) / 2} ${ownerTop + OWNER_HEIGHT_PT - 8}h${OWNER_LINE_WIDTH_PT}`;
  const shapes = [
    { pathData: getRectanglePath(safeArea, 28), strokeColor: color, strokeWidth: 3 },
    { pathData: getRectanglePath(expandBounds(safeArea, -9), 20), strokeColor: color, strokeWidth: 1, dashLength: 5 },
    { pathData: ownerLinePath, strokeColor: color, strokeWidth: 1.5 },
    frame,
    ...listOrnaments(artwork, bounds),
  ];
  const textBlocks = [
    { text: title, bounds: [left, top + 6, contentWidth, TITLE_HEIGHT_PT], fontFamily, maxFontSize: 54, color },
    { text: labels.belongsTo, bounds: [left, ownerTop, contentWidth, 30], fontFamily, maxFontSize: 22, color },
  ];
  return { width, height, raster, outline, shapes, textBlocks };
}
