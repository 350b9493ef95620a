import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { theme } from '../../../constants/theme';
import { COVER_INDEX } from '../useBookOrder';
import { BookPageTile, TILE_STRIDE } from './BookPageTile';

const COVER_ITEM = { key: 'cover', index: COVER_INDEX };
const LIST_PADDING = theme.gutter - 2;
/** How many tiles stay visible before the selected one. */
const LEADING_TILE_COUNT = 2;

const getItemLayout = (_, index) => ({ index, length: TILE_STRIDE, offset: LIST_PADDING + TILE_STRIDE * index });

function MoveButtons({ book: { sources, selectedIndex, moveSelectedSource } }) {
  const { t } = useTranslation('export');
  return (
    <View style={styles.moveButtons}>
      <IconButton
        variant="plain"
        icon="arrow-back"
        label={t('book.moveEarlier')}
        isDisabled={selectedIndex === 0}
        onPress={() => moveSelectedSource(-1)}
      />
      <AppText aria-hidden variant="label">
        {t('book.move')}
      </AppText>
      <IconButton
        variant="plain"
        icon="arrow-forward"
        label={t('book.moveLater')}
        isDisabled={selectedIndex === sources.length - 1}
        onPress={() => moveSelectedSource(1)}
      />
    </View>
  );
}

/** A book's pages in order. A tap previews one, and the buttons move it. */
export function BookPages({ book, hasCover }) {
  const { t } = useTranslation('export');
  const { sources, selectedIndex, selectIndex } = book;
  const listRef = useRef(null);
  const pageItems = sources.map((source, index) => ({ key: source.key, source, index }));
  const items = hasCover ? [COVER_ITEM, ...pageItems] : pageItems;
  const selectedItemIndex = items.findIndex((item) => item.index === selectedIndex);
  const isCoverSelected = selectedIndex === COVER_INDEX;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: Math.max(0, selectedItemIndex - LEADING_TILE_COUNT) * TILE_STRIDE });
  }, [selectedItemIndex]);

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" aria-live="polite" style={styles.position}>
          {isCoverSelected
            ? t('book.cover')
            : t('book.position', { pageNumber: selectedIndex + 1, pageCount: sources.length })}
        </AppText>
        {!isCoverSelected && sources.length > 1 && <MoveButtons book={book} />}
      </View>
      <FlatList
        ref={listRef}
        horizontal
        data={items}
        getItemLayout={getItemLayout}
        windowSize={5}
        renderItem={({ item: { source, index } }) => (
          <BookPageTile
            source={source}
            index={index}
            isSelected={index === selectedIndex}
            onPress={() => selectIndex(index)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: theme.minTouchSize, flexDirection: 'row', alignItems: 'center', gap: 8 },
  position: { flex: 1 },
  moveButtons: {
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.control,
    flexDirection: 'row',
    alignItems: 'center',
  },
  list: { flexGrow: 0, marginHorizontal: -theme.gutter },
  listContent: { paddingHorizontal: LIST_PADDING, paddingTop: 12, paddingBottom: 8 },
});
