import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { useApiClient } from '../../api/useApiClient';
import { useServices } from '../../hooks/useServices';
import { recordAudio, transcribeFile } from './speechCapture';

/**
 * Records from mount until `stopRecording`, then transcribes and calls `onResult` with `{transcript}` or `{errorCode}`.
 * Unmounting discards the recording.
 */
export function useSpeechCapture(onResult) {
  const { files, recorder } = useServices();
  const apiClient = useApiClient();
  const [samples, setSamples] = useState([]);
  const [isTranscribing, setIsTranscribing] = useState(false);
  const isStopRequested = useRef(false);
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    let isCancelled = false;

    async function captureSpeech() {
      const { audioFile, isInterrupted } = await recordAudio(recorder, {
        shouldStop: () => isCancelled || isStopRequested.current,
        onSample: (sample) => setSamples((current) => [...current, sample]),
      });
      try {
        if (isCancelled || isInterrupted) return { errorCode: 'recording_interrupted' };
        setIsTranscribing(true);
        const transcript = await transcribeFile(files, apiClient, audioFile);
        return transcript === '' ? { errorCode: 'no_speech' } : { transcript };
      } finally {
        files.deleteUri(audioFile.uri);
      }
    }

    captureSpeech()
      .catch((error) => ({ errorCode: error instanceof ApiError ? error.code : 'recording_failed' }))
      .then((result) => !isCancelled && reportResult(result));
    return () => {
      isCancelled = true;
    };
  }, [apiClient, files, recorder]);

  function stopRecording() {
    isStopRequested.current = true;
  }

  return { samples, isTranscribing, stopRecording };
}
