import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import {
  clearOpenArtworkId,
  editArtwork,
  selectArtwork,
  setOpenArtworkId,
  updateArtwork,
} from '../../store/artworksSlice';
import { deleteArtworks } from '../../store/artworkThunks';

/**
 * Marks the artwork as open, which keeps sync from replacing its files. A template that was opened and never changed
 * is deleted on leaving.
 */
export function useOpenArtwork(id) {
  const store = useStore();
  useEffect(() => {
    store.dispatch(setOpenArtworkId(id));
    return () => {
      if (selectArtwork(store.getState(), id)?.isProvisional) store.dispatch(deleteArtworks([id]));
      store.dispatch(clearOpenArtworkId(id));
    };
  }, [store, id]);
}

/** Keeps the artwork's record and thumbnail in step with the editor, which itself logs every change at once. */
export function useArtworkAutosave(editor, id) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { crashReports } = useServices();

  useEffect(() => {
    let seenChangeCount = editor.getStatus().changeCount;
    let isSummaryStale = false;

    function recordEdit() {
      dispatch(editArtwork({ id, changes: { operationCount: editor.getStatus().operationCount } }));
    }

    function handleEditorChange() {
      if (editor.getStatus().changeCount === seenChangeCount) return;
      seenChangeCount = editor.getStatus().changeCount;
      if (!isSummaryStale) recordEdit();
      isSummaryStale = true;
    }

    async function saveSummary() {
      if (!isSummaryStale) return;
      isSummaryStale = false;
      recordEdit();
      try {
        dispatch(updateArtwork({ id, changes: await editor.saveSummary() }));
      } catch (error) {
        // Only the thumbnail and the progress are behind, and the next save replaces them.
        isSummaryStale = true;
        crashReports.reportError(error);
      }
    }

    const unsubscribeFromEditor = editor.subscribe(handleEditorChange);
    const unsubscribeFromBlur = navigation.addListener('blur', saveSummary);
    const appStateSubscription = AppState.addEventListener('change', saveSummary);

    return () => {
      unsubscribeFromEditor();
      unsubscribeFromBlur();
      appStateSubscription.remove();
      saveSummary();
    };
  }, [editor, id, dispatch, navigation, crashReports]);
}
