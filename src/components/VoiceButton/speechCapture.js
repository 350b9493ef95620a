import { AppState } from 'react-native';

import { transcribeAudio } from '../../api/speechApi';
import { MAX_RECORDING_DURATION_MS } from '../../constants/limits';

const SAMPLE_INTERVAL_MS = 100;
const UPLOAD_PATH = 'voice/recording.m4a';

/**
 * Records until `shouldStop()` is true, the time limit is reached, or a call or another app interrupts it.
 * `onSample` receives `{levelDb, elapsedMs}`. Resolves to `{audioFile, isInterrupted}`.
 */
export async function recordAudio(recorder, { shouldStop, onSample }) {
  const recording = await recorder.startRecording();
  const startTime = Date.now();
  let isInterrupted = false;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') isInterrupted = true;
  });

  while (!isInterrupted && !shouldStop() && Date.now() - startTime < MAX_RECORDING_DURATION_MS) {
    const { isRecording, levelDb } = recording.getStatus();
    isInterrupted = !isRecording;
    onSample({ levelDb, elapsedMs: Date.now() - startTime });
    await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
  }

  subscription.remove();
  return { audioFile: await recording.stopRecording(), isInterrupted };
}

/** Resolves to the transcript of `audioFile`, and leaves no copy of its own. */
export async function transcribeFile(files, apiClient, audioFile) {
  try {
    await files.importFile(audioFile.uri, UPLOAD_PATH);
    return await transcribeAudio(apiClient, files.getUploadPart(UPLOAD_PATH, audioFile.type));
  } finally {
    files.deletePath(UPLOAD_PATH);
  }
}
