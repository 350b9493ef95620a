import { colord } from 'colord';

import dragonPage from '../../assets/templates/reading-dragon.page.json';
import {
  BLUE,
  captureColorLayer,
  createEngineServices,
  createFill,
  createStroke,
  LEFT_CENTER,
  measurePaintedHeight,
  openTestEditor,
  readImageBytes,
  RED,
  RIGHT_CENTER,
  sampleLine,
  WHITE,
  YELLOW,
} from '../../test/engine/fixtures';
import { drawArtwork } from './drawArtwork';
import { createClearOperation, createFillOperation } from './operations';
import { renderImage } from './rasterization';

async function paintOperations(...operations) {
  const editor = await openTestEditor();
  operations.forEach((operation) => editor.applyOperation(operation));
  return captureColorLayer(editor);
}

const getBrightness = (color) => colord(color).brightness();

describe('fill', () => {
  test('a solid fill paints its region and no other', async () => {
    const getColor = await paintOperations(createFill(0, RED));

    expect([getColor(LEFT_CENTER), getColor(RIGHT_CENTER)]).toEqual([RED, WHITE]);
  });

  test('a shaded fill is lighter at the upper left and darker at the lower right', async () => {
    const getColor = await paintOperations(createFill(0, BLUE, 'shaded'));

    expect(getBrightness(getColor({ x: 180, y: 75 }))).toBeGreaterThan(getBrightness(BLUE));
    expect(getBrightness(getColor({ x: 490, y: 240 }))).toBeLessThan(getBrightness(BLUE));
  });

  test('dark fills leave no light fringe beside the outline of a converted page', async () => {
    const editor = await openTestEditor(createEngineServices(dragonPage));
    editor.applyOperation(createFillOperation({ regionIndexes: [...dragonPage.regions.keys()], color: '#101010' }));

    const image = await editor.runWithColorLayer((colorLayer) =>
      renderImage(editor.rasterizer, dragonPage, (canvas) => drawArtwork(canvas, editor.page, colorLayer)),
    );

    const lightChannels = readImageBytes(image).filter((value, offset) => offset % 4 === 0 && value > 64);
    expect(lightChannels.length).toBe(0);
  });

  test('clear makes every region white', async () => {
    const getColor = await paintOperations(createFill(0, RED), createStroke(), createClearOperation());

    expect([getColor(LEFT_CENTER), getColor(RIGHT_CENTER)]).toEqual([WHITE, WHITE]);
  });
});

describe('brushes', () => {
  test.each([2, 20, 60])('a pen stroke of size %i is that wide', async (size) => {
    const getColor = await paintOperations(createStroke({ size }));

    expect(measurePaintedHeight(getColor, 256)).toBe(size);
  });

  test('the pen covers the color below it', async () => {
    const getColor = await paintOperations(createFill(0, BLUE), createStroke({ color: YELLOW }));

    expect(getColor(LEFT_CENTER)).toBe(YELLOW);
  });

  test('a translucent stroke does not darken where it crosses itself', async () => {
    const getColor = await paintOperations(
      createStroke({ color: '#000000', opacity: 0.4, points: [100, 128, 400, 128, 400, 128, 200, 128] }),
    );

    expect([getColor({ x: 120, y: 128 }), getColor({ x: 300, y: 128 })]).toEqual(['#999999', '#999999']);
  });

  test('stylus pressure widens the pen', async () => {
    const points = [100, 128, 300, 128, 700, 128, 900, 128];
    const getColor = await paintOperations(createStroke({ points, pressures: [0.1, 0.1, 1, 1] }));

    expect(measurePaintedHeight(getColor, 850)).toBeGreaterThan(2 * measurePaintedHeight(getColor, 150));
  });

  test('the marker lets the color below show through', async () => {
    const getColor = await paintOperations(createFill(0, YELLOW), createStroke({ brushType: 'marker', color: BLUE }));

    expect(getColor(LEFT_CENTER)).not.toBe(getColor(RIGHT_CENTER));
  });

  test('repeated marker strokes approach the ink color and get no darker', async () => {
    const getColor = await paintOperations(...new Array(8).fill(0).map(() => createStroke({ brushType: 'marker' })));

    expect(getBrightness(getColor(LEFT_CENTER))).toBeCloseTo(getBrightness(RED), 1);
  });

  test('the crayon is grainy', async () => {
    const getColor = await paintOperations(createStroke({ brushType: 'crayon' }));

    const brightnesses = sampleLine(getColor, { x: 200, y: 128 }, 'x', 600).map(getBrightness);
    expect(Math.max(...brightnesses) - Math.min(...brightnesses)).toBeGreaterThan(0.5);
  });

  test('the crayon is denser at its center than at its edge', async () => {
    const getColor = await paintOperations(createStroke({ brushType: 'crayon' }));

    const countWhite = (y) => sampleLine(getColor, { x: 200, y }, 'x', 600).filter((color) => color === WHITE).length;
    expect(countWhite(148)).toBeGreaterThan(3 * countWhite(128));
  });

  test('the airbrush fades gradually from its center', async () => {
    const getColor = await paintOperations(createStroke({ brushType: 'airbrush' }));

    const brightnesses = [128, 138, 148, 158, 178].map((y) => getBrightness(getColor({ x: 256, y })));
    expect(brightnesses).toEqual([...new Set(brightnesses)].sort());
  });

  test('the eraser restores white', async () => {
    const getColor = await paintOperations(createFill(0, RED), createStroke({ brushType: 'eraser' }));

    expect([getColor(LEFT_CENTER), getColor({ x: 256, y: 30 })]).toEqual([WHITE, RED]);
  });

  test.each(['pen', 'marker', 'crayon', 'airbrush'])('one %s point makes a dot', async (brushType) => {
    const getColor = await paintOperations(createStroke({ brushType, points: [256, 128] }));

    expect(measurePaintedHeight(getColor, 256)).toBeGreaterThan(20);
  });

  test.each(['pen', 'marker', 'crayon', 'airbrush'])('a clipped %s stroke stays in its region', async (brushType) => {
    const getColor = await paintOperations(createStroke({ brushType, regionIndex: 0 }));

    expect(measurePaintedHeight(getColor, 505)).toBeGreaterThan(20);
    expect(measurePaintedHeight(getColor, 513)).toBe(0);
  });

  test('a fast circle of eight points has no corners', async () => {
    const getPoint = (angle, radius) => ({ x: 256 + radius * Math.cos(angle), y: 128 + radius * Math.sin(angle) });
    const vertices = Array.from({ length: 9 }, (_, index) => getPoint((index * Math.PI) / 4, 120));
    const getColor = await paintOperations(createStroke({ size: 4, points: vertices.flatMap(({ x, y }) => [x, y]) }));

    // An octagon's distance from its center varies by 9 units here, which is more than the width of the stroke.
    const colors = Array.from({ length: 60 }, (_, index) => getColor(getPoint(1.3 + index * 0.06, 111)));
    expect(new Set(colors)).toEqual(new Set([RED]));
  });
});
