import { PAGE_ASPECT_RATIOS } from '../../constants/pages';
import { clampCrop, getCropRegion, getCropSize, MAX_ZOOM, panCrop, zoomCrop } from './cropGeometry';

const PHOTO = { width: 1600, height: 1200 };
const FRAME_CENTER = { x: 0, y: 0 };
const createCrop = (fields) => ({ aspectRatio: 1, rotationDegrees: 0, zoom: 1, centerX: 0, centerY: 0, ...fields });
const getBounds = (crop) => getCropRegion(PHOTO, crop).bounds;

test('the initial square is the largest centered one', () => {
  expect(getBounds(createCrop())).toEqual({ originX: 200, originY: 0, width: 1200, height: 1200 });
});

test.each([
  ['portrait', { width: 849, height: 1200 }],
  ['landscape', { width: 1600, height: 1131 }],
])('the %s crop has the A4 ratio', (pageLayout, expectedSize) => {
  expect(getCropRegion(PHOTO, createCrop({ aspectRatio: PAGE_ASPECT_RATIOS[pageLayout] })).size).toEqual(expectedSize);
});

test('a quarter turn cuts a tall page from a wide part of the photo', () => {
  const region = getCropRegion(PHOTO, createCrop({ aspectRatio: PAGE_ASPECT_RATIOS.portrait, rotationDegrees: 90 }));

  expect(region).toMatchObject({ bounds: { width: 1600, height: 1131 }, size: { width: 1131, height: 1600 } });
});

test('dragging right reveals the left of the photo', () => {
  expect(getBounds(panCrop(PHOTO, createCrop(), { x: 0.1, y: 0 })).originX).toBe(80);
});

test('after a quarter turn, dragging down reveals the left of the photo', () => {
  expect(getBounds(panCrop(PHOTO, createCrop({ rotationDegrees: 90 }), { x: 0, y: 0.1 })).originX).toBe(80);
});

test('dragging stops at the edge of the photo', () => {
  expect(getBounds(panCrop(PHOTO, createCrop(), { x: -5, y: 5 }))).toMatchObject({ originX: 400, originY: 0 });
});

test('pinching keeps the point between the fingers in position', () => {
  const crop = zoomCrop(PHOTO, createCrop(), 2, { x: -0.5, y: -0.5 });

  expect(getBounds(crop)).toEqual({ originX: 200, originY: 0, width: 600, height: 600 });
});

test.each([
  [0.1, 1],
  [100, MAX_ZOOM],
])('a pinch by %d stops at zoom %d', (factor, expectedZoom) => {
  expect(zoomCrop(PHOTO, createCrop(), factor, FRAME_CENTER).zoom).toBe(expectedZoom);
});

test.each([-20, -1, 7, 20, 97, 200, 265])(
  'at %d degrees every corner of the frame is on the photo',
  (rotationDegrees) => {
    const crop = clampCrop(
      PHOTO,
      createCrop({ aspectRatio: Math.SQRT2, rotationDegrees, centerX: 9999, centerY: -9999 }),
    );
    const { width, height } = getCropSize(PHOTO, crop);
    const radius = Math.hypot(width, height) / 2;
    const cornerAngle = Math.atan2(height, width);

    for (const angle of [cornerAngle, -cornerAngle, Math.PI + cornerAngle, Math.PI - cornerAngle]) {
      const photoAngle = angle - (rotationDegrees * Math.PI) / 180;
      expect(Math.abs(crop.centerX + radius * Math.cos(photoAngle))).toBeLessThan(PHOTO.width / 2 + 0.01);
      expect(Math.abs(crop.centerY + radius * Math.sin(photoAngle))).toBeLessThan(PHOTO.height / 2 + 0.01);
    }
  },
);

test('a one-pixel photo gives a one-pixel crop', () => {
  expect(getCropRegion({ width: 1, height: 1 }, createCrop({ zoom: MAX_ZOOM, rotationDegrees: 10 }))).toMatchObject({
    bounds: { originX: 0, originY: 0, width: 1, height: 1 },
    size: { width: 1, height: 1 },
  });
});
