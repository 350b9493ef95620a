import {
  BLUE,
  captureFrame,
  createColumnPage,
  createEngineServices,
  createFill,
  hashFrame,
  LEFT_CENTER,
  measurePaintedHeight,
  openTestEditor,
  RED,
  RIGHT_CENTER,
  WHITE,
} from '../../../test/engine/fixtures';
import { OUTLINE_COLOR } from '../constants';
import { ChildPointerTracker } from '../input/ChildPointerTracker';
import { PointerTracker } from '../input/PointerTracker';
import { createBlankPage } from '../page';
import { FILL_ANIMATION_DURATION_MS } from './FillAnimator';
import { REVEAL_DURATION_MS } from './overlays';
import { Scene } from './Scene';

const FILL_TOOL = { mode: 'fill', color: RED };
const PEN_TOOL = { mode: 'brush', brushType: 'pen', color: RED, size: 30 };

async function createCanvas(tool, { page, Tracker = PointerTracker } = {}) {
  const editor = await openTestEditor(createEngineServices(page));
  const scene = new Scene(editor, () => {});
  scene.setOptions({ tool });
  const tracker = new Tracker(scene);
  let nextId = 0;

  /** Puts a pointer down. View points and page points coincide. */
  function pressPointer(point, { isStylus = false } = {}) {
    const id = nextId++;
    const createPointer = (pagePoint, pressure = null) => ({ id, viewPoint: pagePoint, pagePoint, isStylus, pressure });
    tracker.handleDown(createPointer(point));
    return {
      moveTo(nextPoint, pressure) {
        tracker.handleMove(createPointer(nextPoint, pressure));
        return this;
      },
      lift: () => tracker.handleUp({ id }),
    };
  }

  const readCenters = async () => [await editor.readColor(LEFT_CENTER), await editor.readColor(RIGHT_CENTER)];
  return { editor, scene, pressPointer, readCenters };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('filling', () => {
  test('a tap on a line fills the nearest region', async () => {
    const { pressPointer, readCenters } = await createCanvas(FILL_TOOL);

    pressPointer({ x: 514, y: 128 }).lift();

    expect(await readCenters()).toEqual([WHITE, RED]);
  });

  test('a drag fills every region that it crosses, as one step', async () => {
    const { editor, pressPointer } = await createCanvas(FILL_TOOL, {
      page: createColumnPage([null, null, null, null]),
    });

    pressPointer({ x: 100, y: 128 }).moveTo({ x: 700, y: 128 }).lift();

    const colors = await Promise.all([128, 384, 640, 896].map((x) => editor.readColor({ x, y: 20 })));
    expect(colors).toEqual([RED, RED, RED, WHITE]);
    expect(editor.getStatus().operationCount).toBe(1);
  });

  test.each([
    ['on a region that has the color', LEFT_CENTER],
    ['beside the page', { x: -30, y: 128 }],
  ])('a tap %s adds no step', async (_, point) => {
    const { editor, pressPointer } = await createCanvas(FILL_TOOL);
    pressPointer(LEFT_CENTER).lift();

    pressPointer(point).lift();

    expect(editor.getStatus().operationCount).toBe(1);
  });

  test('a fill spreads from the finger', async () => {
    const { scene, pressPointer } = await createCanvas(FILL_TOOL);

    pressPointer({ x: 50, y: 128 }).lift();

    const getEarlyColor = await captureFrame(scene, Date.now() + FILL_ANIMATION_DURATION_MS / 5);
    const getFinalColor = await captureFrame(scene, Date.now() + FILL_ANIMATION_DURATION_MS);
    const farPoint = { x: 480, y: 128 };
    expect([getEarlyColor({ x: 60, y: 128 }), getEarlyColor(farPoint), getFinalColor(farPoint)]).toEqual([
      RED,
      WHITE,
      RED,
    ]);
  });
});

describe('strokes', () => {
  test.each(['pen', 'marker', 'crayon', 'airbrush'])(
    '%s pixels are the same live, pending and rasterized',
    async (brushType) => {
      const { editor, scene, pressPointer } = await createCanvas({ ...PEN_TOOL, brushType, opacity: 0.6 });
      const finger = pressPointer({ x: 60.27, y: 60 }).moveTo({ x: 200, y: 200.44 }).moveTo({ x: 400, y: 70 });
      const liveHash = await hashFrame(scene);

      finger.lift();
      const pendingHash = await hashFrame(scene);
      await editor.waitUntilRasterized();

      expect([pendingHash, await hashFrame(scene)]).toEqual([liveHash, liveHash]);
    },
  );

  test('clipToRegion keeps a stroke in the region where it began', async () => {
    const { pressPointer, readCenters } = await createCanvas({ ...PEN_TOOL, clipToRegion: true });

    pressPointer(RIGHT_CENTER).moveTo(LEFT_CENTER).lift();

    expect(await readCenters()).toEqual([WHITE, RED]);
  });

  test('the eraser leaves the outline', async () => {
    const { editor, scene, pressPointer } = await createCanvas({ ...PEN_TOOL, brushType: 'eraser' });
    editor.applyOperation(createFill(0, BLUE));

    pressPointer(LEFT_CENTER).moveTo(RIGHT_CENTER).lift();

    const getColor = await captureFrame(scene);
    expect([getColor({ x: 500, y: 128 }), getColor({ x: 512, y: 128 })]).toEqual([WHITE, OUTLINE_COLOR]);
  });

  test('a blank page can be drawn on', async () => {
    const { scene, pressPointer } = await createCanvas(PEN_TOOL, { page: createBlankPage(1024, 256) });

    pressPointer(LEFT_CENTER).lift();

    expect((await captureFrame(scene))(LEFT_CENTER)).toBe(RED);
  });

  test.each([PEN_TOOL, FILL_TOOL])('a pinch leaves no mark in $mode mode', async (tool) => {
    const { editor, pressPointer } = await createCanvas(tool);

    const firstFinger = pressPointer(LEFT_CENTER).moveTo({ x: 230, y: 128 });
    pressPointer(RIGHT_CENTER).moveTo({ x: 900, y: 128 }).lift();
    firstFinger.moveTo({ x: 100, y: 128 }).lift();

    expect(editor.getStatus().operationCount).toBe(0);
  });

  test('a palm neither draws nor interrupts while the stylus is down', async () => {
    const { pressPointer, readCenters } = await createCanvas(PEN_TOOL);

    const stylus = pressPointer({ x: 100, y: 128 }, { isStylus: true });
    const palm = pressPointer({ x: 700, y: 128 });
    stylus.moveTo(LEFT_CENTER, 0.5).lift();
    palm.moveTo(RIGHT_CENTER).lift();

    expect(await readCenters()).toEqual([RED, WHITE]);
  });

  test('the pressure of a stylus reaches the stroke', async () => {
    const { scene, pressPointer } = await createCanvas(PEN_TOOL);

    pressPointer({ x: 100, y: 128 }, { isStylus: true }).moveTo({ x: 400, y: 128 }, 1).lift();

    expect(measurePaintedHeight(await captureFrame(scene), 256)).toBeGreaterThan(1.4 * PEN_TOOL.size);
  });
});

describe('child mode', () => {
  async function createCanvasWithRestingHand(tool) {
    const canvas = await createCanvas(tool, { Tracker: ChildPointerTracker });
    const hand = canvas.pressPointer(RIGHT_CENTER);
    jest.advanceTimersByTime(1500);
    return { ...canvas, hand };
  }

  test('a tap fills while a hand rests on the page', async () => {
    const { hand, pressPointer, readCenters } = await createCanvasWithRestingHand(FILL_TOOL);

    pressPointer(LEFT_CENTER).lift();
    hand.moveTo({ x: 785, y: 128 }).lift();

    expect(await readCenters()).toEqual([RED, WHITE]);
  });

  test('a hand that slides does not interrupt a stroke', async () => {
    const { hand, pressPointer, readCenters } = await createCanvasWithRestingHand(PEN_TOOL);

    const finger = pressPointer({ x: 60, y: 128 }).moveTo({ x: 120, y: 128 });
    hand.moveTo({ x: 830, y: 128 }).moveTo(RIGHT_CENTER);
    finger.moveTo(LEFT_CENTER).lift();
    hand.lift();

    expect(await readCenters()).toEqual([RED, WHITE]);
  });
});

test('the reveal shows the colors region by region', async () => {
  const page = createColumnPage([null, null]);
  page.regions[1].area += 1;
  const { editor, scene } = await createCanvas(null, { page });
  editor.applyOperation(createFill(0, RED));
  editor.applyOperation(createFill(1, BLUE));

  scene.startReveal();

  const frames = await Promise.all(
    [0, 0.3, 1].map((progress) => captureFrame(scene, Date.now() + progress * REVEAL_DURATION_MS)),
  );
  expect(frames.map((getColor) => [getColor(LEFT_CENTER), getColor(RIGHT_CENTER)])).toEqual([
    [WHITE, WHITE],
    [RED, WHITE],
    [RED, BLUE],
  ]);
});
