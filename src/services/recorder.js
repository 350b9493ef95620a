import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/**
 * @typedef {object} Recording
 * @property {() => {isRecording: boolean, levelDb: number}} getStatus `isRecording` turns false on an interruption.
 * @property {() => Promise<{uri: string, type: string}>} stopRecording The caller deletes the file.
 */

const SILENCE_LEVEL_DB = -160;
const PRESET = RecordingPresets.HIGH_QUALITY;
const RECORDING_OPTIONS = {
  ...PRESET,
  ...PRESET[Platform.OS],
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** @returns {Promise<Recording>} */
async function startRecording() {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, which the rule mistakes for a namespace.
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);

  async function releaseRecorder() {
    recorder.release();
    await setAudioModeAsync({ allowsRecording: false });
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    getStatus() {
      const { isRecording, metering = SILENCE_LEVEL_DB } = recorder.getStatus();
      return { isRecording, levelDb: metering };
    },
    async stopRecording() {
      try {
        await recorder.stop();
        return { uri: recorder.uri, type: 'audio/mp4' };
      } finally {
        await releaseRecorder();
      }
    },
  };
}

/** Creates the microphone adapter, which records AAC in m4a on both platforms. */
export const createRecorder = () => ({ startRecording });
