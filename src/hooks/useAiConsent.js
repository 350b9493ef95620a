import { useStore } from 'react-redux';

import { AiNoticeDialog } from '../components/dialogs/AiNoticeDialog';
import { usesImageService } from '../store/generationsSlice';
import { selectHasAiConsent, setAiConsent } from '../store/preferencesSlice';
import { useDialog } from './useDialog';

/** Returns a function that resolves to whether a generation `request` may be sent, after the AI notice if it needs one. */
export function useAiConsent() {
  const store = useStore();
  const openDialog = useDialog();
  return async function requestAiConsent(request = {}) {
    if (!usesImageService(request) || selectHasAiConsent(store.getState())) return true;
    const hasAgreed = Boolean(await openDialog(AiNoticeDialog));
    store.dispatch(setAiConsent(hasAgreed));
    return hasAgreed;
  };
}
