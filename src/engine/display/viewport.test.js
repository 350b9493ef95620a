import { applyPinch, calculateFit, convertToPagePoint, createFittedCamera, getViewTransform } from './viewport';

const page = { width: 1024, height: 1024 };
const fit = calculateFit(page, { width: 400, height: 800 }, { top: 100, right: 0, bottom: 200, left: 0 });
const fittedCamera = createFittedCamera(page);
const startPinch = { x: 120, y: 260, distance: 100 };

const pinchTo = (changes) => applyPinch(page, fit, fittedCamera, startPinch, { ...startPinch, ...changes });

test('the page point between the fingers follows them', () => {
  const anchor = convertToPagePoint(getViewTransform(fit, fittedCamera), startPinch);

  const camera = pinchTo({ x: 200, y: 300, distance: 300 });

  const point = convertToPagePoint(getViewTransform(fit, camera), { x: 200, y: 300 });
  expect(point).toEqual({ x: expect.closeTo(anchor.x), y: expect.closeTo(anchor.y) });
});

test('zoom stays between 0.5 and 8', () => {
  expect([pinchTo({ distance: 5 }).zoom, pinchTo({ distance: 5000 }).zoom]).toEqual([0.5, 8]);
});

test('panning stops when the edge of the page reaches the center of the view', () => {
  const camera = pinchTo({ x: 9000, y: -9000 });

  expect(convertToPagePoint(getViewTransform(fit, camera), fit)).toEqual({ x: 0, y: page.height });
});
