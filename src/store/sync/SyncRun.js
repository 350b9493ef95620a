import { focusManager } from '@tanstack/react-query';

import { listChanges } from '../../api/syncApi';
import { selectSignedInUserId } from '../accountSlice';
import { selectPendingChanges } from '../syncSlice';
import { applyRemoteChange } from './applyRemoteChange';
import { COLLECTIONS } from './collections';
import { LocalCollection } from './LocalCollection';
import { uploadDeletion, uploadEdit } from './uploadLocalChange';

/** The errors that every other record of the run would meet too. */
const FATAL_ERROR_CODES = ['interrupted', 'offline', 'rate_limited', 'sign_in_required', 'service_unavailable'];

/** Ends a run without failing it. */
export class SyncInterruptedError extends Error {
  name = 'SyncInterruptedError';
  code = 'interrupted';
}

/** Returns whether the user may be drawing. Sync then waits, since it shares the Studio's thread and rasterizer. */
export const isDrawing = (state) => state.artworks.openArtworkId !== null && focusManager.isFocused();

/** One pass over the signed-in account's library: it downloads the server's changes, then uploads the phone's. */
export class SyncRun {
  errors = [];
  hasFreedStorage = false;

  constructor({ dispatch, getState, services, apiClient }) {
    const userId = selectSignedInUserId(getState());
    Object.assign(this, { dispatch, getState, apiClient, userId });
    this.localCollections = COLLECTIONS.map(
      (collection) => new LocalCollection(collection, { dispatch, getState, services, userId }),
    );
  }

  /** Rejects with the first error, after the records that it does not affect have synced. */
  async execute() {
    const deletionActions = [];
    for (const local of this.localCollections) {
      const deletedIds = await this.downloadChanges(local);
      if (deletedIds.length > 0) deletionActions.push(local.collection.actions.removeRecords(deletedIds));
    }
    // References are dropped last. Earlier, this would edit a story whose new version is about to arrive.
    deletionActions.forEach((action) => this.dispatch(action));
    this.hasFreedStorage = deletionActions.length > 0;

    for (const change of selectPendingChanges(this.getState())) await this.runStep(() => this.uploadChange(change));
    if (this.errors.length > 0) throw this.errors[0];
  }

  /** Resolves to the ids of the deleted records. The stored cursor never passes a change that was not applied. */
  async downloadChanges(local) {
    const deletedIds = [];
    let changeList = { cursor: local.getCursor(), hasMore: true };
    let isComplete = true;
    while (changeList.hasMore) {
      changeList = await listChanges(this.apiClient, local.name, changeList.cursor);
      // The most recent work is what the user looks for first on a new phone.
      for (const change of [...changeList.changes].reverse()) {
        const isApplied = await this.runStep(() => applyRemoteChange(this, local, change));
        if (!isApplied) isComplete = false;
        else if (change.isDeleted) deletedIds.push(change.id);
      }
      this.throwIfSignedOut();
      if (isComplete) local.setCursor(changeList.cursor);
    }
    return deletedIds;
  }

  async uploadChange({ collectionName, id, isDeletion, refusalCode }) {
    const local = this.localCollections.find(({ name }) => name === collectionName);
    if (isDeletion) {
      await uploadDeletion(this, local, id);
      this.hasFreedStorage = true;
    } else if (!refusalCode || (refusalCode === 'storage_limit_reached' && this.hasFreedStorage)) {
      await uploadEdit(this, local, id);
    }
  }

  /** Runs the work for one record. An error that affects only that record is collected, and the run continues. */
  async runStep(step) {
    this.throwIfInterrupted();
    try {
      return await step();
    } catch (error) {
      if (FATAL_ERROR_CODES.includes(error.code)) throw error;
      this.errors.push(error);
      return false;
    }
  }

  isArtworkOpen(id) {
    return this.getState().artworks.openArtworkId === id;
  }

  throwIfSignedOut() {
    if (selectSignedInUserId(this.getState()) !== this.userId) throw new SyncInterruptedError('The account changed');
  }

  throwIfInterrupted() {
    this.throwIfSignedOut();
    if (isDrawing(this.getState())) throw new SyncInterruptedError('An artwork was opened');
  }
}
