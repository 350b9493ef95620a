import AsyncStorage from '@react-native-async-storage/async-storage';

import { openEditor } from '../../src/engine/Editor';
import { getArtworkDirectory, readOperationLog } from '../../src/engine/storage/artworkFiles';
import { signIn } from '../../src/store/accountThunks';
import { editArtwork, selectArtworks } from '../../src/store/artworksSlice';
import { createArtwork } from '../../src/store/artworkThunks';
import { syncLibrary } from '../../src/store/syncThunks';
import { createTestRuntime } from '../createTestRuntime';
import { createFill, twoRegionPage } from '../engine/fixtures';
import { FakeAccountServer, VALID_CODE } from './FakeAccountServer';

export const EMAIL = 'robin@example.com';

// The height sets the cost of each thumbnail.
const PAGE = { ...twoRegionPage, height: 16 };

/** An `intercept` function under which no request arrives. */
export const dropRequest = () => Promise.reject(new Error('Network Error'));

/** Creates an `intercept` function that applies `intercept` only to requests with `method`. */
export const interceptMethod = (method, intercept) => (request, sendRequest) =>
  request.method === method ? intercept(request, sendRequest) : sendRequest();

/** An `intercept` function under which the request arrives and its reply is lost. */
export function dropReply(request, sendRequest) {
  sendRequest();
  return dropRequest();
}

function addHelpers(runtime, accountServer) {
  const { store, services } = runtime;
  const { dispatch, getState } = store;
  const listArtworks = () => selectArtworks(getState());
  return {
    ...runtime,
    accountServer,
    connection: accountServer.connect(runtime.server),
    dispatch,
    getState,
    listArtworks,
    listTitles: () => listArtworks().map(({ title }) => title),
    signIn: (email = EMAIL) => dispatch(signIn({ email, code: VALID_CODE })),
    syncLibrary: () => dispatch(syncLibrary()),
    addArtwork: async (title) => (await dispatch(createArtwork({ page: PAGE, title, source: 'text' }))).id,
    readColors: async (id) => (await readOperationLog(services, id)).match(/#\w{6}/g) ?? [],
    async fillArtwork(id, color) {
      const editor = await openEditor(services, getArtworkDirectory(id));
      editor.applyOperation(createFill(0, color));
      dispatch(editArtwork({ id, changes: await editor.saveSummary() }));
      await editor.close();
    },
  };
}

/** Creates the runtime of a freshly installed app on `accountServer`, with helpers that act on its library. */
export async function createDevice(accountServer = new FakeAccountServer()) {
  await AsyncStorage.clear();
  return addHelpers(await createTestRuntime(), accountServer);
}

/** Creates a device that is signed in and has synced once. */
export async function createSignedInDevice(accountServer) {
  const device = await createDevice(accountServer);
  await device.signIn();
  await device.syncLibrary();
  return device;
}

/** Relaunches the app of `device`, keeping its persisted state, its files and its token. */
export async function restartDevice(device) {
  await device.persistor.flush();
  const restartedDevice = addHelpers(await createTestRuntime({ files: device.services.files }), device.accountServer);
  restartedDevice.connection.email = device.connection.email;
  return restartedDevice;
}
