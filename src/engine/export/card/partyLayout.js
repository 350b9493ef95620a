import { OUTLINE_COLOR, PAPER_COLOR } from '../../constants';
import { expandBounds } from '../../geometry';
import { ORNAMENT_COLORS } from '../constants';
import { CIRCLE_PATH, getRectanglePath, STAR_PATH } from '../shapes';
import { INK_STROKE, scatterPoints } from './ornaments';

const { coral, yellow, green, blue, violet, pink } = ORNAMENT_COLORS;
const FLAG_COLORS = [coral, blue, pink, green, violet];
const MESSAGE_BOUNDS = [110, 1075, 780, 255];

const RAY_PATH = 'M0 0L-95-1100H95z';
const RAY_COUNT = 18;
const FLAG_PATH = 'M-48 0H48L0 104z';
const FLAG_COUNT = 9;
const BALLOON_PATH = 'M0 62C-30 54-50 22-50-8C-50-76 50-76 50-8C50 22 30 54 0 62L10 76H-10z';
const BALLOON_STRING_PATH = 'M0 76C-18 110 18 130 2 170S-6 210 4 232';
const BALLOON_SHINE_PATH = 'M-32-14Q-30-36-12-42';
const CONFETTI_SHAPES = [
  { pathData: CIRCLE_PATH, scale: 0.2 },
  { pathData: getRectanglePath([-19, -7, 38, 14], 5) },
  { pathData: STAR_PATH, scale: 0.36 },
];

/** The flags hang on a parabola from the top left to the top right corner. */
function listBunting() {
  const flags = Array.from({ length: FLAG_COUNT }, (_, index) => {
    const fraction = (index + 0.5) / FLAG_COUNT;
    return {
      pathData: FLAG_PATH,
      x: 1000 * fraction,
      y: 24 + 300 * fraction * (1 - fraction),
      rotationDegrees: (Math.atan(0.3 * (1 - 2 * fraction)) * 180) / Math.PI,
      fillColor: FLAG_COLORS[index % FLAG_COLORS.length],
      ...INK_STROKE,
    };
  });
  return [...flags, { pathData: 'M0 24Q500 174 1000 24', ...INK_STROKE }];
}

const listBalloonShapes = (fillColor, placement) => [
  { pathData: BALLOON_STRING_PATH, strokeColor: OUTLINE_COLOR, strokeWidth: 4, ...placement },
  { pathData: BALLOON_PATH, fillColor, ...INK_STROKE, ...placement },
  { pathData: BALLOON_SHINE_PATH, strokeColor: PAPER_COLOR, strokeWidth: 9, ...placement },
];

function listBackgroundShapes(pictureBounds) {
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => ({
    pathData: RAY_PATH,
    x: 500,
    y: 640,
    rotationDegrees: (360 * index) / RAY_COUNT,
    fillColor: '#FFF1C6',
  }));
  const excludedAreas = [expandBounds(pictureBounds, 55), expandBounds(MESSAGE_BOUNDS, 18)];
  const confetti = scatterPoints([0, 200, 1000, 1200], 100, excludedAreas).map((point, index) => ({
    ...point,
    ...CONFETTI_SHAPES[index % CONFETTI_SHAPES.length],
    fillColor: FLAG_COLORS[index % FLAG_COLORS.length],
  }));
  return [...rays, ...confetti, ...listBunting()];
}

function listFrameShapes(pictureBounds) {
  const pathData = getRectanglePath(expandBounds(pictureBounds, 28), 36);
  return [
    { pathData, x: 12, y: 16, fillColor: '#F2BE4B' },
    { pathData, fillColor: PAPER_COLOR, ...INK_STROKE },
  ];
}

const listForegroundShapes = ([x, y, width, height]) => [
  ...listBalloonShapes(coral, { x: x - 60, y: y + 30, scale: 1.3, rotationDegrees: 2 }),
  ...listBalloonShapes(blue, { x: x + width + 60, y: y + height - 250, scale: 1.2, rotationDegrees: -4 }),
  { pathData: STAR_PATH, x: x + width, y: y - 24, scale: 1.3, rotationDegrees: 14, fillColor: yellow, ...INK_STROKE },
];

/** Bunting, balloons and confetti around a tilted picture. */
export const partyLayout = {
  width: 1000,
  height: 1400,
  backgroundColor: '#FFE59A',
  pictureArea: [145, 290, 710, 710],
  pictureRadius: 16,
  pictureRotationDegrees: -2.5,
  messageStyle: { bounds: MESSAGE_BOUNDS, maxFontSize: 112, color: OUTLINE_COLOR },
  listBackgroundShapes,
  listFrameShapes,
  listForegroundShapes,
};
