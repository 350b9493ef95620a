import { Skia } from '@shopify/react-native-skia';

import {
  ARTWORK_ID,
  BLUE,
  createColumnPage,
  createEngineServices,
  createFill,
  createStroke,
  DIRECTORY,
  hashColorLayer,
  hashImage,
  LEFT_CENTER,
  LOG_PATH,
  openTestEditor,
  RED,
  restartServices,
  RIGHT_CENTER,
  WHITE,
} from '../../../test/engine/fixtures';
import { createArtworkFiles, loadColorLayer, refreshArtworkFiles } from './artworkFiles';
import { SAVE_RETRY_INTERVAL_MS } from './OperationLog';

const CHECKPOINT_PATH = `${DIRECTORY}/checkpoint-50.png`;

async function readColorsAfterRestart(services) {
  const editor = await openTestEditor(restartServices(services));
  return [await editor.readColor(LEFT_CENTER), await editor.readColor(RIGHT_CENTER)];
}

/** Makes every write store half of its content and then throw. Returns the function that frees the disk. */
function fillDisk(files) {
  const writeFile = jest.spyOn(files, 'writeFile').mockImplementation((path, content) => {
    const previousLength = path === LOG_PATH ? (files.contents.get(path)?.length ?? 0) : 0;
    files.contents.set(path, content.slice(0, (previousLength + content.length) / 2));
    throw new Error('No space left on device');
  });
  return () => writeFile.mockRestore();
}

describe('artwork files', () => {
  const page = createColumnPage([RED, BLUE]);

  test('a new artwork has no progress and a 512 px thumbnail', async () => {
    const services = createEngineServices();

    const summary = await createArtworkFiles(services, { artworkId: 'new', page });

    const thumbnailData = Skia.Data.fromBytes(await services.files.readBytes(summary.thumbnailUri));
    expect(Skia.Image.MakeImageFromEncoded(thumbnailData).width()).toBe(512);
    expect(summary).toMatchObject({ progress: 0, operationCount: 0, width: 1024, height: 256, colorLayerUri: null });
  });

  test('a colored artwork opens in its suggested colors', async () => {
    const services = createEngineServices();

    const summary = await createArtworkFiles(services, { artworkId: ARTWORK_ID, page, isColored: true });

    expect(summary).toMatchObject({ progress: 1, operationCount: 1 });
    expect(await readColorsAfterRestart(services)).toEqual([RED, BLUE]);
  });

  test('creating an artwork on a full disk leaves no files', async () => {
    const services = createEngineServices();
    fillDisk(services.files);

    await expect(createArtworkFiles(services, { artworkId: 'new', page })).rejects.toThrow('No space');
    expect(services.files.hasPath('artworks/new')).toBe(false);
  });

  test('each thumbnail has a new name, and only the last two are kept', async () => {
    const services = createEngineServices();
    const paths = [];

    for (let index = 0; index < 3; index += 1)
      paths.push((await refreshArtworkFiles(services, ARTWORK_ID)).thumbnailUri);

    expect(paths.map((path) => services.files.hasPath(path))).toEqual([false, true, true]);
  });

  test('loadColorLayer returns what an open editor shows', async () => {
    const editor = await openTestEditor();
    editor.applyOperation(createStroke({ brushType: 'crayon' }));

    const colorLayer = await loadColorLayer(editor.services, ARTWORK_ID);

    expect(hashImage(colorLayer)).toBe(await hashColorLayer(editor));
  });

  test('an artwork opens after an update moves the document directory', async () => {
    const editor = await openTestEditor();
    editor.applyOperation(createFill(0, RED));
    const { lineArtUri, thumbnailUri } = await editor.saveSummary();

    const services = restartServices(editor.services);
    services.files.getUri = (path) => `file:///moved/${path}`;

    expect([lineArtUri, thumbnailUri].map((path) => services.files.hasPath(path))).toEqual([true, true]);
    expect(await (await openTestEditor(services)).readColor(LEFT_CENTER)).toBe(RED);
  });
});

describe('a kill in mid-write', () => {
  async function createTruncatedLog() {
    const editor = await openTestEditor();
    editor.applyOperation(createFill(0, RED));
    editor.applyOperation(createFill(1, RED));
    const services = restartServices(editor.services);
    services.files.writeFile(LOG_PATH, (await services.files.readText(LOG_PATH)).slice(0, -20));
    return services;
  }

  test('loses only the unfinished line', async () => {
    expect(await readColorsAfterRestart(await createTruncatedLog())).toEqual([RED, WHITE]);
  });

  test('does not damage the next operation', async () => {
    const editor = await openTestEditor(await createTruncatedLog());

    editor.applyOperation(createFill(1, BLUE));

    expect(await readColorsAfterRestart(editor.services)).toEqual([RED, BLUE]);
  });

  test('during the repair itself loses nothing', async () => {
    const services = await createTruncatedLog();
    jest.spyOn(services.files, 'moveFile').mockImplementation(async (_, path) => services.files.deletePath(path));

    await openTestEditor(services);

    expect(await readColorsAfterRestart(services)).toEqual([RED, WHITE]);
  });

  test('a damaged line in the middle of the log loses only its own step', async () => {
    const { services } = await openTestEditor();

    services.files.writeFile(LOG_PATH, `{"type":"fi\n${JSON.stringify(createFill(1, BLUE))}\n`);

    expect(await readColorsAfterRestart(services)).toEqual([WHITE, BLUE]);
  });
});

describe('the stored checkpoint', () => {
  let storedServices;
  let expectedHash;

  beforeAll(async () => {
    const editor = await openTestEditor();
    for (let index = 0; index < 160; index += 1) editor.applyOperation(createStroke({ points: [index * 6, 128] }));
    expectedHash = await hashColorLayer(editor);
    await editor.close();
    storedServices = editor.services;
  });

  test('spares the rebuild when it is valid', async () => {
    const onProgress = jest.fn();

    const editor = await openTestEditor(restartServices(storedServices), { onProgress });

    expect(await hashColorLayer(editor)).toBe(expectedHash);
    expect(onProgress).not.toHaveBeenCalled();
  });

  test.each([
    ['missing', (files) => files.deletePath(CHECKPOINT_PATH)],
    ['truncated', (files) => files.writeFile(CHECKPOINT_PATH, files.getContent(CHECKPOINT_PATH).slice(0, 900))],
    ['corrupt', (files) => files.writeFile(CHECKPOINT_PATH, files.getContent(CHECKPOINT_PATH).with(900, 7))],
  ])('is rebuilt, with progress, when it is %s', async (_, damageFiles) => {
    const services = restartServices(storedServices);
    damageFiles(services.files);
    const onProgress = jest.fn();

    const editor = await openTestEditor(services, { onProgress });

    expect(await hashColorLayer(editor)).toBe(expectedHash);
    expect(onProgress).toHaveBeenCalledWith(50 / 160);
  });

  test('is ignored when it is ahead of the log', async () => {
    const services = restartServices(storedServices);
    const lines = (await services.files.readText(LOG_PATH)).split('\n');

    services.files.writeFile(LOG_PATH, `${lines.slice(0, 10).join('\n')}\n`);

    expect(await readColorsAfterRestart(services)).toEqual([WHITE, WHITE]);
  });

  test('is ignored when the log was replaced', async () => {
    const services = restartServices(storedServices);

    services.files.writeFile(LOG_PATH, (await services.files.readText(LOG_PATH)).replaceAll(RED, BLUE));

    expect(await readColorsAfterRestart(services)).toEqual([BLUE, BLUE]);
  });
});

describe('a full disk', () => {
  let editor;
  let freeDisk;

  beforeEach(async () => {
    jest.useFakeTimers();
    editor = await openTestEditor();
    editor.applyOperation(createFill(0, RED));
    freeDisk = fillDisk(editor.services.files);
    editor.applyOperation(createFill(1, BLUE));
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_INTERVAL_MS);
  });

  afterEach(() => jest.useRealTimers());

  test('is reported while the work stays on screen', async () => {
    expect(editor.getStatus().hasUnsavedChanges).toBe(true);
    expect(await editor.readColor(RIGHT_CENTER)).toBe(BLUE);
  });

  test('does not harm what was already saved', async () => {
    expect(await readColorsAfterRestart(editor.services)).toEqual([RED, WHITE]);
  });

  test('keeps the work when the artwork is closed and opened again', async () => {
    await editor.close();

    const reopenedEditor = await openTestEditor(editor.services);

    expect(await reopenedEditor.readColor(RIGHT_CENTER)).toBe(BLUE);
  });

  test('saves once there is room', async () => {
    freeDisk();
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_INTERVAL_MS);

    expect(editor.getStatus().hasUnsavedChanges).toBe(false);
    expect(await readColorsAfterRestart(editor.services)).toEqual([RED, BLUE]);
  });

  test('does not bring back an artwork that was deleted to make room', async () => {
    await editor.close();
    editor.services.files.deletePath(DIRECTORY);

    freeDisk();
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_INTERVAL_MS);

    expect(editor.services.files.hasPath(DIRECTORY)).toBe(false);
  });
});
