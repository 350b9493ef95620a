import { createSlice } from '@reduxjs/toolkit';

import { completeGeneration } from './generationsSlice';

/** The Doodle screen's options. `sketchNumber` names the sketch's directory, so incrementing it starts a blank pad. */
export const doodleDraftSlice = createSlice({
  name: 'doodleDraft',
  initialState: { sketchNumber: 1, hint: '', style: 'simple', isColored: false, generationId: null },
  reducers: {
    updateDoodleDraft: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers: (builder) =>
    builder.addCase(completeGeneration, (state, { payload: { generation } }) => {
      if (generation.id !== state.generationId) return state;
      return { ...state, sketchNumber: state.sketchNumber + 1, hint: '', generationId: null };
    }),
});

export const { updateDoodleDraft } = doodleDraftSlice.actions;
export const selectDoodleDraft = (state) => state.doodleDraft;
