import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../../../components/PressableScale';
import { SelectionRing } from '../../../components/SelectionRing';
import { theme } from '../../../constants/theme';
import { CARD_LAYOUTS } from '../../../engine/export/card/cardDrawing';
import { usePreview } from '../useExportRenderer';

const THUMBNAIL_LONG_EDGE_PX = 240;

function LayoutOption({ renderer, job: { sources, isColored }, cardLayout, isSelected, onPress }) {
  const { t } = useTranslation('export');
  const name = t(`card.layouts.${cardLayout}`);
  const job = { output: 'card', sources, isColored, cardLayout, message: t(`card.defaultMessages.${cardLayout}`) };
  const { data: preview } = usePreview(renderer, job, { longEdge: THUMBNAIL_LONG_EDGE_PX });
  return (
    <PressableScale role="radio" label={name} aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      {preview && (
        <Image source={{ uri: preview.uri }} alt="" contentFit="contain" cachePolicy="none" style={styles.image} />
      )}
      {isSelected && <SelectionRing />}
    </PressableScale>
  );
}

/** A column with one thumbnail for each card layout, drawn with the user's picture. */
export function CardLayoutPicker({ form, renderer, job }) {
  const { t } = useTranslation('export');

  function selectLayout(cardLayout) {
    const hasDefaultMessage = job.message === t(`card.defaultMessages.${job.cardLayout}`);
    if (hasDefaultMessage) form.setValue('message', t(`card.defaultMessages.${cardLayout}`));
    form.setValue('cardLayout', cardLayout);
  }

  return (
    <View role="radiogroup" style={styles.column}>
      {Object.keys(CARD_LAYOUTS).map((cardLayout) => (
        <LayoutOption
          key={cardLayout}
          renderer={renderer}
          job={job}
          cardLayout={cardLayout}
          isSelected={cardLayout === job.cardLayout}
          onPress={() => selectLayout(cardLayout)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 10 },
  tile: { flex: 1, borderRadius: theme.radii.card, backgroundColor: theme.colors.card },
  image: { flex: 1, marginHorizontal: '11%', marginVertical: 6 },
});
