import { focusManager } from '@tanstack/react-query';

import {
  createDevice,
  createSignedInDevice,
  dropReply,
  dropRequest,
  EMAIL,
  interceptMethod,
  restartDevice,
} from '../../test/account/createDevice';
import { BLUE, RED } from '../../test/engine/fixtures';
import { editArtwork, setOpenArtworkId, updateArtwork } from './artworksSlice';
import { deleteArtworks } from './artworkThunks';
import { requestSync, selectSyncStatus } from './syncSlice';

let device;
let artworkId;

beforeEach(async () => {
  device = await createSignedInDevice();
  artworkId = await device.addArtwork('Fox');
});

afterEach(() => focusManager.setFocused(undefined));

const getServerContent = (id = artworkId) => device.accountServer.getRecords(EMAIL).get(id)?.content;
const refuseUploads = (code) => interceptMethod('put', () => [413, { code }]);

/** Runs one sync under `intercept`, whatever its outcome. */
async function syncWith(intercept) {
  const { intercept: defaultIntercept } = device.connection;
  device.connection.intercept = intercept;
  await device.syncLibrary().catch(() => {});
  device.connection.intercept = defaultIntercept;
}

test('an upload marks the artwork as synced', async () => {
  await device.syncLibrary();

  expect(device.listArtworks()).toMatchObject([{ syncState: 'synced', cloudKey: `artworks/${artworkId}` }]);
});

test('anonymous work causes no request', async () => {
  const anonymousDevice = await createDevice();
  await anonymousDevice.addArtwork('Whale');

  await anonymousDevice.syncLibrary();

  expect(anonymousDevice.server.history).toHaveLength(0);
});

test('an untouched template is not uploaded', async () => {
  device.dispatch(updateArtwork({ id: artworkId, changes: { isProvisional: true } }));

  await device.syncLibrary();

  expect(getServerContent()).toBeUndefined();
});

test('a run without changes reads no file', async () => {
  await device.syncLibrary();
  const readText = jest.spyOn(device.services.files, 'readText');

  await device.syncLibrary();

  expect(readText).not.toHaveBeenCalled();
});

test('a failed run sets syncState to failed', async () => {
  await syncWith(dropRequest);

  expect(device.listArtworks()).toMatchObject([{ syncState: 'failed' }]);
  expect(selectSyncStatus(device.getState())).toBe('offline');
});

test('an upload resumes after a restart', async () => {
  await syncWith(interceptMethod('put', dropRequest));

  await (await restartDevice(device)).syncLibrary();

  expect(getServerContent().title).toBe('Fox');
});

test('an edit after a lost reply makes no conflict copy', async () => {
  await syncWith(interceptMethod('put', dropReply));
  await device.fillArtwork(artworkId, RED);

  await device.syncLibrary();

  expect(device.listTitles()).toEqual(['Fox']);
  expect(getServerContent().operationLog).toContain(RED);
});

test('a deletion after a lost reply reaches the server', async () => {
  await syncWith(interceptMethod('put', dropReply));
  device.dispatch(deleteArtworks([artworkId]));

  await device.syncLibrary();

  expect(getServerContent()).toBeNull();
});

test('an edit during an upload is sent by the next run', async () => {
  await syncWith(
    interceptMethod('put', (request, sendRequest) => device.fillArtwork(artworkId, BLUE).then(sendRequest)),
  );

  await device.syncLibrary();

  expect(getServerContent().operationLog).toContain(BLUE);
});

test('an artwork that the server lost is uploaded again at its next edit', async () => {
  await device.syncLibrary();
  device.accountServer.getRecords(EMAIL).clear();
  await device.fillArtwork(artworkId, RED);

  await expect(device.syncLibrary()).rejects.toMatchObject({ code: 'not_found' });
  await device.syncLibrary();

  expect(getServerContent().operationLog).toContain(RED);
});

test('a refused upload is not repeated automatically', async () => {
  await syncWith(refuseUploads('artwork_too_large'));

  await device.syncLibrary();

  expect(getServerContent()).toBeUndefined();
  expect(selectSyncStatus(device.getState())).toBe('artwork_too_large');
});

test('a refused upload is repeated on request', async () => {
  await syncWith(refuseUploads('storage_limit_reached'));

  device.dispatch(requestSync());
  await device.syncLibrary();

  expect(selectSyncStatus(device.getState())).toBe('synced');
});

test('an upload over the storage limit is repeated after a deletion', async () => {
  await device.syncLibrary();
  const refusedId = await device.addArtwork('Whale');
  await syncWith(refuseUploads('storage_limit_reached'));

  device.dispatch(deleteArtworks([artworkId]));
  await device.syncLibrary();

  expect(getServerContent(refusedId).title).toBe('Whale');
});

test('an unreadable artwork does not stop the others', async () => {
  jest.spyOn(device.services.crashReports, 'reportError').mockReturnValue();
  device.services.files.deletePath(`artworks/${artworkId}/page.json`);
  const otherId = await device.addArtwork('Whale');

  await expect(device.syncLibrary()).rejects.toThrow('page.json');

  expect(getServerContent(otherId).title).toBe('Whale');
});

test('nothing is uploaded while the user draws', async () => {
  device.dispatch(setOpenArtworkId(artworkId));

  await device.syncLibrary();

  expect(getServerContent()).toBeUndefined();
});

test('the open artwork is uploaded in the background', async () => {
  device.dispatch(setOpenArtworkId(artworkId));
  device.dispatch(editArtwork({ id: artworkId, changes: { title: 'Red fox' } }));
  focusManager.setFocused(false);

  await device.syncLibrary();

  expect(getServerContent().title).toBe('Red fox');
});
