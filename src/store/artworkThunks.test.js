import { createTestRuntime } from '../../test/createTestRuntime';
import { twoRegionPage } from '../../test/engine/fixtures';
import { openEditor } from '../engine/Editor';
import { createFillOperation } from '../engine/operations';
import { createArtworkFiles, getArtworkDirectory } from '../engine/storage/artworkFiles';
import { selectArtworks, setOpenArtworkId } from './artworksSlice';
import { createArtwork, deleteArtworks, recoverArtworks } from './artworkThunks';

let store;
let services;

beforeEach(async () => {
  ({ store, services } = await createTestRuntime());
});

const addArtwork = (fields) =>
  store.dispatch(createArtwork({ page: twoRegionPage, title: 'Duck', source: 'template', ...fields }));

/** Logs a fill and leaves the metadata unchanged, as a kill in the Studio does. */
async function logFill(artworkId) {
  const editor = await openEditor(services, getArtworkDirectory(artworkId));
  editor.applyOperation(createFillOperation({ regionIndexes: [0], color: '#FF0000' }));
  await editor.close();
}

test('deleting an artwork removes its files', async () => {
  const { id } = await addArtwork();

  store.dispatch(deleteArtworks([id]));

  expect(services.files.hasPath(getArtworkDirectory(id))).toBe(false);
});

test('a directory without metadata is recovered as a draft', async () => {
  await createArtworkFiles(services, { artworkId: 'orphan', page: twoRegionPage });

  await store.dispatch(recoverArtworks());

  expect(selectArtworks(store.getState())).toMatchObject([{ id: 'orphan', status: 'draft', title: 'Recovered page' }]);
});

test('the artwork that was open during a kill gets its metadata refreshed', async () => {
  const { id } = await addArtwork();
  store.dispatch(setOpenArtworkId(id));
  await logFill(id);

  await store.dispatch(recoverArtworks());

  expect(selectArtworks(store.getState())).toMatchObject([{ id, operationCount: 1 }]);
});

test('an unchanged artwork that was open during a kill keeps its updatedAt', async () => {
  const { id, updatedAt } = await addArtwork();
  store.dispatch(setOpenArtworkId(id));

  await store.dispatch(recoverArtworks());

  expect(selectArtworks(store.getState())).toMatchObject([{ updatedAt }]);
});

test('an artwork that is reopened during the recovery stays marked as open', async () => {
  const { id } = await addArtwork();
  store.dispatch(setOpenArtworkId(id));

  const recovery = store.dispatch(recoverArtworks());
  store.dispatch(setOpenArtworkId(id));
  await recovery;

  expect(store.getState().artworks.openArtworkId).toBe(id);
});

test('an untouched provisional artwork is deleted at launch', async () => {
  const { id } = await addArtwork({ isProvisional: true });

  await store.dispatch(recoverArtworks());

  expect(services.files.hasPath(getArtworkDirectory(id))).toBe(false);
});

test('a provisional artwork with a logged operation becomes a draft at launch', async () => {
  const { id } = await addArtwork({ isProvisional: true });
  await logFill(id);

  await store.dispatch(recoverArtworks());

  expect(selectArtworks(store.getState())).toMatchObject([{ id }]);
});
