import { deleteServerAccount, endSession, getAccount, updateAccount, verifyEmailCode } from '../api/accountApi';
import { getTimeZone } from '../api/client';
import { USAGE_QUERY_KEY } from '../api/useUsage';
import { createId } from '../services/ids';
import {
  clearAccount,
  expireSession,
  selectAccount,
  selectOwnerId,
  selectSignedInUserId,
  setAccount,
  setLocalUserId,
} from './accountSlice';
import { discardDrafts } from './discardDrafts';
import { selectGenerations, updateGeneration } from './generationsSlice';
import { discardGeneration } from './generationThunks';
import { selectIsTrackingAllowed } from './permissionsSlice';
import { COLLECTIONS } from './sync/collections';
import { LocalCollection } from './sync/LocalCollection';
import { addLibrary, removeLibrary, selectPendingChanges } from './syncSlice';

/** Gives all of one user's work to another, as work that the server does not have. */
const transferWork = (sourceUserId, userId) => (dispatch, getState) => {
  dispatch(removeLibrary(sourceUserId));
  for (const collection of COLLECTIONS) {
    const local = new LocalCollection(collection, { dispatch, getState, userId: sourceUserId });
    const recordIds = local.listRecords().map(({ id }) => id);
    local.updateRecords(recordIds, { userId, syncState: 'local', cloudKey: null });
  }
  Object.values(getState().generations.entities)
    .filter((generation) => generation.userId === sourceUserId)
    .forEach(({ id }) => dispatch(updateGeneration({ id, changes: { userId } })));
};

const activateAccount =
  (account) =>
  (dispatch, getState, { queryClient }) => {
    const { localUserId, email, expiredUserIds } = selectAccount(getState());
    if (email && email !== account.email) dispatch(discardDrafts());
    [localUserId, expiredUserIds[account.email]]
      .filter((userId) => userId && userId !== account.id)
      .forEach((userId) => dispatch(transferWork(userId, account.id)));
    dispatch(addLibrary(account.id));
    dispatch(setAccount(account));
    queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
  };

/** Asks the server who is signed in and applies the answer. Resolves to the server's account. */
export const refreshAccount =
  () =>
  async (dispatch, getState, { apiClient }) => {
    const stateAtRequest = selectAccount(getState());
    const account = await getAccount(apiClient);
    const signedInUserId = selectSignedInUserId(getState());
    const isReplyCurrent = selectAccount(getState()) === stateAtRequest;
    if (isReplyCurrent && account.id !== signedInUserId) {
      if (signedInUserId) dispatch(expireSession());
      if (account.email) dispatch(activateAccount(account));
    }
    return account;
  };

/** Refreshes the account, and sends the phone's time zone and tracking choice if the server has others. */
export const uploadPreferences =
  () =>
  async (dispatch, getState, { apiClient }) => {
    const account = await dispatch(refreshAccount());
    const trackingAllowed = selectIsTrackingAllowed(getState());
    if (account.trackingAllowed !== trackingAllowed) await updateAccount(apiClient, { trackingAllowed });
    if (account.timeZone !== getTimeZone()) await updateAccount(apiClient, { timeZone: getTimeZone() });
  };

/** Redeems a code. The account takes over the phone's anonymous work. */
export const signIn =
  ({ email, code }) =>
  async (dispatch, getState, { apiClient }) => {
    try {
      dispatch(activateAccount(await verifyEmailCode(apiClient, { email, code })));
    } catch (error) {
      // An earlier attempt whose reply was lost has used the code and signed the token in.
      const isSignedIn = error.code === 'code_expired' && (await dispatch(refreshAccount())).email === email;
      if (!isSignedIn) throw error;
    }
  };

/** Removes the account's synced work from the phone. The rest stays, hidden until the account signs in again. */
export const signOut =
  () =>
  async (dispatch, getState, { services, apiClient, queryClient }) => {
    const userId = selectSignedInUserId(getState());
    if (userId) await endSession(apiClient);
    // This links the hidden work to the address, in case the account is deleted elsewhere and created again.
    if (selectPendingChanges(getState()).length > 0) dispatch(expireSession());
    dispatch(clearAccount());
    dispatch(discardDrafts());
    queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
    if (!userId) return;
    for (const collection of COLLECTIONS) {
      new LocalCollection(collection, { dispatch, getState, services, userId }).evictSyncedRecords();
    }
  };

/** Deletes the user on the server. The phone's library becomes the local work of a new anonymous user. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { apiClient, queryClient }) => {
    await deleteServerAccount(apiClient);
    selectGenerations(getState()).forEach(({ id }) => dispatch(discardGeneration(id)));
    const localUserId = createId();
    dispatch(transferWork(selectOwnerId(getState()), localUserId));
    dispatch(setLocalUserId(localUserId));
    dispatch(clearAccount());
    queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
  };
