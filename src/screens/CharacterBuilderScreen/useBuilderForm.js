import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { z } from 'zod';

import { MAX_DETAILS_LENGTH, profileSchema } from '../../constants/characters';
import { createProfile } from '../../constants/characterText';
import { createTextSchema } from '../../constants/validation';
import { useBackButton } from '../../hooks/useBackButton';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSheetGeneration } from '../../hooks/useSheetGeneration';
import {
  addCharacter,
  clearCharacterDraft,
  selectCharacterDraft,
  updateCharacterDraft,
} from '../../store/charactersSlice';
import { createCharacterRecord } from '../../store/characterThunks';
import { addStoryCharacters } from '../../store/storyThunks';

/** The builder's steps in order, each with the form field that must be valid before the next. */
export const STEPS = [
  { key: 'species', tint: 'violet', fieldName: 'species' },
  { key: 'appearance', tint: 'yellow', fieldName: 'details' },
  { key: 'traits', tint: 'blue', fieldName: 'traits' },
  { key: 'name', tint: 'coral', fieldName: 'name' },
];

const resolver = zodResolver(
  z
    .looseObject({
      name: profileSchema.shape.name,
      details: createTextSchema({ minLength: 0, maxLength: MAX_DETAILS_LENGTH }),
    })
    .refine(({ species, details }) => species !== 'custom' || details !== '', {
      path: ['details'],
      message: 'characters:description.required',
    }),
);

// The store freezes what it receives, so it must not share an array with the form.
const updateDraftWithCopy = (values) =>
  updateCharacterDraft({ ...values, accessories: [...values.accessories], traits: [...values.traits] });

/** Holds the builder's step and form, and saves each change to the draft. The character joins the story of `storyId`. */
export function useBuilderForm(storyId) {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const generateSheet = useSheetGeneration();
  const [stepIndex, setStepIndex] = useState(0);
  const { clearErrors, control, handleSubmit, trigger } = useDraftForm(
    { defaultValues: selectCharacterDraft(getState()), mode: 'onChange', resolver },
    updateDraftWithCopy,
  );

  function showPreviousStep() {
    clearErrors();
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else navigation.goBack();
  }

  useBackButton(stepIndex > 0, showPreviousStep);

  return {
    control,
    draft: useWatch({ control }),
    stepIndex,
    showPreviousStep,
    async showNextStep() {
      if (await trigger(STEPS[stepIndex].fieldName)) setStepIndex(stepIndex + 1);
    },
    drawCharacter: handleSubmit((draft) => {
      const newCharacter = createCharacterRecord(getState(), createProfile(draft));
      const destination = { characterId: newCharacter.id, newCharacter, storyId };
      return generateSheet(newCharacter, {
        destination,
        usesPhoto: draft.species === 'photo',
        isColored: draft.isColored,
      });
    }),
    saveWithoutSheet: handleSubmit((draft) => {
      // A double tap arrives after the screen has lost focus.
      if (!navigation.isFocused()) return;
      const character = createCharacterRecord(getState(), createProfile(draft));
      dispatch(addCharacter(character));
      dispatch(clearCharacterDraft());
      if (storyId) {
        dispatch(addStoryCharacters(storyId, [character.id]));
        navigation.goBack();
      } else {
        navigation.replace('Character', { characterId: character.id });
      }
    }),
  };
}
