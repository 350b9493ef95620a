import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectSignedInUserId } from './accountSlice';

/**
 * What the phone knows about the server's copy of one record. An entry without a record is a deletion to upload.
 * @typedef {object} SyncEntry
 * @property {string} [revision] The server's revision that the record is based on.
 * @property {string} [updatedAt] The record's `updatedAt` at `revision`. Any other value means an edit to upload.
 * @property {{revision: string, updatedAt: string, errorCode?: string}} [upload] The last upload, until it is confirmed.
 * `errorCode` is set if the server refused it, which stops automatic retries.
 */

const EMPTY_LIBRARY = {
  artworks: { cursor: 0, entries: {} },
  characters: { cursor: 0, entries: {} },
  stories: { cursor: 0, entries: {} },
};

const getCollection = (state, { userId, collectionName }) => state.libraries[userId][collectionName];

/** The sync state of each account's library, by user id. `errorCode` is that of the last run. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { libraries: {}, isRunning: false, errorCode: null, requestCount: 0 },
  reducers: {
    addLibrary(state, { payload: userId }) {
      state.libraries[userId] ??= EMPTY_LIBRARY;
    },
    removeLibrary(state, { payload: userId }) {
      delete state.libraries[userId];
    },
    setCursor(state, { payload }) {
      getCollection(state, payload).cursor = payload.cursor;
    },
    setEntry(state, { payload }) {
      getCollection(state, payload).entries[payload.id] = payload.entry;
    },
    removeEntries(state, { payload }) {
      payload.ids.forEach((id) => delete getCollection(state, payload).entries[id]);
    },
    startRun(state) {
      state.isRunning = true;
    },
    finishRun(state, { payload: errorCode }) {
      Object.assign(state, { isRunning: false, errorCode });
    },
    /** Asks for a run now, which also repeats the uploads that the server refused. */
    requestSync(state) {
      state.requestCount += 1;
      Object.values(state.libraries)
        .flatMap((library) => Object.values(library))
        .flatMap(({ entries }) => Object.values(entries))
        .forEach((entry) => delete entry.upload?.errorCode);
    },
  },
});

export const { addLibrary, removeLibrary, setCursor, setEntry, removeEntries, startRun, finishRun, requestSync } =
  syncSlice.actions;

/** Returns whether `record` has an edit that the server has not confirmed. */
export const isDirty = (record, entry) => record.updatedAt !== entry?.updatedAt;

/** Returns the error code with which the server refused the current version of `record`, if it did. */
export const getRefusalCode = (record, entry) =>
  entry?.upload?.updatedAt === record.updatedAt ? entry.upload.errorCode : undefined;

/** Returns the signed-in account's cursor and entries for each collection. */
export const selectLibrary = (state) => state.sync.libraries[selectSignedInUserId(state)] ?? EMPTY_LIBRARY;

/** Lists what the server lacks, as `{collectionName, id, isDeletion, updatedAt, refusalCode}`. Deletions come first. */
export const selectPendingChanges = createSelector(
  [
    selectSignedInUserId,
    selectLibrary,
    (state) => state.artworks.entities,
    (state) => state.characters.entities,
    (state) => state.stories.entities,
  ],
  (userId, library, artworks, characters, stories) =>
    Object.entries({ artworks, characters, stories }).flatMap(([collectionName, records]) => {
      const { entries } = library[collectionName];
      const deletions = Object.keys(entries)
        .filter((id) => !records[id])
        .map((id) => ({ collectionName, id, isDeletion: true }));
      const edits = Object.values(records)
        .filter((record) => record.userId === userId && !record.isProvisional && isDirty(record, entries[record.id]))
        .map((record) => ({
          collectionName,
          id: record.id,
          updatedAt: record.updatedAt,
          refusalCode: getRefusalCode(record, entries[record.id]),
        }));
      return [...deletions, ...edits];
    }),
);

/** Returns `syncing`, `synced`, or the error code of the last run or of a refused upload. */
export function selectSyncStatus(state) {
  const pendingChanges = selectPendingChanges(state);
  const errorCode = state.sync.errorCode ?? pendingChanges.find((change) => change.refusalCode)?.refusalCode;
  if (state.sync.isRunning) return 'syncing';
  return errorCode ?? (pendingChanges.length > 0 ? 'syncing' : 'synced');
}

/** Returns a string that changes with each edit or deletion, and not with a failed attempt to upload it. */
export const selectPendingChangeKey = createSelector([selectPendingChanges], (changes) =>
  changes.map(({ id, updatedAt }) => `${id}:${updatedAt}`).join(),
);
