import { createSlice } from '@reduxjs/toolkit';

/** `consents` holds the choices made in the app. `requestOutcome` is the result of the last Permission screen. */
export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: { consents: {}, requestOutcome: 'declined' },
  reducers: {
    giveConsent(state, { payload: name }) {
      state.consents[name] = true;
    },
    withdrawConsent(state, { payload: name }) {
      delete state.consents[name];
    },
    setRequestOutcome(state, { payload: outcome }) {
      state.requestOutcome = outcome;
    },
  },
});

export const { giveConsent, withdrawConsent, setRequestOutcome } = permissionsSlice.actions;

export const selectHasConsent = (state, name) => Boolean(state.permissions.consents[name]);
export const selectIsTrackingAllowed = (state) => selectHasConsent(state, 'tracking');
export const selectRequestOutcome = (state) => state.permissions.requestOutcome;
