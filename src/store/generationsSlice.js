import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import { selectOwnerId } from './accountSlice';

/**
 * A generation that the user has not picked a variant from.
 * @typedef {object} PendingGeneration
 * @property {string} id The local id. `request.id` is the server's, and changes when a failed generation is retried.
 * @property {string} userId
 * @property {import('../api/schema').GenerationRequest} request
 * @property {string | null} inputImagePath
 * @property {string} title The title of the artwork that it creates.
 * @property {string} source The source of the artwork that it creates.
 * @property {{characterId?: string, storyId?: string, caption?: string} | null} destination
 * @property {'unsent' | import('../api/schema').GenerationStatus} status
 * @property {string[]} resultKeys
 * @property {string | null} errorCode
 * @property {string} createdAt
 */

const adapter = createEntityAdapter();

export const generationsSlice = createSlice({
  name: 'generations',
  initialState: adapter.getInitialState(),
  reducers: {
    addGeneration: adapter.addOne,
    updateGeneration: adapter.updateOne,
    removeGeneration: adapter.removeOne,
    applyGenerationResponse(state, { payload: { id, status, resultKeys, errorCode } }) {
      const generation = Object.values(state.entities).find(({ request }) => request.id === id);
      // A slow poll can arrive after the socket has delivered the final status.
      if (generation && !isFinished(generation)) Object.assign(generation, { status, resultKeys, errorCode });
    },
    /** The user picked `artworkId` from `generation`. Drafts, characters and stories respond to this action. */
    completeGeneration: {
      prepare: (payload) => ({ payload, meta: { updatedAt: dayjs().toISOString() } }),
      reducer: (state, { payload: { generation } }) => adapter.removeOne(state, generation.id),
    },
  },
});

export const { addGeneration, updateGeneration, removeGeneration, applyGenerationResponse, completeGeneration } =
  generationsSlice.actions;

/** Returns whether the server is working on the generation. */
export const isInProgress = ({ status }) => status === 'queued' || status === 'running';

/** Returns whether a request is sent on to the outside image service. */
export const usesImageService = ({ conversionMode = 'illustrate' }) => conversionMode === 'illustrate';

const isFinished = ({ status }) => status === 'succeeded' || status === 'failed';

/** @returns {PendingGeneration | undefined} */
export const selectGeneration = (state, id) => state.generations.entities[id];

/** Lists the current owner's pending generations, newest first. */
export const selectGenerations = createSelector(
  [(state) => state.generations, selectOwnerId],
  ({ ids, entities }, ownerId) =>
    ids
      .map((id) => entities[id])
      .filter((generation) => generation.userId === ownerId)
      .reverse(),
);
