import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ArtworkCard } from '../../components/ArtworkCard';
import { CardGrid } from '../../components/CardGrid';
import { PendingGenerations } from '../../components/PendingGenerations';
import { ScreenFrame } from '../../components/Screen';
import { theme } from '../../constants/theme';
import { useRecordActions } from '../../hooks/useRecordActions';
import { selectGenerations } from '../../store/generationsSlice';
import { CharacterCard } from './components/CharacterCard';
import { LibraryEmptyState } from './components/LibraryEmptyState';
import { LibraryFooter } from './components/LibraryFooter';
import { LibraryHeader } from './components/LibraryHeader';
import { StoryCard } from './components/StoryCard';
import { useLibraryState } from './useLibraryState';
import { useRecordNavigation } from './useRecordNavigation';

const CARD_COMPONENTS = { artwork: ArtworkCard, character: CharacterCard, story: StoryCard };

/** The user's artworks, characters and stories, below the generations that wait for a pick. */
export function LibraryScreen() {
  const library = useLibraryState();
  const { tab, recordType, records, query, sortOrder, selection } = library;
  const { openRecord, createRecord, getMenuActions } = useRecordNavigation(recordType);
  const { openRecordMenu, confirmDeletion } = useRecordActions(recordType, selection.endSelection);
  const generations = useSelector(selectGenerations);
  const header = generations.length > 0 && query === '' && <PendingGenerations generations={generations} />;
  const CardComponent = CARD_COMPONENTS[recordType];

  const renderCard = (record, width) => (
    <CardComponent
      record={record}
      width={width}
      selectedIds={selection.selectedIds}
      onPress={() => (selection.selectedIds ? selection.toggleRecord(record) : openRecord(record))}
      onLongPress={() => selection.toggleRecord(record)}
      onOpenMenu={() => openRecordMenu(record, getMenuActions(record))}
    />
  );

  return (
    <ScreenFrame>
      <LibraryHeader library={library} />
      {records.length > 0 ? (
        // The key returns the list to its top.
        <CardGrid key={`${tab}/${sortOrder}`} items={records} renderCard={renderCard} header={header} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.empty}
        >
          {header}
          <LibraryEmptyState library={library} onCreate={createRecord} />
        </ScrollView>
      )}
      <LibraryFooter library={library} onCreate={createRecord} onDelete={confirmDeletion} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: theme.gutter, paddingVertical: 6, gap: 12 },
});
