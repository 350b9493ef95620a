import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { buildScenePrompt } from '../../constants/characterText';
import { MAX_CAPTION_LENGTH, MIN_PROMPT_LENGTH } from '../../constants/limits';
import { createTextSchema, createTitle } from '../../constants/validation';
import { renderCharacterSheets } from '../../engine/characterSheets';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorDialog } from '../../hooks/useErrorDialog';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useServices } from '../../hooks/useServices';
import { useStartGeneration } from '../../hooks/useStartGeneration';
import { selectSceneDraft, updateSceneDraft } from '../../store/storiesSlice';

const SHEETS_PATH = 'character-sheets.png';

const captionSchema = createTextSchema({
  minLength: MIN_PROMPT_LENGTH,
  maxLength: MAX_CAPTION_LENGTH,
  tooShortKey: 'stories:scene.required',
});
const resolver = zodResolver(z.object({ caption: captionSchema }));

/** Holds the Scene screen's form and saves each change to the draft. The text is both the prompt and the caption. */
export function useSceneForm(storyId, characters) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const showError = useErrorDialog();
  const startGeneration = useStartGeneration();
  const draft = useSelector(selectSceneDraft);
  const { style, isColored } = draft;
  const { control, formState, handleSubmit } = useDraftForm(
    { defaultValues: { caption: draft.storyId === storyId ? draft.caption : '' }, resolver },
    ({ caption }) => updateSceneDraft({ storyId, caption }),
  );

  async function writeSheetsFile() {
    const artworkIds = characters.map((character) => character.sheetArtworkId);
    services.files.writeFile(SHEETS_PATH, await renderCharacterSheets(services, artworkIds, { isColored }));
    return SHEETS_PATH;
  }

  const generateScene = useExclusiveCallback(async ({ caption }) => {
    Keyboard.dismiss();
    try {
      const inputImagePath = characters.length > 0 ? await writeSheetsFile() : null;
      if (!navigation.isFocused()) return;
      await startGeneration({
        request: {
          kind: 'scene',
          prompt: buildScenePrompt(caption, characters),
          style,
          pageLayout: 'square',
          isColored,
        },
        title: createTitle(caption),
        source: characters.length > 0 ? 'character' : 'text',
        inputImagePath,
        destination: { storyId, caption, characterIds: characters.map(({ id }) => id) },
      });
    } catch {
      showError('storage_full');
    } finally {
      services.files.deletePath(SHEETS_PATH);
    }
  });

  return {
    control,
    style,
    isColored,
    isSubmitting: formState.isSubmitting,
    updateOptions: (changes) => dispatch(updateSceneDraft(changes)),
    submitScene: handleSubmit(generateScene),
  };
}
