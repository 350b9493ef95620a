import { focusManager } from '@tanstack/react-query';

import { createSignedInDevice } from '../../../test/account/createDevice';
import { BLUE, RED } from '../../../test/engine/fixtures';
import { clearOpenArtworkId, editArtwork, setOpenArtworkId, updateArtwork } from '../artworksSlice';
import { deleteArtworks } from '../artworkThunks';
import { addCharacter, selectCharacters } from '../charactersSlice';
import { createRecordFields } from '../createRecordSlice';
import { addStory, selectStories } from '../storiesSlice';

let phone;
let tablet;
let artworkId;

beforeEach(async () => {
  phone = await createSignedInDevice();
  artworkId = await phone.addArtwork('Fox');
  await phone.syncLibrary();
  await phone.persistor.flush();
  tablet = await createSignedInDevice(phone.accountServer);
});

afterEach(() => focusManager.setFocused(undefined));

async function syncDevices(...devices) {
  for (const device of devices) await device.syncLibrary();
}

async function readColorsByTitle(device) {
  const readEntry = async ({ id, title }) => [title, await device.readColors(id)];
  return Object.fromEntries(await Promise.all(device.listArtworks().map(readEntry)));
}

function addStoryWithArtwork(device) {
  const story = { title: 'At sea', characterIds: [], pages: [{ artworkId, caption: 'Ahoy' }] };
  return device.dispatch(addStory({ ...createRecordFields(device.getState()), ...story })).payload;
}

test('a new device receives the artwork with a thumbnail', () => {
  const [artwork] = tablet.listArtworks();

  expect(artwork).toMatchObject({ id: artworkId, title: 'Fox', syncState: 'synced' });
  expect(tablet.services.files.hasPath(artwork.thumbnailUri)).toBe(true);
});

test('every page of the change list is downloaded', async () => {
  await phone.addArtwork('Whale');
  await phone.addArtwork('Rocket');
  await phone.addArtwork('Dragon');

  await syncDevices(phone, tablet);

  expect(tablet.listTitles()).toEqual(['Dragon', 'Rocket', 'Whale', 'Fox']);
});

test('characters and stories sync', async () => {
  const character = { name: 'Pip', traits: ['brave'], description: 'A fox', sheetArtworkId: artworkId };
  phone.dispatch(addCharacter({ ...createRecordFields(phone.getState()), ...character }));
  const { id, pages } = addStoryWithArtwork(phone);

  await syncDevices(phone, tablet);

  expect(selectCharacters(tablet.getState())).toMatchObject([character]);
  expect(selectStories(tablet.getState())).toMatchObject([{ id, pages }]);
});

test('an edit from a device with a slow clock replaces the older revision', async () => {
  await tablet.fillArtwork(artworkId, BLUE);
  tablet.dispatch(updateArtwork({ id: artworkId, changes: { updatedAt: '2001-01-01T00:00:00.000Z' } }));

  await syncDevices(tablet, phone);

  expect(await readColorsByTitle(phone)).toEqual({ Fox: [BLUE] });
});

test('conflicting edits keep both versions on both devices', async () => {
  await phone.fillArtwork(artworkId, RED);
  await tablet.fillArtwork(artworkId, BLUE);

  await syncDevices(phone, tablet, phone);

  expect(await readColorsByTitle(phone)).toEqual({ Fox: [RED], 'Fox (copy)': [BLUE] });
  expect(await readColorsByTitle(tablet)).toEqual({ Fox: [RED], 'Fox (copy)': [BLUE] });
});

test('the title of a conflict copy stays within 60 characters', async () => {
  await phone.fillArtwork(artworkId, RED);
  tablet.dispatch(editArtwork({ id: artworkId, changes: { title: '🦊'.repeat(60) } }));

  await syncDevices(phone, tablet);

  expect(tablet.listTitles()).toContain(`${'🦊'.repeat(53)} (copy)`);
});

test('the same edit on both devices makes no copy', async () => {
  await phone.fillArtwork(artworkId, RED);
  await tablet.fillArtwork(artworkId, RED);

  await syncDevices(phone, tablet);

  expect(tablet.listTitles()).toEqual(['Fox']);
});

test('a deletion removes the record and its files from the other device', async () => {
  phone.dispatch(deleteArtworks([artworkId]));

  await syncDevices(phone, tablet, phone);

  expect([...phone.listTitles(), ...tablet.listTitles()]).toEqual([]);
  expect(tablet.services.files.listNames('artworks')).toEqual([]);
});

test('a deletion removes the page from a story that only the other device has', async () => {
  addStoryWithArtwork(tablet);
  phone.dispatch(deleteArtworks([artworkId]));

  await syncDevices(phone, tablet);

  expect(selectStories(tablet.getState())).toMatchObject([{ pages: [] }]);
});

test('an edit of a deleted artwork is kept under a new id', async () => {
  phone.dispatch(deleteArtworks([artworkId]));
  await tablet.fillArtwork(artworkId, BLUE);

  await syncDevices(phone, tablet, phone);

  expect(await readColorsByTitle(phone)).toEqual({ Fox: [BLUE] });
  expect(phone.listArtworks()[0].id).not.toBe(artworkId);
});

test('a stale deletion does not discard a newer edit', async () => {
  phone.dispatch(deleteArtworks([artworkId]));
  await tablet.fillArtwork(artworkId, BLUE);

  await syncDevices(tablet, phone);

  expect(await readColorsByTitle(phone)).toEqual({ Fox: [BLUE] });
});

test('an open artwork is replaced only after it closes', async () => {
  await phone.fillArtwork(artworkId, RED);
  tablet.dispatch(setOpenArtworkId(artworkId));
  focusManager.setFocused(false);

  await syncDevices(phone, tablet);
  expect(await tablet.readColors(artworkId)).toEqual([]);

  tablet.dispatch(clearOpenArtworkId(artworkId));
  await syncDevices(tablet);
  expect(await tablet.readColors(artworkId)).toEqual([RED]);
});

test('a download that meets a full disk is repeated by the next run', async () => {
  await phone.addArtwork('Whale');
  jest.spyOn(tablet.services.crashReports, 'reportError').mockReturnValue();
  jest.spyOn(tablet.services.files, 'writeFile').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(syncDevices(phone, tablet)).rejects.toThrow('No space');
  await syncDevices(tablet);

  expect(tablet.listTitles()).toEqual(['Whale', 'Fox']);
});
