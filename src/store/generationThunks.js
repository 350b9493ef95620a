import dayjs from 'dayjs';

import { createGeneration, getResultPage, uploadImage } from '../api/generationsApi';
import { USAGE_QUERY_KEY } from '../api/useUsage';
import { GENERATION_RETENTION_DAYS } from '../constants/limits';
import { renderPagePreview } from '../engine/preview';
import { createId } from '../services/ids';
import { selectOwnerId } from './accountSlice';
import { createArtwork, deleteArtworks } from './artworkThunks';
import {
  addGeneration,
  applyGenerationResponse,
  completeGeneration,
  removeGeneration,
  selectGeneration,
  updateGeneration,
} from './generationsSlice';
import { receiveSubscription } from './subscriptionSlice';

const PREVIEW_LONG_EDGE_PX = 1024;
// These refusals prove that a cached Pro status is out of date.
const FREE_USER_ERROR_CODES = ['pro_required', 'daily_limit_reached'];
const UNSENT_FIELDS = { status: 'unsent', resultKeys: [], errorCode: null };

const getGenerationDirectory = (id) => `generations/${id}`;
const getImageType = (path) => (path.endsWith('.png') ? 'image/png' : 'image/jpeg');

/** Records a generation, with its own copy of the input image, before anything is sent. Resolves to its local id. */
export const prepareGeneration =
  ({ request, inputImagePath: sourcePath, title, source, destination = null }) =>
  async (dispatch, getState, { services }) => {
    const id = createId();
    const inputImagePath = sourcePath ? `${getGenerationDirectory(id)}/input.${sourcePath.split('.').at(-1)}` : null;
    if (sourcePath) await services.files.copyFile(sourcePath, inputImagePath);
    const userId = selectOwnerId(getState());
    const fields = { id, userId, inputImagePath, title, source, destination, createdAt: dayjs().toISOString() };
    dispatch(addGeneration({ ...fields, ...UNSENT_FIELDS, request: { ...request, id: createId() } }));
    return id;
  };

/** Stores the server's view of a generation. Each status change can reserve, count or release a creation. */
export const receiveGeneration =
  (response) =>
  (dispatch, getState, { queryClient }) => {
    dispatch(applyGenerationResponse(response));
    queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
  };

/** Marks a generation as failed with `errorCode`. `requestId` is the server's id. */
export const failGeneration = (requestId, errorCode) =>
  receiveGeneration({ id: requestId, status: 'failed', resultKeys: [], errorCode });

/**
 * Sends an unsent generation. A refusal fails it. Without a definite answer this rejects and the generation stays
 * unsent, so the next attempt repeats `request.id` and the server cannot count it twice.
 */
export const submitGeneration =
  (id, onUploadProgress) =>
  async (dispatch, getState, { services, apiClient }) => {
    const { request, inputImagePath } = selectGeneration(getState(), id);
    try {
      const filePart = inputImagePath && services.files.getUploadPart(inputImagePath, getImageType(inputImagePath));
      const inputImageKey = filePart && (await uploadImage(apiClient, filePart, onUploadProgress));
      dispatch(receiveGeneration(await createGeneration(apiClient, { ...request, inputImageKey })));
    } catch (error) {
      const isRefusal = (error.status >= 400 && error.status < 500) || error.code === 'capacity_reached';
      if (!isRefusal) throw error;
      if (FREE_USER_ERROR_CODES.includes(error.code))
        dispatch(receiveSubscription({ isPro: false, proExpiresAt: null }));
      dispatch(failGeneration(request.id, error.code));
    }
  };

/** Makes a failed generation unsent again, under a new server id. */
export const resetGeneration = (id) => (dispatch, getState) => {
  const { request } = selectGeneration(getState(), id);
  const changes = { ...UNSENT_FIELDS, request: { ...request, id: createId() }, createdAt: dayjs().toISOString() };
  dispatch(updateGeneration({ id, changes }));
};

/** Removes a pending generation with its input image and downloaded variants. */
export const discardGeneration =
  (id) =>
  (dispatch, getState, { services }) => {
    dispatch(removeGeneration(id));
    services.files.deletePath(getGenerationDirectory(id));
  };

/** Discards the generations whose results the server no longer keeps. */
export const discardExpiredGenerations = () => (dispatch, getState) =>
  Object.values(getState().generations.entities)
    .filter(({ createdAt }) => dayjs().diff(createdAt, 'day') >= GENERATION_RETENTION_DAYS)
    .forEach(({ id }) => dispatch(discardGeneration(id)));

/** Downloads one variant and renders its preview, unless both are stored. Resolves to `{pagePath, previewPath}`. */
export const loadVariant =
  ({ id, request, resultKeys }, variantIndex) =>
  async (dispatch, getState, { services, apiClient }) => {
    const { files } = services;
    const pathPrefix = `${getGenerationDirectory(id)}/variant-${variantIndex}`;
    const variant = { pagePath: `${pathPrefix}.json`, previewPath: `${pathPrefix}.png` };
    if (files.hasPath(variant.previewPath)) return variant;

    const page = await getResultPage(apiClient, resultKeys[variantIndex]);
    const preview = await renderPagePreview(services, page, {
      longEdge: PREVIEW_LONG_EDGE_PX,
      isColored: request.isColored,
    });
    files.writeFile(variant.pagePath, JSON.stringify(page));
    // The preview gets its final name last, so its presence proves that both files are complete.
    files.writeFile(`${pathPrefix}.partial`, preview);
    await files.moveFile(`${pathPrefix}.partial`, variant.previewPath);
    return variant;
  };

/**
 * Creates an artwork from each of `variants`, all or none, and ends the generation. The last variant is the user's pick,
 * and the promise resolves to its artwork id.
 */
export const saveVariants =
  (generation, variants) =>
  async (dispatch, getState, { services }) => {
    const { title, source, request, destination } = generation;
    const fields = { title, source, isColored: request.isColored, characterId: destination?.characterId ?? null };
    const artworkIds = [];
    try {
      for (const { pagePath } of variants) {
        const page = JSON.parse(await services.files.readText(pagePath));
        artworkIds.push((await dispatch(createArtwork({ page, ...fields }))).id);
      }
    } catch (error) {
      dispatch(deleteArtworks(artworkIds));
      throw error;
    }
    const artworkId = artworkIds.at(-1);
    dispatch(completeGeneration({ generation, artworkId }));
    services.files.deletePath(getGenerationDirectory(generation.id));
    return artworkId;
  };
