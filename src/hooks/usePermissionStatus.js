import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectHasConsent } from '../store/permissionsSlice';
import { refreshPermission } from '../store/permissionThunks';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Returns `{status, needsSystemRequest, refreshStatus}`. `status` is null until the first read, and is read again when
 * the consent changes or the app returns to the foreground.
 */
export function usePermission(name) {
  const dispatch = useDispatch();
  const hasConsent = useSelector((state) => selectHasConsent(state, name));
  const [permission, setPermission] = useState({ status: null, needsSystemRequest: false });
  const refreshStatus = useCallback(() => dispatch(refreshPermission(name)).then(setPermission), [dispatch, name]);

  useEffect(() => {
    refreshStatus();
  }, [refreshStatus, hasConsent]);
  useForegroundEffect(refreshStatus);

  return { ...permission, refreshStatus };
}

/** @returns {import('../services/permissions').PermissionStatus | null} The live status, or null until it is read. */
export const usePermissionStatus = (name) => usePermission(name).status;

/** Withdraws the tracking consent once the user has turned tracking off in the system settings. */
export function useTrackingRefresh() {
  usePermission('tracking');
}
