import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { GENERATION_TIMEOUT_MS } from '../../constants/limits';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useGenerationUpdates } from '../../hooks/useGenerationUpdates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isInProgress } from '../../store/generationsSlice';
import { resetGeneration, submitGeneration } from '../../store/generationThunks';

/** Sends and follows a generation. `errorCode` is null while it proceeds normally. */
export function useGenerationProgress(generation) {
  const { id, status } = generation;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestAiConsent = useAiConsent();
  const isOnline = useIsOnline();
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [timedOutAttemptNumber, setTimedOutAttemptNumber] = useState(null);
  const [uploadProgress, setUploadProgress] = useState(0);
  const { mutate: sendGeneration, error: submitError } = useMutation({
    async mutationFn() {
      // The consent can have been withdrawn while the generation waited in the Library.
      if (await requestAiConsent(generation.request)) await dispatch(submitGeneration(id, setUploadProgress));
      else navigation.goBack();
    },
  });

  const shouldSend = status === 'unsent' && isOnline;
  useEffect(() => {
    if (shouldSend) sendGeneration();
  }, [shouldSend, sendGeneration, attemptNumber]);

  const isWaiting = isInProgress(generation);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setTimedOutAttemptNumber(attemptNumber), GENERATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, attemptNumber]);

  useGenerationUpdates(generation, attemptNumber);

  function getErrorCode() {
    if (status === 'failed') return generation.errorCode;
    if (!isOnline) return 'offline';
    if (status === 'unsent' && submitError) return submitError.code ?? 'unknown';
    return timedOutAttemptNumber === attemptNumber ? 'generation_delayed' : null;
  }

  /** Starts a failed generation again. One that is still running is joined, so it is never counted twice. */
  function retryGeneration() {
    if (status === 'failed') dispatch(resetGeneration(id));
    setUploadProgress(0);
    setAttemptNumber(attemptNumber + 1);
  }

  return { errorCode: getErrorCode(), uploadProgress, retryGeneration };
}
