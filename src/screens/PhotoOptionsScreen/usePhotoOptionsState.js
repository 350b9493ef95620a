import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useProGate } from '../../hooks/useProGate';
import { useStartGeneration } from '../../hooks/useStartGeneration';
import { selectPhotoDraft, updatePhotoDraft } from '../../store/photoDraftSlice';

/** Returns the state and actions of the PhotoOptions screen. `overrides` replaces options of `startGeneration`. */
export function usePhotoOptionsState(overrides = {}) {
  const { t } = useTranslation('photo');
  const dispatch = useDispatch();
  const requirePro = useProGate();
  const startGeneration = useStartGeneration();
  const draft = useSelector(selectPhotoDraft);

  // The server traces and scans only the kind `photo`.
  const canChooseMode = (overrides.request?.kind ?? 'photo') === 'photo';
  const conversionMode = canChooseMode ? draft.conversionMode : 'illustrate';
  const updateDraft = (changes) => dispatch(updatePhotoDraft(changes));

  async function generatePages() {
    // Pro can expire while a draft waits.
    if (!(await requirePro('photo'))) return;

    const { croppedPhoto, style, isColored } = draft;
    const generationId = await startGeneration({
      title: t('artworkTitle', { context: conversionMode, date: dayjs().format('MMM D') }),
      source: 'photo',
      ...overrides,
      request: {
        kind: 'photo',
        pageLayout: croppedPhoto.pageLayout,
        ...overrides.request,
        conversionMode,
        style,
        isColored,
      },
      inputImagePath: croppedPhoto.path,
    });
    if (generationId) updateDraft({ generationId });
  }

  return { ...draft, conversionMode, canChooseMode, updateDraft, generatePages };
}
