import { t } from 'i18next';

import {
  ARTWORKS_DIRECTORY,
  createArtworkFiles,
  getArtworkDirectory,
  refreshArtworkFiles,
} from '../engine/storage/artworkFiles';
import {
  addArtwork,
  clearOpenArtworkId,
  editArtwork,
  removeArtworks,
  selectArtwork,
  updateArtwork,
} from './artworksSlice';
import { createRecordFields } from './createRecordSlice';

/** Returns a new draft record without its file fields. */
export const createArtworkRecord = (state, fields) => ({
  ...createRecordFields(state),
  status: 'draft',
  templateId: null,
  characterId: null,
  cloudKey: null,
  ...fields,
});

/** Stores `page` as a new draft and resolves to its record. `fields` holds at least `title` and `source`. */
export const createArtwork =
  ({ page, isColored = false, ...fields }) =>
  async (dispatch, getState, { services }) => {
    const record = createArtworkRecord(getState(), fields);
    const fileFields = await createArtworkFiles(services, { artworkId: record.id, page, isColored });
    return dispatch(addArtwork({ ...record, ...fileFields })).payload;
  };

/** Deletes artworks with their files. Stories and characters drop their references on `removeArtworks`. */
export const deleteArtworks =
  (artworkIds) =>
  (dispatch, getState, { services }) => {
    dispatch(removeArtworks(artworkIds));
    artworkIds.forEach((artworkId) => services.files.deletePath(getArtworkDirectory(artworkId)));
  };

const recoverArtwork =
  (id) =>
  async (dispatch, getState, { services }) => {
    const fileFields = await refreshArtworkFiles(services, id);
    const artwork = selectArtwork(getState(), id);
    if (!artwork) {
      const title = t('common:recoveredTitle');
      dispatch(addArtwork(createArtworkRecord(getState(), { id, title, source: 'text', ...fileFields })));
    } else if (artwork.isProvisional && fileFields.operationCount === 0) {
      dispatch(deleteArtworks([id]));
    } else {
      // Marking an unchanged artwork as edited would make sync see a conflict.
      const isEdited = artwork.operationCount !== fileFields.operationCount;
      const update = { id, changes: fileFields };
      dispatch(isEdited ? editArtwork(update) : updateArtwork(update));
    }
  };

/**
 * Reconciles metadata with the files at launch: the artwork that was open when the app was killed is refreshed, and a
 * directory without metadata becomes a draft.
 */
export const recoverArtworks =
  () =>
  async (dispatch, getState, { services }) => {
    const { entities, openArtworkId, openCount } = getState().artworks;
    const artworkIds = services.files
      .listNames(ARTWORKS_DIRECTORY)
      .filter((id) => !entities[id] || entities[id].isProvisional || id === openArtworkId);
    for (const id of artworkIds) {
      await dispatch(recoverArtwork(id)).catch((error) => services.crashReports.reportError(error));
    }
    const wasReopened = getState().artworks.openCount !== openCount;
    if (!wasReopened) dispatch(clearOpenArtworkId(openArtworkId));
  };
