import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { createTitle, promptSchema } from '../../constants/validation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIsPro } from '../../hooks/useIsPro';
import { useStartGeneration } from '../../hooks/useStartGeneration';
import { selectPromptDraft, updatePromptDraft } from '../../store/promptDraftSlice';

const resolver = zodResolver(z.object({ prompt: promptSchema }));

/** Holds the Prompt screen's form and saves each change to the persisted draft. */
export function usePromptForm() {
  const dispatch = useDispatch();
  const { prompt, ...savedOptions } = useSelector(selectPromptDraft);
  const [source, setSource] = useState('text');
  const startGeneration = useStartGeneration();
  const { control, getValues, handleSubmit, setValue } = useDraftForm(
    { defaultValues: { prompt }, resolver },
    updatePromptDraft,
  );

  // The draft can still hold the sticker layout after a subscription has expired.
  const isLayoutLocked = !useIsPro() && savedOptions.pageLayout === 'sticker';
  const options = isLayoutLocked ? { ...savedOptions, pageLayout: 'square' } : savedOptions;

  const setPrompt = (text) => setValue('prompt', text, { shouldValidate: true });

  return {
    control,
    prompt,
    options,
    setPrompt,
    appendTranscript(transcript) {
      setSource('voice');
      setPrompt(`${getValues('prompt').trim()} ${transcript}`.trim());
    },
    updateOptions: (changes) => dispatch(updatePromptDraft(changes)),
    submitPrompt: handleSubmit((values) => {
      Keyboard.dismiss();
      const request = { kind: 'text', prompt: values.prompt, ...options };
      return startGeneration({ request, title: createTitle(values.prompt), source });
    }),
  };
}
