import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { theme } from '../../../constants/theme';
import { selectPalette, selectRecentColors, selectTool } from '../../../store/studioSlice';
import { getPaletteName } from '../colorNames';
import { useStudioLayout } from '../useStudioLayout';
import { HueDisc } from './ColorWheel';
import { DOCK_PADDING } from './DockPanel';
import { RecentSwatch, Swatch, SWATCH_SIZE } from './Swatch';

/** The palette's name, which opens the list of palettes, and the most recent colors. */
export function PaletteHeader({ onOpenPalettes }) {
  const { t } = useTranslation('studio');
  const { isNarrow, hasWideDock } = useStudioLayout();
  const name = getPaletteName(t, useSelector(selectPalette));
  const visibleCount = isNarrow ? 3 : 4;
  const recentColors = useSelector(selectRecentColors).slice(0, hasWideDock ? 2 * visibleCount : visibleCount);
  return (
    <View style={styles.header}>
      <PressableScale
        label={t('colors.changePalette', { name })}
        hitSlop={4}
        onPress={onOpenPalettes}
        style={styles.nameButton}
      >
        <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </PressableScale>
      {recentColors.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('colors.recent')}
        </AppText>
      )}
      {recentColors.map((color) => (
        <RecentSwatch key={color} color={color} />
      ))}
    </View>
  );
}

/** The wheel's button and the palette's swatches. The button's center shows a color that the palette lacks. */
export function PaletteRow({ onOpenWheel }) {
  const { t } = useTranslation('studio');
  const { hasSideDock } = useStudioLayout();
  const palette = useSelector(selectPalette);
  const { color: toolColor } = useSelector(selectTool);

  const swatches = (
    <>
      <PressableScale label={t('colors.openWheel')} onPress={onOpenWheel} style={styles.wheelButton}>
        <HueDisc size={SWATCH_SIZE - 10} />
        <View style={[styles.wheelCenter, !palette.colors.includes(toolColor) && { backgroundColor: toolColor }]} />
      </PressableScale>
      {palette.colors.map((color) => (
        <Swatch key={color} color={color} />
      ))}
    </>
  );

  if (hasSideDock) return <View style={styles.grid}>{swatches}</View>;
  return (
    <ScrollView
      key={palette.id}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {swatches}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  nameButton: {
    minHeight: 36,
    flexShrink: 1,
    marginRight: 'auto',
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  name: { flexShrink: 1 },
  wheelButton: { width: SWATCH_SIZE, height: SWATCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  wheelCenter: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.card,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 4 },
  row: { flexGrow: 0, marginHorizontal: -DOCK_PADDING },
  rowContent: { paddingHorizontal: DOCK_PADDING - 5 },
});
