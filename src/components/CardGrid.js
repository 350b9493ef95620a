import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { GRID_GAP, useGridLayout } from '../hooks/useGridLayout';

const getId = (item) => item.id;

/** A full-width, recycling grid of `items` that have an `id`. `renderCard(item, cardWidth)` renders one. */
export function CardGrid({ items, renderCard, header, footer, ...listProps }) {
  const { columnCount, cardWidth } = useGridLayout();
  return (
    <FlashList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={getId}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.cell}>{footer}</View> : null}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.gutter - GRID_GAP / 2, paddingBottom: theme.gutter },
  cell: { padding: GRID_GAP / 2 },
});
