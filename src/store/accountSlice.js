import { createSlice } from '@reduxjs/toolkit';

import { createId } from '../services/ids';

export const accountSlice = createSlice({
  name: 'account',
  initialState: () => ({ localUserId: createId(), userId: null }),
  reducers: {},
});

/** Returns the `userId` that a new record gets. */
export const selectOwnerId = (state) => state.account.userId ?? state.account.localUserId;
