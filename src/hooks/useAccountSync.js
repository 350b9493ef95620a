import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectOwnerId } from '../store/accountSlice';
import { uploadPreferences } from '../store/accountThunks';
import { selectIsTrackingAllowed } from '../store/permissionsSlice';
import { useLibrarySync } from './useLibrarySync';
import { useServices } from './useServices';

/** Keeps the account, its preferences and its library in step with the server. Call it once. */
export function useAccountSync() {
  const dispatch = useDispatch();
  const { crashReports } = useServices();
  const ownerId = useSelector(selectOwnerId);
  const isTrackingAllowed = useSelector(selectIsTrackingAllowed);

  useEffect(() => {
    crashReports.setTrackingAllowed(isTrackingAllowed);
  }, [crashReports, isTrackingAllowed]);

  // React Query repeats this in the foreground and when the connection returns.
  useQuery({
    queryKey: ['account', ownerId, isTrackingAllowed],
    queryFn: () => dispatch(uploadPreferences()).then(() => null),
    notifyOnChangeProps: [],
  });

  useLibrarySync();
}
