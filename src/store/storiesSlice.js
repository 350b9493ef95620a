import { createSelector } from '@reduxjs/toolkit';

import { MAX_BOOK_PAGE_COUNT } from '../constants/limits';
import { applyRecordEdit } from './applyRecordEdit';
import { removeArtworks } from './artworksSlice';
import { removeCharacters } from './charactersSlice';
import { createRecordSlice } from './createRecordSlice';
import { completeGeneration } from './generationsSlice';

/**
 * @typedef {object} Story Also has the fields of `createRecordFields`.
 * @property {string} title
 * @property {string[]} characterIds
 * @property {{artworkId: string, caption: string}[]} pages An artwork is on at most one page.
 */

const EMPTY_SCENE_DRAFT = { storyId: null, caption: '', style: 'cute', isColored: false };

function removeListItems(state, listName, isRemoved, removedAt) {
  for (const story of Object.values(state.entities)) {
    const keptItems = story[listName].filter((item) => !isRemoved(item));
    if (keptItems.length < story[listName].length) applyRecordEdit(story, { [listName]: keptItems }, removedAt);
  }
}

function removeDeletedPages(state, { payload: artworkIds, meta }) {
  removeListItems(state, 'pages', (page) => artworkIds.includes(page.artworkId), meta.removedAt);
}

function removeDeletedCharacters(state, { payload: characterIds, meta }) {
  removeListItems(state, 'characterIds', (id) => characterIds.includes(id), meta.removedAt);
}

/** A character's sheet adds that character. A scene or photo adds a page, and the scene's characters. */
function applyGenerationResult(state, { payload: { generation, artworkId }, meta }) {
  const { storyId, characterId, characterIds = [], caption = '' } = generation.destination ?? {};
  const story = state.entities[storyId];
  if (!story) return;

  const addedIds = characterId ? [characterId] : characterIds;
  applyRecordEdit(story, { characterIds: [...new Set([...story.characterIds, ...addedIds])] }, meta.updatedAt);
  if (!characterId && story.pages.length < MAX_BOOK_PAGE_COUNT) story.pages.push({ artworkId, caption });
  if (state.sceneDraft.caption.trim() === caption) state.sceneDraft.caption = '';
}

/** `selectStories` lists the current owner's stories, most recently edited first. */
export const {
  slice: storiesSlice,
  selectRecord: selectStory,
  selectRecords: selectStories,
} = createRecordSlice({
  name: 'stories',
  // The Scene screen's form, which survives going offline, the Paywall and a restart.
  initialState: { sceneDraft: EMPTY_SCENE_DRAFT },
  reducers: {
    updateSceneDraft(state, { payload: changes }) {
      Object.assign(state.sceneDraft, changes);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(removeArtworks, removeDeletedPages)
      .addCase(removeCharacters, removeDeletedCharacters)
      .addCase(completeGeneration, applyGenerationResult),
});

export const {
  addRecord: addStory,
  editRecord: editStory,
  removeRecords: removeStories,
  updateSceneDraft,
} = storiesSlice.actions;

export const selectSceneDraft = (state) => state.stories.sceneDraft;

/** Lists a story's pages as `{artworkId, caption, artwork}`, without those whose artwork is not on this phone. */
export const selectStoryPages = createSelector([selectStory, (state) => state.artworks.entities], (story, artworks) =>
  (story?.pages ?? []).map((page) => ({ ...page, artwork: artworks[page.artworkId] })).filter((page) => page.artwork),
);

/** Lists a story's characters, without those that are not on this phone. */
export const selectStoryCharacters = createSelector(
  [selectStory, (state) => state.characters.entities],
  (story, characters) => (story?.characterIds ?? []).map((id) => characters[id]).filter(Boolean),
);
