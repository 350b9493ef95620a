import { PAPER_COLOR } from '../../constants';
import { expandBounds, getDistance } from '../../geometry';
import { ORNAMENT_COLORS } from '../constants';
import { CIRCLE_PATH, HEART_PATH } from '../shapes';
import { INK_STROKE, joinPoints, listPerimeterPoints, scatterPoints } from './ornaments';

const { coral, pink, violet } = ORNAMENT_COLORS;
const RED = '#F2495C';
const MESSAGE_BOUNDS = [110, 85, 780, 300];

const STRIPE_COUNT = 10;
const LACE_WIDTH = 34;
const SCALLOP_WIDTH = 64;
const HEART_SHINE_PATH = 'M-37-14Q-38-28-26-30';

function listBackgroundShapes(pictureBounds) {
  const stripes = Array.from({ length: STRIPE_COUNT }, (_, index) => ({
    pathData: 'M25 0h50v1400h-50z',
    x: 100 * index,
    fillColor: '#FFE3E7',
  }));
  const excludedAreas = [expandBounds(pictureBounds, 88), expandBounds(MESSAGE_BOUNDS, 20)];
  const hearts = scatterPoints([0, 0, 1000, 1400], 100, excludedAreas).map((point, index) => ({
    ...point,
    pathData: HEART_PATH,
    rotationDegrees: point.rotationDegrees / 2,
    scale: index % 2 === 0 ? 0.36 : 0.24,
    fillColor: [pink, PAPER_COLOR, '#FFB8C6'][index % 3],
  }));
  return [...stripes, ...hearts];
}

function listFrameShapes(pictureBounds) {
  const points = listPerimeterPoints(expandBounds(pictureBounds, LACE_WIDTH), SCALLOP_WIDTH);
  const pathData = joinPoints(points, (start, end) => {
    const radius = getDistance(start, end) * 0.53;
    return `A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
  });
  const eyelets = listPerimeterPoints(expandBounds(pictureBounds, LACE_WIDTH * 0.6), SCALLOP_WIDTH / 2);
  return [
    { pathData, y: 14, fillColor: '#FBB1BF' },
    { pathData, fillColor: PAPER_COLOR, ...INK_STROKE },
    ...eyelets.map((point) => ({ ...point, pathData: CIRCLE_PATH, scale: 0.1, fillColor: pink })),
  ];
}

const listHeartShapes = (fillColor, placement) => [
  { pathData: HEART_PATH, fillColor, ...INK_STROKE, ...placement },
  { pathData: HEART_SHINE_PATH, strokeColor: PAPER_COLOR, strokeWidth: 6 * placement.scale, ...placement },
];

const listForegroundShapes = ([x, y, width, height]) => [
  ...listHeartShapes(coral, { x: x - 24, y: y - 10, scale: 1.5, rotationDegrees: -18 }),
  ...listHeartShapes(violet, { x: x - 62, y: y + 112, scale: 0.75, rotationDegrees: 10 }),
  ...listHeartShapes(pink, { x: x + width - 122, y: y + height + 58, scale: 1, rotationDegrees: -14 }),
  ...listHeartShapes(RED, { x: x + width + 12, y: y + height + 14, scale: 2, rotationDegrees: 16 }),
];

/** The message above a picture on lace, among hearts. */
export const heartsLayout = {
  width: 1000,
  height: 1400,
  backgroundColor: '#FFD6DD',
  pictureArea: [150, 490, 700, 740],
  pictureRadius: 20,
  pictureRotationDegrees: 0,
  messageStyle: { bounds: MESSAGE_BOUNDS, maxFontSize: 120, color: '#A81E3A' },
  listBackgroundShapes,
  listFrameShapes,
  listForegroundShapes,
};
