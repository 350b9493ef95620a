import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { useErrorDialog } from '../../hooks/useErrorDialog';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useNavigationSnapshot } from '../../hooks/useNavigationSnapshot';
import { usePermission } from '../../hooks/usePermissionStatus';
import { useServices } from '../../hooks/useServices';
import { setRequestOutcome } from '../../store/permissionsSlice';
import { acceptPermission, hasAccess } from '../../store/permissionThunks';

/** Returns the state and actions of the Permission screen, which closes itself once access exists. */
export function usePermissionState(name) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showError = useErrorDialog();
  const { permissions, crashReports } = useServices();
  const { saveSnapshot, deleteSnapshot } = useNavigationSnapshot();
  const { status, needsSystemRequest, refreshStatus } = usePermission(name);
  const [isAskingAgain, setIsAskingAgain] = useState(false);
  const isInSettings = useRef(false);

  // The step stays as it was while the screen animates out.
  const [step, setStep] = useState(null);
  const promptStep = needsSystemRequest ? 'prePrompt' : 'consent';
  const nextStep = status === 'undetermined' || isAskingAgain ? promptStep : 'denied';
  if (status !== null && !hasAccess(status) && step !== nextStep) setStep(nextStep);

  // App Review rejects a pre-prompt that can be left without reaching the system request.
  const isDismissible = Platform.OS !== 'ios' || step !== 'prePrompt';
  useEffect(() => navigation.setOptions({ gestureEnabled: isDismissible }), [navigation, isDismissible]);

  const closeScreen = useCallback(
    (outcome) => {
      if (!navigation.isFocused()) return;
      deleteSnapshot();
      dispatch(setRequestOutcome(outcome));
      navigation.goBack();
    },
    [dispatch, navigation, deleteSnapshot],
  );

  useEffect(() => {
    if (hasAccess(status)) closeScreen('granted');
  }, [status, closeScreen]);

  const requestAccess = useExclusiveCallback(async () => {
    try {
      await dispatch(acceptPermission(name));
      await refreshStatus();
      setIsAskingAgain(false);
    } catch (error) {
      crashReports.reportError(error);
      closeScreen('declined');
      showError('unknown');
    }
  });

  useForegroundEffect(() => {
    if (!isInSettings.current) return;
    isInSettings.current = false;
    deleteSnapshot();
    // After "Ask every time" Android still reports `blocked` until the next request. A blocked request shows nothing.
    if (Platform.OS === 'android' && status === 'blocked') requestAccess();
  });

  function openSettings() {
    isInSettings.current = true;
    saveSnapshot();
    permissions.openSettings();
  }

  const askAgain = status === 'denied' ? () => setIsAskingAgain(true) : null;
  return { step, isDismissible, requestAccess, askAgain, openSettings, closeScreen };
}
