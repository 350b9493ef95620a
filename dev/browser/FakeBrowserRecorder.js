import { FakeRecorder } from '../services/FakeRecorder';

function measureLevelDb(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

/** Records WebM from the browser's microphone, unless a test has set `audioFile`. */
export class FakeBrowserRecorder extends FakeRecorder {
  audioFile = null;

  async startRecording() {
    if (this.audioFile) return super.startRecording();

    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = audioContext.createMediaStreamSource(stream).connect(audioContext.createAnalyser());
    const mediaRecorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
    const blobPromise = new Promise((resolve) =>
      mediaRecorder.addEventListener('dataavailable', ({ data }) => resolve(data)),
    );
    mediaRecorder.start();

    return {
      getStatus: () => ({ isRecording: mediaRecorder.state === 'recording', levelDb: measureLevelDb(analyser) }),
      async stopRecording() {
        mediaRecorder.stop();
        stream.getTracks().forEach((track) => track.stop());
        await audioContext.close();
        return { uri: URL.createObjectURL(await blobPromise), type: 'audio/webm' };
      },
    };
  }
}
