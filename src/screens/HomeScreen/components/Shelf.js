import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { theme } from '../../../constants/theme';

const MAX_TILE_SIZE = 172;
const SHADOW_PADDING = 10;

/** A titled, horizontally scrolling row. `renderTile(item, size)` renders one square tile. */
export function Shelf({ title, onSeeAll, items, renderTile }) {
  const tileSize = Math.min(MAX_TILE_SIZE, Math.round(useWindowDimensions().width * 0.365));
  return (
    <View>
      <SectionHeader title={title} onSeeAll={onSeeAll} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {items.map((item) => renderTile(item, tileSize))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -theme.gutter, marginBottom: -SHADOW_PADDING },
  tiles: { paddingHorizontal: theme.gutter, paddingVertical: SHADOW_PADDING, gap: 12 },
});
