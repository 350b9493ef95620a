import dayjs from 'dayjs';

import { getCropRegion } from '../engine/photo/cropGeometry';
import { flattenImage } from '../engine/photo/flattenImage';
import { createId } from '../services/ids';
import { replaceDraftPhoto, selectDraftPhoto, selectPhotoDraft, updatePhotoDraft } from './photoDraftSlice';

const DRAFT_DIRECTORY = 'photo-draft';
const DRAFT_LIFETIME_HOURS = 24;
const WORKING_COPY_MAX_EDGE_PX = 3072;
const UPLOAD_MAX_EDGE_PX = 2048;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif', 'image/avif', 'image/tiff'];

/** A failed import or crop. `code` is `photo_unreadable` or `storage_full`. */
class PhotoError extends Error {
  constructor(code, cause) {
    super(`Photo processing failed with code ${code}`, { cause });
    this.name = 'PhotoError';
    this.code = code;
  }
}

const rejectAs = (code) => (cause) => Promise.reject(new PhotoError(code, cause));

/** Moves a temporary file of the photo editor into the draft directory, as a JPEG. */
async function storeImage(files, { uri, width, height }, { hasTransparency = false } = {}) {
  const path = `${DRAFT_DIRECTORY}/${createId()}.jpg`;
  try {
    await files.importFile(uri, path);
    if (hasTransparency) files.writeFile(path, flattenImage(await files.readBytes(path)));
    return { path, width, height };
  } catch (error) {
    throw new PhotoError('storage_full', error);
  } finally {
    files.deleteUri(uri);
  }
}

/** Deletes each file in the draft directory that the draft does not refer to. */
export const deleteUnusedPhotoFiles =
  () =>
  (dispatch, getState, { services: { files } }) => {
    const { photo, croppedPhoto } = selectPhotoDraft(getState());
    files
      .listNames(DRAFT_DIRECTORY)
      .map((name) => `${DRAFT_DIRECTORY}/${name}`)
      .filter((path) => path !== photo?.path && path !== croppedPhoto?.path)
      .forEach((path) => files.deletePath(path));
  };

/** Makes an upright JPEG copy of a picked photo the draft, and deletes the picker's copy with its metadata. */
export const importPhoto =
  ({ uri, mimeType }) =>
  async (dispatch, getState, { services: { files, photoEditor } }) => {
    const hasTransparency = TRANSPARENT_MIME_TYPES.includes(mimeType);
    // Flattening blocks the JavaScript thread, so it gets the smaller size.
    const options = hasTransparency
      ? { format: 'png', maxEdgePx: UPLOAD_MAX_EDGE_PX }
      : { format: 'jpeg', maxEdgePx: WORKING_COPY_MAX_EDGE_PX };
    try {
      const image = await photoEditor.convertPhoto(uri, options).catch(rejectAs('photo_unreadable'));
      const photo = await storeImage(files, image, { hasTransparency });
      dispatch(replaceDraftPhoto({ ...photo, importedAt: dayjs().toISOString() }));
    } finally {
      files.deleteUri(uri);
      dispatch(deleteUnusedPhotoFiles());
    }
  };

/** Cuts `crop` out of the draft's photo, at the size for upload. */
export const cropDraftPhoto =
  (crop, pageLayout) =>
  async (dispatch, getState, { services: { files, photoEditor } }) => {
    const photo = selectDraftPhoto(getState());
    const options = { ...getCropRegion(photo, crop), maxEdgePx: UPLOAD_MAX_EDGE_PX };
    const image = await photoEditor.cropPhoto(files.getUri(photo.path), options).catch(rejectAs('photo_unreadable'));
    dispatch(updatePhotoDraft({ croppedPhoto: { ...(await storeImage(files, image)), pageLayout } }));
    dispatch(deleteUnusedPhotoFiles());
  };

/** Discards a draft that is a day old or has lost its file. */
export const discardStalePhotoDraft =
  () =>
  (dispatch, getState, { services: { files } }) => {
    const photo = selectDraftPhoto(getState());
    if (!photo) return;
    const isExpired = dayjs().diff(photo.importedAt, 'hour') >= DRAFT_LIFETIME_HOURS;
    if (isExpired || !files.hasPath(photo.path)) dispatch(replaceDraftPhoto(null));
  };
