import { t } from 'i18next';

import { MAX_BOOK_PAGE_COUNT } from '../constants/limits';
import { createRecordFields } from './createRecordSlice';
import { updateGeneration } from './generationsSlice';
import { addStory, editStory, removeStories, selectStory } from './storiesSlice';

const selectStoryGenerations = (state, storyId) =>
  Object.values(state.generations.entities).filter(({ destination }) => destination?.storyId === storyId);

const selectAbandonedStoryIds = (state) =>
  state.stories.ids.filter((id) => selectStory(state, id).isProvisional && !selectStoryGenerations(state, id).length);

/** Creates a story, optionally about `character`, and returns its record. It is not listed until its first edit. */
export const createStory = (character) => (dispatch, getState) => {
  dispatch(removeStories(selectAbandonedStoryIds(getState())));
  const story = {
    ...createRecordFields(getState()),
    title: character ? t('stories:characterTitle', { name: character.name }) : t('stories:defaultTitle'),
    characterIds: character ? [character.id] : [],
    pages: [],
    isProvisional: true,
  };
  return dispatch(addStory(story)).payload;
};

/** Copies a story under `title`. Both stories show the same artworks. */
export const duplicateStory =
  ({ characterIds, pages }, title) =>
  (dispatch, getState) =>
    dispatch(addStory({ ...createRecordFields(getState()), title, characterIds, pages }));

/** Deletes stories and keeps their artworks. A pending generation for one of them continues without it. */
export const deleteStories = (storyIds) => (dispatch, getState) => {
  for (const { id, destination } of storyIds.flatMap((storyId) => selectStoryGenerations(getState(), storyId))) {
    dispatch(updateGeneration({ id, changes: { destination: { ...destination, storyId: null } } }));
  }
  dispatch(removeStories(storyIds));
};

/** Adds those of `characterIds` that the story does not have yet, unless sync has deleted the story. */
export const addStoryCharacters = (id, characterIds) => (dispatch, getState) => {
  const story = selectStory(getState(), id);
  if (!story) return;
  const uniqueIds = new Set([...story.characterIds, ...characterIds]);
  dispatch(editStory({ id, changes: { characterIds: [...uniqueIds] } }));
};

const editPages = (id, transformPages) => (dispatch, getState) =>
  dispatch(editStory({ id, changes: { pages: transformPages(selectStory(getState(), id).pages) } }));

/** Returns how many more pages `story` can take. */
export const getRemainingPageCount = (story) => MAX_BOOK_PAGE_COUNT - story.pages.length;

/** Appends a page without a caption for each of `artworkIds`. */
export const addStoryPages = (storyId, artworkIds) =>
  editPages(storyId, (pages) => [...pages, ...artworkIds.map((artworkId) => ({ artworkId, caption: '' }))]);

/** Replaces the caption of the page that shows `artworkId`. */
export const setStoryCaption = (storyId, artworkId, caption) =>
  editPages(storyId, (pages) => pages.map((page) => (page.artworkId === artworkId ? { artworkId, caption } : page)));

/** Removes the page that shows `artworkId` and keeps the artwork. */
export const removeStoryPage = (storyId, artworkId) =>
  editPages(storyId, (pages) => pages.filter((page) => page.artworkId !== artworkId));

/** Moves the page of `artworkId` to the index that the page of `targetArtworkId` has now. */
export const moveStoryPage = (storyId, artworkId, targetArtworkId) =>
  editPages(storyId, (pages) => {
    const findPageIndex = (id) => pages.findIndex((page) => page.artworkId === id);
    const reorderedPages = [...pages];
    const [movedPage] = reorderedPages.splice(findPageIndex(artworkId), 1);
    reorderedPages.splice(findPageIndex(targetArtworkId), 0, movedPage);
    return reorderedPages;
  });
