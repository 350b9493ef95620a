/** Resolves to the text spoken in an audio file, which is empty for silence. */
export const transcribeAudio = async (apiClient, filePart) =>
  (await apiClient.uploadFile('/transcriptions', filePart)).text;
