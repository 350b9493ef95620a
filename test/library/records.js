import { twoRegionPage } from '../engine/fixtures';
import { getArtworkDirectory } from '../../src/engine/storage/artworkFiles';
import { getPagePath, writePageFile } from '../../src/engine/storage/pageFile';
import { addArtwork } from '../../src/store/artworksSlice';
import { createArtworkRecord } from '../../src/store/artworkThunks';
import { addCharacter } from '../../src/store/charactersSlice';
import { createCharacterRecord } from '../../src/store/characterThunks';
import { createRecordFields } from '../../src/store/createRecordSlice';
import { addStory } from '../../src/store/storiesSlice';

export const PAST_TIME = '2020-01-01T00:00:00.000Z';

/** Stores a blank artwork without rendering its thumbnail, and returns its record. */
export function seedArtwork({ store, services }, fields) {
  const record = createArtworkRecord(store.getState(), { title: 'Fox', source: 'text', progress: 0, ...fields });
  const directory = getArtworkDirectory(record.id);
  writePageFile(services.files, directory, twoRegionPage);
  const summary = {
    lineArtUri: getPagePath(directory),
    colorLayerUri: null,
    thumbnailUri: `${directory}/thumbnail-${Date.now()}.png`,
    operationCount: 0,
    width: twoRegionPage.width,
    height: twoRegionPage.height,
  };
  return store.dispatch(addArtwork({ ...record, ...summary })).payload;
}

/** Stores a character that was last edited at `PAST_TIME`, and returns its record. */
export function seedCharacter({ store }, fields) {
  const record = createCharacterRecord(store.getState(), { name: 'Pip', traits: [], description: 'A cat.', ...fields });
  return store.dispatch(addCharacter({ ...record, updatedAt: PAST_TIME })).payload;
}

/** Stores a story that was last edited at `PAST_TIME`, with a page for each of `artworks`, and returns its record. */
export function seedStory({ store }, { artworks = [], ...fields } = {}) {
  const pages = artworks.map(({ id, title }) => ({ artworkId: id, caption: `About ${title}` }));
  const record = { ...createRecordFields(store.getState()), title: 'Bedtime', characterIds: [], pages, ...fields };
  return store.dispatch(addStory({ ...record, updatedAt: PAST_TIME })).payload;
}
