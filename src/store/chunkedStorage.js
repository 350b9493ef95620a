import AsyncStorage from '@react-native-async-storage/async-storage';

export const CHUNK_LENGTH = 1_000_000;

const getChunkKey = (key, chunkIndex) => (chunkIndex === 0 ? key : `${key}:${chunkIndex}`);

// Escaping makes each character one byte, and keeps a chunk boundary from splitting a surrogate pair.
const escapeNonAscii = (json) =>
  json.replace(/[\u0080-\uffff]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

/**
 * A redux-persist storage for Android, whose AsyncStorage cannot read a row of about 2 MB or more. A JSON value is split
 * over rows in one transaction, and the first row shorter than `CHUNK_LENGTH` is its last.
 */
export const chunkedStorage = {
  async getItem(key) {
    const chunks = [];
    do chunks.push(await AsyncStorage.getItem(getChunkKey(key, chunks.length)));
    while (chunks.at(-1)?.length === CHUNK_LENGTH);
    return chunks.join('') || null;
  },

  setItem(key, json) {
    const text = escapeNonAscii(json);
    const rows = Array.from({ length: Math.floor(text.length / CHUNK_LENGTH) + 1 }, (_, chunkIndex) => [
      getChunkKey(key, chunkIndex),
      text.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH),
    ]);
    return AsyncStorage.multiSet(rows);
  },

  removeItem: (key) => AsyncStorage.removeItem(key),
};
