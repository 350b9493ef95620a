import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { toggleItem } from '../../constants/toggleItem';
import { useBackButton } from '../../hooks/useBackButton';
import { RECORD_TYPES } from '../../store/recordTypes';
import { LIBRARY_TABS, selectLibraryRecords } from './libraryQuery';

/** `selectedIds` is in the order chosen, and null outside selection mode. It spans both artwork tabs. */
function useSelection(recordType) {
  const [toggledIds, setToggledIds] = useState(null);
  const records = useSelector(RECORD_TYPES[recordType].selectRecords);
  // This drops ids of another record type and of records that sync has deleted.
  const selectedRecords = toggledIds?.map((id) => records.find((record) => record.id === id)).filter(Boolean);
  const selectedIds = selectedRecords?.map(({ id }) => id) ?? null;
  const endSelection = () => setToggledIds(null);
  useBackButton(selectedIds !== null, endSelection);

  return {
    selectedIds,
    selectedRecords,
    endSelection,
    startSelection: () => setToggledIds([]),
    toggleRecord: ({ id }) => setToggledIds(toggleItem(selectedIds ?? [], id)),
  };
}

/** Holds the Library's tab, search text, sort order and selection, and returns the matching records. */
export function useLibraryState() {
  const navigation = useNavigation();
  const { tab = 'drafts' } = useRoute().params ?? {};
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState('newest');
  const { recordType } = LIBRARY_TABS[tab];

  return {
    tab,
    recordType,
    query,
    sortOrder,
    records: useSelector((state) => selectLibraryRecords(state, { tab, query, sortOrder })),
    selection: useSelection(recordType),
    setQuery,
    setSortOrder,
    setTab: (nextTab) => navigation.setParams({ tab: nextTab }),
  };
}
