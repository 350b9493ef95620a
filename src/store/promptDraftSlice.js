import { createSlice } from '@reduxjs/toolkit';

import { completeGeneration } from './generationsSlice';

/** The Prompt screen's form, which survives going offline, the Paywall and a restart. */
export const promptDraftSlice = createSlice({
  name: 'promptDraft',
  initialState: { prompt: '', style: 'simple', pageLayout: 'square', isColored: false },
  reducers: {
    updatePromptDraft: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers: (builder) =>
    builder.addCase(completeGeneration, (state, { payload: { generation } }) => {
      if (state.prompt.trim() === generation.request.prompt) state.prompt = '';
    }),
});

export const { updatePromptDraft } = promptDraftSlice.actions;
export const selectPromptDraft = (state) => state.promptDraft;
