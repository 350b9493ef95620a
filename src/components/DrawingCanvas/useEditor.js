import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { openEditor } from '../../engine/Editor';
import { useServices } from '../../hooks/useServices';

const LOADING_STATE = { editor: null, error: null, rebuildProgress: null };

/**
 * Opens the artwork in `directory` and closes it on unmount. `editor` is null while loading and after an `error`, and
 * `rebuildProgress` runs from 0 to 1 only while a lost cache is rebuilt.
 */
export function useEditor(directory) {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    let isCurrent = true;
    const updateState = (changes) => isCurrent && setState({ ...LOADING_STATE, ...changes });
    const opening = openEditor(services, directory, {
      onProgress: (rebuildProgress) => updateState({ rebuildProgress }),
    }).then(
      (editor) => ({ editor }),
      (error) => ({ error }),
    );
    opening.then(updateState);

    return () => {
      isCurrent = false;
      setState(LOADING_STATE);
      opening.then(({ editor }) => editor?.close());
    };
  }, [services, directory, attemptCount]);

  const retryOpening = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...state, retryOpening };
}

/** @returns {import('../../engine/Editor').EditorStatus} */
export function useEditorStatus(editor) {
  return useSyncExternalStore(editor.subscribe, editor.getStatus);
}
