import { clearCharacterDraft } from './charactersSlice';
import { selectDoodleDraft, updateDoodleDraft } from './doodleDraftSlice';
import { replaceDraftPhoto } from './photoDraftSlice';
import { deleteUnusedPhotoFiles } from './photoDraftThunks';
import { updatePromptDraft } from './promptDraftSlice';
import { updateSceneDraft } from './storiesSlice';

/** Empties every unsent form. Drafts have no owner, so the phone's next user would see them. */
export const discardDrafts = () => (dispatch, getState) => {
  const { sketchNumber } = selectDoodleDraft(getState());
  dispatch(updateDoodleDraft({ sketchNumber: sketchNumber + 1, hint: '', generationId: null }));
  dispatch(updatePromptDraft({ prompt: '' }));
  dispatch(updateSceneDraft({ storyId: null, caption: '' }));
  dispatch(clearCharacterDraft());
  dispatch(replaceDraftPhoto(null));
  dispatch(deleteUnusedPhotoFiles());
};
