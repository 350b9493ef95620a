import { createRecordSlice } from './createRecordSlice';

/** `selectArtworks` lists the current owner's artworks, most recently edited first. */
export const {
  slice: artworksSlice,
  selectRecord: selectArtwork,
  selectRecords: selectArtworks,
} = createRecordSlice({
  name: 'artworks',
  // The artwork whose operation log can be ahead of its metadata. It is still set after the app is killed in the Studio.
  initialState: { openArtworkId: null, openCount: 0 },
  reducers: {
    setOpenArtworkId(state, { payload: artworkId }) {
      state.openArtworkId = artworkId;
      state.openCount += 1;
    },
    clearOpenArtworkId(state, { payload: artworkId }) {
      if (state.openArtworkId === artworkId) state.openArtworkId = null;
    },
  },
});

export const {
  addRecord: addArtwork,
  editRecord: editArtwork,
  updateRecord: updateArtwork,
  removeRecords: removeArtworks,
  setOpenArtworkId,
  clearOpenArtworkId,
} = artworksSlice.actions;
