import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSignedInUserId } from '../store/accountSlice';
import { SyncScheduler } from '../store/sync/SyncScheduler';
import { selectPendingChangeKey } from '../store/syncSlice';
import { syncLibrary } from '../store/syncThunks';

/**
 * Syncs the library at launch, at sign-in, on request, when the connection returns, when the app enters or leaves the
 * foreground, shortly after an edit, and when the Studio closes.
 */
export function useLibrarySync() {
  const dispatch = useDispatch();
  const [scheduler] = useState(() => new SyncScheduler(() => dispatch(syncLibrary())));
  const userId = useSelector(selectSignedInUserId);
  const requestCount = useSelector((state) => state.sync.requestCount);
  const openArtworkId = useSelector((state) => state.artworks.openArtworkId);
  const pendingChangeKey = useSelector(selectPendingChangeKey);

  useEffect(() => {
    if (!userId) return undefined;
    scheduler.start();
    return () => scheduler.stop();
  }, [scheduler, userId]);

  useEffect(() => {
    scheduler.scheduleRun();
  }, [scheduler, pendingChangeKey, openArtworkId]);

  useEffect(() => {
    scheduler.runNow();
  }, [scheduler, userId, requestCount]);

  useEffect(() => focusManager.subscribe(() => scheduler.runNow()), [scheduler]);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && scheduler.runNow()), [scheduler]);
}
