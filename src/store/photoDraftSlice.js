import { createSlice } from '@reduxjs/toolkit';

import { completeGeneration } from './generationsSlice';

const EMPTY_DRAFT = { photo: null, croppedPhoto: null, generationId: null };

/**
 * The photo that is on its way to becoming a page, which survives going offline and a restart. `photo` is
 * `{path, width, height, importedAt}` and `croppedPhoto` is `{path, width, height, pageLayout}`.
 */
export const photoDraftSlice = createSlice({
  name: 'photoDraft',
  initialState: { ...EMPTY_DRAFT, conversionMode: 'illustrate', style: 'simple', isColored: false },
  reducers: {
    replaceDraftPhoto: (state, { payload: photo }) => ({ ...state, ...EMPTY_DRAFT, photo }),
    updatePhotoDraft: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers: (builder) =>
    builder.addCase(completeGeneration, (state, { payload: { generation } }) =>
      generation.id === state.generationId ? { ...state, ...EMPTY_DRAFT } : state,
    ),
});

export const { replaceDraftPhoto, updatePhotoDraft } = photoDraftSlice.actions;

export const selectPhotoDraft = (state) => state.photoDraft;
export const selectDraftPhoto = (state) => state.photoDraft.photo;
