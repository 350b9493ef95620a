import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../../../components/PressableScale';
import { SelectionMark } from '../../../components/SelectionMark';
import { SelectionRing } from '../../../components/SelectionRing';
import { Skeleton } from '../../../components/Skeleton';
import { StoredImage } from '../../../components/StoredImage';
import { theme } from '../../../constants/theme';

const CELL_PADDING = 7;

/** The variants as selectable cards in `columnCount` columns. A long press calls `onInspect`. */
export function VariantGrid({ variants, aspectRatio, columnCount, selectedIndex, onSelect, onInspect }) {
  const { t } = useTranslation('generation');
  return (
    <View role="radiogroup" style={styles.grid}>
      {variants.map((variant, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {variant ? (
            <PressableScale
              role="radio"
              label={t('variants.variant', { number: index + 1 })}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              onLongPress={() => onInspect(index)}
              style={[styles.card, { aspectRatio }]}
            >
              <StoredImage path={variant.previewPath} contentFit="contain" style={styles.image} />
              {index === selectedIndex && <SelectionRing />}
              {index === selectedIndex && <SelectionMark isSelected style={styles.mark} />}
            </PressableScale>
          ) : (
            <Skeleton style={{ aspectRatio }} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { padding: CELL_PADDING },
  card: { borderRadius: theme.radii.card, backgroundColor: theme.colors.card, ...theme.shadows.card },
  image: { flex: 1, borderRadius: theme.radii.card },
  mark: { position: 'absolute', top: 6, right: 6 },
});
