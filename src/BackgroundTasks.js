import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAccountSync } from './hooks/useAccountSync';
import { useArtworkRecovery } from './hooks/useArtworkRecovery';
import { useInterruptedFlowRecovery } from './hooks/useInterruptedFlowRecovery';
import { useTrackingRefresh } from './hooks/usePermissionStatus';
import { useServices } from './hooks/useServices';
import { useSubscriptionRefresh } from './hooks/useSubscriptionRefresh';
import { discardExpiredGenerations } from './store/generationThunks';

/** Runs the work that belongs to no screen. Renders nothing. */
export function BackgroundTasks() {
  const dispatch = useDispatch();
  const { network } = useServices();

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    dispatch(discardExpiredGenerations());
  }, [dispatch]);

  useArtworkRecovery();
  useSubscriptionRefresh();
  useTrackingRefresh();
  useAccountSync();
  useInterruptedFlowRecovery();
  return null;
}
