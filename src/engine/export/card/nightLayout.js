import { PAPER_COLOR } from '../../constants';
import { expandBounds } from '../../geometry';
import { ORNAMENT_COLORS } from '../constants';
import { CIRCLE_PATH, getRectanglePath, SPARKLE_PATH, STAR_PATH } from '../shapes';
import { INK_STROKE, scatterPoints } from './ornaments';

const { yellow, pink, blue } = ORNAMENT_COLORS;
const SKY_COLOR = '#2C2866';
const GLOW_COLORS = ['#353078', '#403A8A', '#4C459C'];

const MOON_PATH = 'M8-50A50 50 0 1 0 48 16A40 40 0 0 1 8-50z';
const BACK_CLOUDS_PATH =
  'M-20 960A95 95 0 0 1 130 1010A90 90 0 0 1 270 1050H730A90 90 0 0 1 870 1000A95 95 0 0 1 1020 940V1420H-20z';
const FRONT_CLOUDS_PATH = [
  'M-20 1090A90 90 0 0 1 120 1090A105 105 0 0 1 300 1080A125 125 0 0 1 500 1070',
  'A125 125 0 0 1 700 1085A100 100 0 0 1 870 1095A95 95 0 0 1 1020 1075V1420H-20z',
].join('');
const HANGING_ORNAMENTS = [
  { pathData: STAR_PATH, x: 92, y: 170, scale: 0.9, rotationDegrees: -10, fillColor: yellow },
  { pathData: STAR_PATH, x: 250, y: 92, scale: 0.62, rotationDegrees: 8, fillColor: pink },
  { pathData: STAR_PATH, x: 440, y: 130, scale: 0.8, rotationDegrees: -6, fillColor: yellow },
  { pathData: STAR_PATH, x: 630, y: 84, scale: 0.58, rotationDegrees: 10, fillColor: blue },
];
const SKY_STARS = [
  { pathData: SPARKLE_PATH, scale: 0.32, fillColor: '#FFE9A8' },
  { pathData: CIRCLE_PATH, scale: 0.07, fillColor: PAPER_COLOR },
  { pathData: CIRCLE_PATH, scale: 0.1, fillColor: '#B9B0F5' },
];

function listBackgroundShapes(pictureBounds) {
  const glow = GLOW_COLORS.map((fillColor, index) => ({
    pathData: CIRCLE_PATH,
    x: 500,
    y: 600,
    scale: 13.6 - 1.8 * index,
    fillColor,
  }));
  const stars = scatterPoints([0, 0, 1000, 1000], 83, [expandBounds(pictureBounds, 44)]).map(({ x, y }, index) => ({
    x,
    y,
    ...SKY_STARS[index % SKY_STARS.length],
  }));
  const ornaments = HANGING_ORNAMENTS.flatMap((ornament) => [
    { pathData: `M${ornament.x} 0V${ornament.y}`, strokeColor: '#B9B0F5', strokeWidth: 3 },
    { ...ornament, ...INK_STROKE },
  ]);
  return [...glow, ...stars, ...ornaments, { pathData: BACK_CLOUDS_PATH, fillColor: '#CFC4FF', ...INK_STROKE }];
}

const listFrameShapes = (pictureBounds) => [
  { pathData: getRectanglePath(expandBounds(pictureBounds, 22), 66), fillColor: yellow, ...INK_STROKE },
];

const listForegroundShapes = ([x, y, width]) => [
  { pathData: MOON_PATH, x: x + width + 6, y: y - 40, scale: 2.1, fillColor: '#FFF1C6', ...INK_STROKE },
  { pathData: FRONT_CLOUDS_PATH, fillColor: PAPER_COLOR, ...INK_STROKE },
];

/** A picture in a starry sky, with the message on the clouds below. */
export const nightLayout = {
  width: 1000,
  height: 1400,
  backgroundColor: SKY_COLOR,
  pictureArea: [145, 240, 710, 710],
  pictureRadius: 46,
  pictureRotationDegrees: 0,
  messageStyle: { bounds: [90, 1112, 820, 236], maxFontSize: 108, color: SKY_COLOR },
  listBackgroundShapes,
  listFrameShapes,
  listForegroundShapes,
};
