import { createSlice } from '@reduxjs/toolkit';

import { createId } from '../services/ids';

const ANONYMOUS_FIELDS = { userId: null, email: null, isSessionExpired: false };

/**
 * Whose library the phone shows. A session expires when the token stops naming the account without a sign-out: the
 * account was deleted elsewhere, or a backup was restored without the keychain. The phone may then hold the only copy,
 * so the work stays, and `expiredUserIds` (by email address) returns it at that address's next sign-in.
 */
export const accountSlice = createSlice({
  name: 'account',
  initialState: () => ({ localUserId: createId(), ...ANONYMOUS_FIELDS, expiredUserIds: {} }),
  reducers: {
    setAccount(state, { payload: { id, email } }) {
      Object.assign(state, { userId: id, email, isSessionExpired: false });
      delete state.expiredUserIds[email];
    },
    expireSession(state) {
      state.isSessionExpired = true;
      state.expiredUserIds[state.email] = state.userId;
    },
    clearAccount: (state) => ({ ...state, ...ANONYMOUS_FIELDS }),
    setLocalUserId(state, { payload: localUserId }) {
      state.localUserId = localUserId;
    },
  },
});

export const { setAccount, expireSession, clearAccount, setLocalUserId } = accountSlice.actions;

export const selectAccount = (state) => state.account;

/** Returns the `userId` that a new record gets, and whose records are shown. */
export const selectOwnerId = (state) => state.account.userId ?? state.account.localUserId;

/** Returns the id of the account that syncs, or null. */
export const selectSignedInUserId = (state) => (state.account.isSessionExpired ? null : state.account.userId);
