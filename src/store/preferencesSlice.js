import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { hasSeenOnboarding: false, hasAiConsent: false },
  reducers: {
    completeOnboarding(state) {
      state.hasSeenOnboarding = true;
    },
    setAiConsent(state, { payload: hasAiConsent }) {
      state.hasAiConsent = hasAiConsent;
    },
  },
  selectors: {
    selectHasSeenOnboarding: (state) => state.hasSeenOnboarding,
    selectHasAiConsent: (state) => state.hasAiConsent,
  },
});

export const { completeOnboarding, setAiConsent } = preferencesSlice.actions;
export const { selectHasSeenOnboarding, selectHasAiConsent } = preferencesSlice.selectors;
