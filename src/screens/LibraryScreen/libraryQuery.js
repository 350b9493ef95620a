import { createSelector } from '@reduxjs/toolkit';

import { filterByQuery } from '../../constants/search';
import { RECORD_TYPES } from '../../store/recordTypes';

/** The record type of each tab and, for artworks, the status that it lists. */
export const LIBRARY_TABS = {
  drafts: { recordType: 'artwork', status: 'draft' },
  finished: { recordType: 'artwork', status: 'finished' },
  characters: { recordType: 'character' },
  stories: { recordType: 'story' },
};

const titleCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

function sortRecords(newestFirstRecords, sortOrder, getTitle) {
  if (sortOrder === 'newest') return newestFirstRecords;
  if (sortOrder === 'oldest') return [...newestFirstRecords].reverse();
  return [...newestFirstRecords].sort((first, second) => titleCollator.compare(getTitle(first), getTitle(second)));
}

const getRecordType = (tab) => RECORD_TYPES[LIBRARY_TABS[tab].recordType];

/** Lists the records of `tab` whose title matches `query`. `sortOrder` is `newest`, `oldest` or `alphabetical`. */
export const selectLibraryRecords = createSelector(
  [
    (state, { tab }) => getRecordType(tab).selectRecords(state),
    (state, { tab }) => tab,
    (state, { query = '' }) => query,
    (state, { sortOrder = 'newest' }) => sortOrder,
  ],
  (records, tab, query, sortOrder) => {
    const { titleField } = getRecordType(tab);
    const getTitle = (record) => record[titleField];
    const tabRecords = records.filter((record) => record.status === LIBRARY_TABS[tab].status);
    return sortRecords(filterByQuery(tabRecords, query, getTitle), sortOrder, getTitle);
  },
);
