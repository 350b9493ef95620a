import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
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
    <PressableScale role="radio" label={name} aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={styles.tile}>
        {preview && (
          <Image source={{ uri: preview.uri }} alt="" contentFit="contain" cachePolicy="none" style={styles.image} />
        )}
        {isSelected && <SelectionRing />}
      </View>
      <AppText
        variant="captionBold"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </AppText>
    </PressableScale>
  );
}

/** One thumbnail for each card layout, drawn with the user's picture. */
export function CardLayoutPicker({ renderer, job, onChange }) {
  return (
    <View role="radiogroup" style={styles.row}>
      {Object.keys(CARD_LAYOUTS).map((cardLayout) => (
        <LayoutOption
          key={cardLayout}
          renderer={renderer}
          job={job}
          cardLayout={cardLayout}
          isSelected={cardLayout === job.cardLayout}
          onPress={() => onChange(cardLayout)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 4, paddingHorizontal: 4, flexDirection: 'row', justifyContent: 'center', gap: 14 },
  option: { flex: 1, maxWidth: 96, gap: 6 },
  tile: { aspectRatio: 1, borderRadius: theme.radii.card, backgroundColor: theme.colors.card, ...theme.shadows.card },
  image: { flex: 1, margin: 7 },
});
