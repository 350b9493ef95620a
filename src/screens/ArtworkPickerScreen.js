import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ArtworkCard } from '../components/ArtworkCard';
import { Button } from '../components/Button';
import { CardGrid } from '../components/CardGrid';
import { EmptyState } from '../components/EmptyState';
import { MissingRecord } from '../components/MissingRecord';
import { ScreenFooter, ScreenFrame } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SearchField } from '../components/SearchField';
import { MAX_BOOK_PAGE_COUNT } from '../constants/limits';
import { filterByQuery } from '../constants/search';
import { theme } from '../constants/theme';
import { toggleItem } from '../constants/toggleItem';
import { useToast } from '../hooks/useToast';
import { selectArtworks } from '../store/artworksSlice';
import { selectStory } from '../store/storiesSlice';
import { addStoryPages, getRemainingPageCount } from '../store/storyThunks';

/** Adds artworks from the Library to the story of `storyId`, in the order chosen. */
export function ArtworkPickerScreen({ navigation, route }) {
  const { t } = useTranslation('stories');
  const dispatch = useDispatch();
  const showToast = useToast();
  const story = useSelector((state) => selectStory(state, route.params.storyId));
  const artworks = useSelector(selectArtworks);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  if (!story) return <MissingRecord namespace="stories" />;

  const usedIds = new Set(story.pages.map((page) => page.artworkId));
  const unusedArtworks = artworks.filter(({ id }) => !usedIds.has(id));
  const matchingArtworks = filterByQuery(unusedArtworks, query, (artwork) => artwork.title);
  const count = selectedIds.length;

  function toggleArtwork({ id }) {
    const nextIds = toggleItem(selectedIds, id);
    if (nextIds.length <= getRemainingPageCount(story)) setSelectedIds(nextIds);
    else showToast(t('isFull', { maxPageCount: MAX_BOOK_PAGE_COUNT }), { isError: true });
  }

  function addPages() {
    dispatch(addStoryPages(story.id, selectedIds));
    setSelectedIds([]);
    navigation.goBack();
  }

  const renderCard = (artwork, width) => (
    <ArtworkCard record={artwork} width={width} selectedIds={selectedIds} onPress={() => toggleArtwork(artwork)} />
  );
  const hasArtworks = unusedArtworks.length > 0;
  const emptyKey = hasArtworks ? 'picker.noMatch' : 'picker.empty';

  return (
    <ScreenFrame>
      <ScreenHeader isModal title={t('picker.title')} />
      {hasArtworks && (
        <View style={styles.search}>
          <SearchField label={t('library:search')} value={query} onChange={setQuery} />
        </View>
      )}
      {matchingArtworks.length > 0 ? (
        <CardGrid items={matchingArtworks} renderCard={renderCard} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.empty}>
          <EmptyState
            illustration={hasArtworks ? 'emptySearch' : 'emptyDrafts'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        </ScrollView>
      )}
      <ScreenFooter>
        {hasArtworks ? (
          <Button label={t('picker.add', { count })} isDisabled={count === 0} onPress={addPages} />
        ) : (
          <Button
            label={t('picker.drawScene')}
            icon="sparkles"
            onPress={() => navigation.replace('Scene', route.params)}
          />
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: theme.gutter, paddingBottom: 6 },
  empty: { flexGrow: 1, padding: theme.gutter },
});
