import { useStore } from 'react-redux';

import { AiNoticeDialog } from '../components/dialogs/AiNoticeDialog';
import { selectHasAiConsent, setAiConsent } from '../store/preferencesSlice';
import { useDialog } from './useDialog';

/** Returns a function that resolves to whether the user consents, and shows the AI notice if they have not yet. */
export function useAiConsent() {
  const store = useStore();
  const openDialog = useDialog();
  return async function requestAiConsent() {
    if (selectHasAiConsent(store.getState())) return true;
    const hasAgreed = Boolean(await openDialog(AiNoticeDialog));
    store.dispatch(setAiConsent(hasAgreed));
    return hasAgreed;
  };
}
