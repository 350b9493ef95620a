/** A stand-in for the microphone. Each recording yields `audioFile`; clear `isRecording` to interrupt one. */
export class FakeRecorder {
  audioFile = { uri: 'data:audio/mp4;base64,AAAA', type: 'audio/mp4' };
  isRecording = false;
  levelDb = -20;

  async startRecording() {
    this.isRecording = true;
    return {
      getStatus: () => ({ isRecording: this.isRecording, levelDb: this.levelDb }),
      stopRecording: async () => {
        this.isRecording = false;
        return this.audioFile;
      },
    };
  }
}
