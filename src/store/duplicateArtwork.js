import { getArtworkDirectory, readOperationLog, refreshArtworkFiles } from '../engine/storage/artworkFiles';
import { getOperationLog } from '../engine/storage/OperationLog';
import { getPagePath } from '../engine/storage/pageFile';
import { addArtwork } from './artworksSlice';
import { createArtworkRecord } from './artworkThunks';

/** Copies an artwork, with its colors and undo history, under `title`. A failure rejects and leaves no files. */
export const duplicateArtwork =
  ({ id, source, status, templateId, characterId }, title) =>
  async (dispatch, getState, { services }) => {
    const { files } = services;
    const record = createArtworkRecord(getState(), { title, source, status, templateId, characterId });
    const directory = getArtworkDirectory(record.id);
    try {
      await files.copyFile(getPagePath(getArtworkDirectory(id)), getPagePath(directory));
      files.writeFile(getOperationLog(files, directory).path, await readOperationLog(services, id));
      dispatch(addArtwork({ ...record, ...(await refreshArtworkFiles(services, record.id)) }));
    } catch (error) {
      files.deletePath(directory);
      throw error;
    }
  };
