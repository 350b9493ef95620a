import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { getDownloadErrorCode } from '../api/ApiError';
import { createTemplateArtwork } from '../store/templateThunks';
import { useErrorDialog } from './useErrorDialog';
import { useExclusiveCallback } from './useExclusiveCallback';
import { useProGate } from './useProGate';

/** Returns `openTemplate(template)`, which opens it in the Studio, after the Paywall if it is locked. */
export function useOpenTemplate() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requirePro = useProGate();
  const showError = useErrorDialog();

  return useExclusiveCallback(async (template) => {
    if (template.isPro && !(await requirePro('template'))) return;
    try {
      const artwork = await dispatch(createTemplateArtwork(template));
      navigation.navigate('Studio', { artworkId: artwork.id });
    } catch (error) {
      showError(getDownloadErrorCode(error));
    }
  });
}
