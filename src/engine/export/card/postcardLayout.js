import { PAPER_COLOR } from '../../constants';
import { expandBounds, getDistance } from '../../geometry';
import { ORNAMENT_COLORS } from '../constants';
import { CIRCLE_PATH, getRectanglePath, HEART_PATH, STAR_PATH } from '../shapes';
import { INK_STROKE, interpolatePoint, joinPoints, listPerimeterPoints } from './ornaments';

const { coral, blue } = ORNAMENT_COLORS;
const CARD_COLOR = '#FFF8EA';
const POSTMARK_STROKE = { strokeColor: '#7C8BB8', strokeWidth: 5 };

const STRIPE_PATH = 'M0 0h60l-1000 1000h-60z';
const STRIPE_COUNT = 21;
const STRIPE_SPACING = 120;
const WAVE_PATH = 'M0 0q22-16 44 0t44 0t44 0';
const PLANE_PATH = 'M-50-4L56-38L22 42L-4 18L-20 36L-22 8z';
const PLANE_FOLDS_PATH = 'M-22 8L56-38L-4 18';
const PLANE_TRAIL_PATH = 'M860 880C930 910 1040 890 1036 846C1030 806 972 826 1000 868C1030 910 1120 890 1170 866';

/** Returns the path data of a postage stamp's perforated edge. */
function getPerforatedPath(bounds, spacing) {
  return joinPoints(listPerimeterPoints(bounds, spacing), (start, end) => {
    const [holeStart, holeEnd] = [0.26, 0.74].map((fraction) => interpolatePoint(start, end, fraction));
    const radius = getDistance(holeStart, holeEnd) / 2;
    return `L${holeStart.x} ${holeStart.y}A${radius} ${radius} 0 0 0 ${holeEnd.x} ${holeEnd.y}L${end.x} ${end.y}`;
  });
}

function listBackgroundShapes() {
  const stripes = Array.from({ length: STRIPE_COUNT }, (_, index) => ({
    pathData: STRIPE_PATH,
    x: STRIPE_SPACING * index,
    fillColor: index % 2 === 0 ? coral : blue,
  }));
  return [...stripes, { pathData: getRectanglePath([34, 34, 1332, 932], 22), fillColor: CARD_COLOR }];
}

function listFrameShapes(pictureBounds) {
  const pathData = getPerforatedPath(expandBounds(pictureBounds, 42), 52);
  return [
    { pathData, x: 10, y: 14, fillColor: '#EEDFC2' },
    { pathData, fillColor: PAPER_COLOR, ...INK_STROKE },
  ];
}

function listForegroundShapes() {
  const stamp = { x: 1222, y: 186, rotationDegrees: 5 };
  const postmark = { x: 1090, y: 222 };
  const plane = { x: 1240, y: 846, scale: 1.2 };
  return [
    { ...stamp, pathData: getPerforatedPath([-82, -96, 164, 192], 32), fillColor: PAPER_COLOR, ...INK_STROKE },
    { ...stamp, pathData: getRectanglePath([-60, -74, 120, 148], 8), fillColor: '#BFE9D2' },
    { ...stamp, pathData: HEART_PATH, scale: 0.84, fillColor: coral, ...INK_STROKE },
    { ...postmark, pathData: CIRCLE_PATH, scale: 1.44, ...POSTMARK_STROKE },
    { ...postmark, pathData: CIRCLE_PATH, scale: 1.12, dashLength: 7.85, ...POSTMARK_STROKE, strokeWidth: 3 },
    { ...postmark, pathData: STAR_PATH, scale: 0.62, rotationDegrees: -14, ...POSTMARK_STROKE },
    ...[190, 222, 254].map((y) => ({ pathData: WAVE_PATH, x: 872, y, ...POSTMARK_STROKE })),
    { pathData: PLANE_TRAIL_PATH, dashLength: 14, ...POSTMARK_STROKE },
    { ...plane, pathData: PLANE_PATH, fillColor: '#CFE2FF', ...INK_STROKE },
    { ...plane, pathData: PLANE_FOLDS_PATH, ...INK_STROKE, strokeWidth: 4 },
  ];
}

/** An airmail postcard, with the picture as a large stamp beside the message. */
export const postcardLayout = {
  width: 1400,
  height: 1000,
  backgroundColor: PAPER_COLOR,
  pictureArea: [132, 140, 620, 720],
  pictureRadius: 8,
  pictureRotationDegrees: -2.5,
  messageStyle: { bounds: [850, 330, 476, 440], maxFontSize: 104, color: '#27407F' },
  listBackgroundShapes,
  listFrameShapes,
  listForegroundShapes,
};
