import { ApiError } from '../api/ApiError';
import { selectSignedInUserId } from './accountSlice';
import { refreshAccount } from './accountThunks';
import { COLLECTIONS } from './sync/collections';
import { isDrawing, SyncInterruptedError, SyncRun } from './sync/SyncRun';
import { finishRun, selectPendingChanges, startRun } from './syncSlice';

const failPendingRecords = () => (dispatch, getState) => {
  for (const { name, actions } of COLLECTIONS) {
    const changes = selectPendingChanges(getState()).filter(({ collectionName }) => collectionName === name);
    dispatch(actions.updateRecords(changes.map(({ id }) => ({ id, changes: { syncState: 'failed' } }))));
  }
};

/** Syncs the signed-in account's library once. Rejects if the run should be retried. Runs must not overlap. */
export const syncLibrary =
  () =>
  async (dispatch, getState, { services, apiClient }) => {
    if (!selectSignedInUserId(getState()) || isDrawing(getState())) return;
    dispatch(startRun());
    try {
      // The token decides whose library receives an upload, so its account is confirmed first.
      const account = await dispatch(refreshAccount());
      if (account.id === selectSignedInUserId(getState())) {
        await new SyncRun({ dispatch, getState, services, apiClient }).execute();
      }
      dispatch(finishRun(null));
    } catch (error) {
      if (error instanceof SyncInterruptedError) {
        dispatch(finishRun(null));
        return;
      }
      const errorCode = error instanceof ApiError ? error.code : 'storage_error';
      const isNewStorageError = errorCode === 'storage_error' && getState().sync.errorCode !== errorCode;
      if (isNewStorageError) services.crashReports.reportError(error);
      dispatch(failPendingRecords());
      dispatch(finishRun(errorCode));
      throw error;
    }
  };
