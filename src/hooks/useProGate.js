import { useStore } from 'react-redux';

import { selectIsPro } from '../store/subscriptionSlice';
import { usePresentScreen } from './usePresentScreen';

/**
 * Returns `requirePro(feature)`, which resolves to whether the user has Pro, after showing a free user the Paywall.
 * `feature` is `general`, `dailyLimit`, `photo`, `template`, `sticker`, `card`, `book` or `highResolution`.
 */
export function useProGate() {
  const store = useStore();
  const presentScreen = usePresentScreen();

  return async function requirePro(feature) {
    if (!selectIsPro(store.getState())) await presentScreen('Paywall', { feature });
    return selectIsPro(store.getState());
  };
}
