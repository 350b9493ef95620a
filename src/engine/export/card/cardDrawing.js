import { ClipOp, Skia } from '@shopify/react-native-skia';

import { theme } from '../../../constants/theme';
import { createArtworkDrawing, drawInBounds, fitBounds } from '../drawing';
import { drawShape, getRectanglePath } from '../shapes';
import { drawText } from '../text';
import { heartsLayout } from './heartsLayout';
import { nightLayout } from './nightLayout';
import { INK_STROKE } from './ornaments';
import { partyLayout } from './partyLayout';
import { postcardLayout } from './postcardLayout';

/**
 * @typedef {object} CardLayout A 5:7 or 7:5 design. The picture is never cropped, so each `list` function receives the
 * bounds that the picture takes in `pictureArea` and returns shapes.
 * @property {number} width
 * @property {number} height
 * @property {string} backgroundColor
 * @property {number[]} pictureArea
 * @property {number} pictureRadius
 * @property {number} pictureRotationDegrees Also rotates the frame.
 * @property {{bounds: number[], maxFontSize: number, color: string}} messageStyle
 * @property {Function} listBackgroundShapes
 * @property {Function} listFrameShapes
 * @property {Function} listForegroundShapes
 */

/** @type {Record<string, CardLayout>} */
export const CARD_LAYOUTS = { party: partyLayout, hearts: heartsLayout, night: nightLayout, postcard: postcardLayout };

const drawShapes = (canvas, shapes) => shapes.forEach((shape) => drawShape(canvas, shape));

function drawFramedPicture(canvas, artwork, layout, bounds) {
  const [x, y, width, height] = bounds;
  const { pictureRadius } = layout;
  canvas.save();
  canvas.rotate(layout.pictureRotationDegrees, x + width / 2, y + height / 2);
  drawShapes(canvas, layout.listFrameShapes(bounds));
  canvas.save();
  canvas.clipRRect(Skia.RRectXY(Skia.XYWHRect(...bounds), pictureRadius, pictureRadius), ClipOp.Intersect, true);
  drawInBounds(canvas, createArtworkDrawing(artwork), bounds);
  canvas.restore();
  drawShape(canvas, { pathData: getRectanglePath(bounds, pictureRadius), ...INK_STROKE });
  canvas.restore();
}

/** Creates the drawing of a greeting card. */
export function createCardDrawing(artwork, { cardLayout, message, fonts }) {
  const layout = CARD_LAYOUTS[cardLayout];
  const bounds = fitBounds(artwork.page, layout.pictureArea);

  function drawCard(canvas) {
    canvas.drawColor(Skia.Color(layout.backgroundColor));
    drawShapes(canvas, layout.listBackgroundShapes(bounds));
    drawFramedPicture(canvas, artwork, layout, bounds);
    drawShapes(canvas, layout.listForegroundShapes(bounds));
    drawText(canvas, fonts, { text: message, fontFamily: theme.fonts.heading, ...layout.messageStyle });
  }

  return { width: layout.width, height: layout.height, draw: drawCard };
}
