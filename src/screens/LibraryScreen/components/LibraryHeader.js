import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { TabHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { theme } from '../../../constants/theme';
import { LIBRARY_TABS } from '../libraryQuery';
import { SortButton } from './SortButton';

/** The title with Sort and Select, the search field and the four tabs. */
export function LibraryHeader({ library }) {
  const { t } = useTranslation('library');
  const tabRowRef = useRef(null);
  const { width } = useWindowDimensions();
  const { recordType, records, selection } = library;

  // On a narrow phone or with large text, the last tabs start off screen.
  useEffect(() => {
    if (recordType === 'artwork') tabRowRef.current.scrollTo({ x: 0 });
    else tabRowRef.current.scrollToEnd();
  }, [recordType, width]);

  return (
    <>
      <TabHeader title={t('title')}>
        {records.length > 0 && <SortButton value={library.sortOrder} onChange={library.setSortOrder} />}
        {selection.selectedIds ? (
          <Chip label={t('common:cancel')} onPress={selection.endSelection} />
        ) : (
          records.length > 0 && <Chip label={t('select')} onPress={selection.startSelection} />
        )}
      </TabHeader>
      <View style={styles.filters}>
        <SearchField
          label={t(recordType === 'character' ? 'searchCharacters' : 'search')}
          value={library.query}
          onChange={library.setQuery}
        />
        <ChipRow ref={tabRowRef} gap={6}>
          {Object.keys(LIBRARY_TABS).map((tab) => (
            <Chip
              key={tab}
              label={t(`tabs.${tab}`)}
              isSelected={tab === library.tab}
              onPress={() => library.setTab(tab)}
              style={styles.tab}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: theme.gutter, paddingBottom: 6, gap: 9 },
  tab: { paddingHorizontal: 9 },
});
