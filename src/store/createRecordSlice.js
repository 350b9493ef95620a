import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import { createId } from '../services/ids';
import { selectOwnerId } from './accountSlice';
import { applyRecordEdit } from './applyRecordEdit';

/** Returns the fields that every new artwork, character and story starts with. */
export function createRecordFields(state) {
  const now = dayjs().toISOString();
  return { id: createId(), userId: selectOwnerId(state), createdAt: now, updatedAt: now, syncState: 'local' };
}

/**
 * Creates the slice and selectors of a collection that a user owns. `editRecord` is a change by the user and sets
 * `updatedAt`; `updateRecord` is bookkeeping. A record with `isProvisional` is not listed or synced until its first edit.
 */
export function createRecordSlice({ name, initialState, reducers, extraReducers }) {
  const adapter = createEntityAdapter();

  const slice = createSlice({
    name,
    initialState: adapter.getInitialState(initialState),
    reducers: {
      addRecord: adapter.addOne,
      updateRecord: adapter.updateOne,
      updateRecords: adapter.updateMany,
      setRecord: adapter.setOne,
      // A deletion. Other slices drop their references on it, and set `updatedAt` to `meta.removedAt` where they do.
      removeRecords: {
        prepare: (ids) => ({ payload: ids, meta: { removedAt: dayjs().toISOString() } }),
        reducer: (state, { payload: ids }) => adapter.removeMany(state, ids),
      },
      // Takes records off this phone and leaves the references to them.
      evictRecords: adapter.removeMany,
      editRecord: {
        prepare: (payload) => ({ payload, meta: { updatedAt: dayjs().toISOString() } }),
        reducer(state, { payload: { id, changes }, meta }) {
          if (state.entities[id]) applyRecordEdit(state.entities[id], changes, meta.updatedAt);
        },
      },
      ...reducers,
    },
    extraReducers,
  });

  const selectRecord = (state, id) => state[name].entities[id];
  const selectRecords = createSelector([(state) => state[name].entities, selectOwnerId], (entities, ownerId) =>
    Object.values(entities)
      .filter((record) => record.userId === ownerId && !record.isProvisional)
      .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1)),
  );

  return { slice, selectRecord, selectRecords };
}
