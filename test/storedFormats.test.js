import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { selectArtworks } from '../src/store/artworksSlice';
import { selectCharacters } from '../src/store/charactersSlice';
import { selectStories } from '../src/store/storiesSlice';
import { selectPendingChanges } from '../src/store/syncSlice';
import { createSignedInDevice, EMAIL } from './account/createDevice';
import { FakeAccountServer } from './account/FakeAccountServer';
import { createTestRuntime } from './createTestRuntime';
import {
  BLUE,
  captureColorLayer,
  createEngineServices,
  DIRECTORY,
  openTestEditor,
  RED,
  WHITE,
  YELLOW,
} from './engine/fixtures';

// The fixtures are what version 1 wrote. A later format gets a migration and new fixtures; these never change.
const readFixture = (path) => readFileSync(join(__dirname, 'fixtures/format-v1', path), 'utf8');

function openStoredArtwork() {
  const services = createEngineServices();
  for (const name of ['page.json', 'operations.jsonl']) {
    services.files.writeFile(`${DIRECTORY}/${name}`, readFixture(`artwork/${name}`));
  }
  return openTestEditor(services);
}

async function loadPersistedState() {
  await AsyncStorage.setItem('persist:tintling', readFixture('persisted-state.json'));
  const { store, persistor } = await createTestRuntime();
  await persistor.flush();
  return store.getState();
}

function expectFixtureLibrary(state) {
  const [artwork] = selectArtworks(state);
  const [character] = selectCharacters(state);
  expect(artwork).toMatchObject({ title: "Zoë's stripes 🌈", status: 'draft', operationCount: 10 });
  expect(character).toMatchObject({ name: 'Pip', traits: ['brave'], sheetArtworkId: artwork.id });
  expect(selectStories(state)).toMatchObject([
    { characterIds: [character.id], pages: [{ artworkId: artwork.id, caption: 'Pip <3 boats & waves' }] },
  ]);
}

test('a version 1 artwork opens with every kind of operation painted', async () => {
  const getColor = await captureColorLayer(await openStoredArtwork());

  const anyPaint = expect.not.stringMatching(WHITE);
  const samples = {
    solidFill: [{ x: 128, y: 60 }, RED],
    eraser: [{ x: 128, y: 200 }, WHITE],
    autoColor: [{ x: 384, y: 128 }, YELLOW],
    pen: [{ x: 620, y: 32 }, BLUE],
    marker: [{ x: 620, y: 96 }, anyPaint],
    crayon: [{ x: 620, y: 160 }, anyPaint],
    airbrush: [{ x: 620, y: 224 }, anyPaint],
    clear: [{ x: 740, y: 64 }, WHITE],
    shadedFill: [{ x: 896, y: 128 }, anyPaint],
  };
  for (const [name, [point, expectedColor]] of Object.entries(samples)) {
    expect({ [name]: getColor(point) }).toEqual({ [name]: expectedColor });
  }
});

test('a version 1 artwork keeps its undo history', async () => {
  const editor = await openStoredArtwork();

  expect(editor.getStatus()).toMatchObject({ canUndo: true, canRedo: true, operationCount: 10 });
});

test('version 1 persisted state restores the library', async () => {
  expectFixtureLibrary(await loadPersistedState());
});

test('version 1 persisted state stays signed in with nothing to upload', async () => {
  const state = await loadPersistedState();

  expect(state.account.email).toBe(EMAIL);
  expect(selectPendingChanges(state)).toEqual([]);
});

test('version 1 sync payloads restore the library', async () => {
  const accountServer = new FakeAccountServer();
  for (const { collection, id, body } of JSON.parse(readFixture('sync-payloads.json'))) {
    accountServer.putRecord(accountServer.getRecords(EMAIL, collection), { id, data: JSON.stringify(body) });
  }

  const device = await createSignedInDevice(accountServer);

  expectFixtureLibrary(device.getState());
});
