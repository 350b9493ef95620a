import { theme } from '../../../constants/theme';
import { getUnionBounds } from '../../geometry';
import { createCardDrawing } from '../card/cardDrawing';
import { ORNAMENT_COLORS } from '../constants';
import { getRectanglePath, HEART_PATH } from '../shapes';
import { measureSheet, POINTS_PER_INCH } from './paper';

const CARD_LONG_EDGE_PT = 7 * POINTS_PER_INCH;
const CARD_SHORT_EDGE_PT = 5 * POINTS_PER_INCH;
const FOLD_MARK_LENGTH_PT = 8;

/** A portrait card opens like a book, with its back on the left. */
function layOutSideFold(centerX, centerY) {
  const top = centerY - CARD_LONG_EDGE_PT / 2;
  return {
    frontBounds: [centerX, top, CARD_SHORT_EDGE_PT, CARD_LONG_EDGE_PT],
    backBounds: [centerX - CARD_SHORT_EDGE_PT, top, CARD_SHORT_EDGE_PT, CARD_LONG_EDGE_PT],
    backRotationDegrees: 0,
    foldMarksPath: `M${centerX} ${top}v${-FOLD_MARK_LENGTH_PT}M${centerX} ${top + CARD_LONG_EDGE_PT}v${FOLD_MARK_LENGTH_PT}`,
  };
}

/** A landscape card opens upward, so its back is above it and upside down. */
function layOutTopFold(centerX, centerY) {
  const left = centerX - CARD_LONG_EDGE_PT / 2;
  return {
    frontBounds: [left, centerY, CARD_LONG_EDGE_PT, CARD_SHORT_EDGE_PT],
    backBounds: [left, centerY - CARD_SHORT_EDGE_PT, CARD_LONG_EDGE_PT, CARD_SHORT_EDGE_PT],
    backRotationDegrees: 180,
    foldMarksPath: `M${left} ${centerY}h${-FOLD_MARK_LENGTH_PT}M${left + CARD_LONG_EDGE_PT} ${centerY}h${FOLD_MARK_LENGTH_PT}`,
  };
}

/**
 * Lays out a 5x7 inch card to cut out and fold once.
 * @returns {import('./paper').Sheet}
 */
export function createFoldedCardSheet(artwork, options) {
  const drawing = createCardDrawing(artwork, options);
  const hasSideFold = drawing.height > drawing.width;
  const { width, height } = measureSheet(options.paperSize, { isLandscape: hasSideFold });
  const layOutFold = hasSideFold ? layOutSideFold : layOutTopFold;
  const { frontBounds, backBounds, backRotationDegrees, foldMarksPath } = layOutFold(width / 2, height / 2);

  const guideStyle = { strokeColor: theme.colors.textSecondary, strokeWidth: 0.8 };
  const shapes = [
    { pathData: getRectanglePath(getUnionBounds([frontBounds, backBounds])), dashLength: 5, ...guideStyle },
    { pathData: foldMarksPath, ...guideStyle },
    {
      pathData: HEART_PATH,
      fillColor: ORNAMENT_COLORS.coral,
      x: backBounds[0] + backBounds[2] / 2,
      y: backBounds[1] + backBounds[3] / 2,
      scale: 0.3,
      rotationDegrees: backRotationDegrees,
    },
  ];
  return { width, height, raster: { drawing, boundsList: [frontBounds] }, shapes, textBlocks: [] };
}
