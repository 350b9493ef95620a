import { readFileSync } from 'node:fs';

const SPOKEN_PROMPT_PATH = 'server/tests/fixtures/spoken-prompt.m4a';

/** Makes each recording yield an m4a file in which a synthetic voice says "a dragon reading a book". */
export function setSpokenRecording(page) {
  const audioFile = { uri: `data:audio/mp4;base64,${readFileSync(SPOKEN_PROMPT_PATH, 'base64')}`, type: 'audio/mp4' };
  return page.evaluate((file) => Object.assign(window.tintling.services.recorder, { audioFile: file }), audioFile);
}
