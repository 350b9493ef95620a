import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { selectRequestOutcome, setRequestOutcome } from '../store/permissionsSlice';
import { hasAccess, refreshPermission } from '../store/permissionThunks';
import { usePresentScreen } from './usePresentScreen';

/**
 * Returns `requestPermission(name)`, the only way to a system request. Without access it opens the Permission screen.
 * It resolves to `granted`, `declined`, or `alternative` when the user chose typing or the other photo source.
 */
export function usePermissionRequest() {
  const store = useStore();
  const presentScreen = usePresentScreen();

  return useCallback(
    async (name) => {
      const { status } = await store.dispatch(refreshPermission(name));
      if (hasAccess(status)) return 'granted';

      // The back gesture closes the screen without setting an outcome.
      store.dispatch(setRequestOutcome('declined'));
      await presentScreen('Permission', { name });
      return selectRequestOutcome(store.getState());
    },
    [store, presentScreen],
  );
}
