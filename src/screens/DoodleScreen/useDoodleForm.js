import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { MAX_PROMPT_LENGTH } from '../../constants/limits';
import { createTextSchema, createTitle } from '../../constants/validation';
import { hasVisibleLines, writeSketchImage } from '../../engine/sketch';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorDialog } from '../../hooks/useErrorDialog';
import { useServices } from '../../hooks/useServices';
import { useStartGeneration } from '../../hooks/useStartGeneration';
import { selectDoodleDraft, updateDoodleDraft } from '../../store/doodleDraftSlice';

const resolver = zodResolver(z.object({ hint: createTextSchema({ minLength: 0, maxLength: MAX_PROMPT_LENGTH }) }));

/** Returns whether the sketch shows a line. It is checked again whenever `changeCount` changes. */
export function useHasLines(editor, changeCount) {
  const [hasLines, setHasLines] = useState(!editor.getStatus().isBlank);
  useEffect(() => {
    // The editor rejects once it has closed, when the result no longer matters.
    hasVisibleLines(editor).then(setHasLines, () => {});
  }, [editor, changeCount]);
  return hasLines;
}

/** Holds the hint and the options, and sends the sketch. `submittingMode` is the conversion mode being sent, or null. */
export function useDoodleForm(editor) {
  const { t } = useTranslation('doodle');
  const dispatch = useDispatch();
  const { files } = useServices();
  const showError = useErrorDialog();
  const startGeneration = useStartGeneration();
  const { hint, style, isColored } = useSelector(selectDoodleDraft);
  const { control, handleSubmit } = useDraftForm({ defaultValues: { hint }, resolver }, updateDoodleDraft);
  const [submittingMode, setSubmittingMode] = useState(null);

  async function sendSketch(prompt, conversionMode) {
    Keyboard.dismiss();
    setSubmittingMode(conversionMode);
    try {
      const imageServiceOptions = conversionMode === 'illustrate' ? { prompt, style, isColored } : {};
      const generationId = await startGeneration({
        request: { kind: 'doodle', conversionMode, ...imageServiceOptions },
        title: createTitle(prompt || t('defaultTitle')),
        source: 'doodle',
        inputImagePath: await writeSketchImage(files, editor),
      });
      dispatch(updateDoodleDraft({ generationId }));
    } catch {
      showError('storage_full');
    }
    setSubmittingMode(null);
  }

  return {
    control,
    style,
    isColored,
    submittingMode,
    updateDraft: (changes) => dispatch(updateDoodleDraft(changes)),
    submitSketch: (conversionMode) => handleSubmit((values) => sendSketch(values.hint, conversionMode))(),
  };
}
