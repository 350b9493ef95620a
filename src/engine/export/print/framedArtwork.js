import { OUTLINE_COLOR } from '../../constants';
import { drawColorLayer } from '../../drawArtwork';
import { getRectanglePath } from '../shapes';

const BLACK = '#000000';
const FRAME_WIDTH_PT = 2.5;

/** Returns the color of lines and text. A blank page is pure black, so that it prints without color ink. */
export const getInkColor = ({ colorLayer }) => (colorLayer ? OUTLINE_COLOR : BLACK);

/** Returns the `raster`, the `outline` and the `frame` shape of an artwork that fills `bounds` on a sheet. */
export function createFramedArtwork(artwork, bounds) {
  const { page, colorLayer } = artwork;
  const color = getInkColor(artwork);
  const draw = (canvas) => drawColorLayer(canvas, page, colorLayer);
  return {
    raster: colorLayer && {
      drawing: { width: page.width, height: page.height, draw, image: colorLayer },
      boundsList: [bounds],
    },
    outline: { page, bounds, color },
    frame: { pathData: getRectanglePath(bounds), strokeColor: color, strokeWidth: FRAME_WIDTH_PT },
  };
}
