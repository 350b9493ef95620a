import { createSlice } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import { createId } from '../services/ids';

/** With books of 100 pages, the records stay under 200 KB of the persisted state. */
export const MAX_EXPORT_RECORD_COUNT = 50;

/** The most recent exports, newest first, and the paper size that the user chose over their region's. */
export const exportsSlice = createSlice({
  name: 'exports',
  initialState: { records: [], paperSize: null },
  reducers: {
    recordExport: {
      prepare: ({ artworkIds, format, resolution }) => ({
        payload: { id: createId(), artworkIds, format, resolution, createdAt: dayjs().toISOString() },
      }),
      reducer(state, { payload: record }) {
        state.records = [record, ...state.records].slice(0, MAX_EXPORT_RECORD_COUNT);
      },
    },
    setPaperSize(state, { payload: paperSize }) {
      state.paperSize = paperSize;
    },
  },
  selectors: {
    selectExports: (state) => state.records,
    selectPaperSize: (state) => state.paperSize,
  },
});

export const { recordExport, setPaperSize } = exportsSlice.actions;
export const { selectExports, selectPaperSize } = exportsSlice.selectors;
