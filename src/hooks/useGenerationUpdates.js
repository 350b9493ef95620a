import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useApiClient } from '../api/useApiClient';
import { watchGeneration } from '../api/watchGeneration';
import { isInProgress } from '../store/generationsSlice';
import { failGeneration, receiveGeneration } from '../store/generationThunks';
import { useIsOnline } from './useIsOnline';

/** Keeps a generation's status current while its screen is focused. A new `attemptNumber` opens a new connection. */
export function useGenerationUpdates(generation, attemptNumber = 0) {
  const dispatch = useDispatch();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const isWatched = useIsFocused() && isOnline && isInProgress(generation);
  const requestId = generation.request.id;

  useEffect(() => {
    if (!isWatched) return undefined;
    return watchGeneration(apiClient, requestId, {
      onChange: (response) => dispatch(receiveGeneration(response)),
      onError(error) {
        if (error.code === 'not_found') dispatch(failGeneration(requestId, 'generation_failed'));
      },
    });
  }, [apiClient, dispatch, isWatched, requestId, attemptNumber]);
}
