import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SAMPLE_ART } from '../constants/illustrations';
import { theme } from '../constants/theme';
import { OptionLabel } from './OptionLabel';
import { PressableScale } from './PressableScale';
import { SectionHeader } from './SectionHeader';
import { SelectionRing } from './SelectionRing';

const STYLE_SAMPLES = {
  simple: SAMPLE_ART.whale,
  detailed: SAMPLE_ART.dragon,
  cute: SAMPLE_ART.fox,
  mandala: SAMPLE_ART.mandala,
};

/** The "Style" section: one sample picture for each generation style. */
export function StylePicker({ value, onChange }) {
  const { t } = useTranslation('prompt');
  return (
    <View style={styles.section}>
      <SectionHeader title={t('style.title')} />
      <View role="radiogroup" style={styles.options}>
        {Object.entries(STYLE_SAMPLES).map(([style, sample]) => {
          const isSelected = style === value;
          return (
            <PressableScale
              key={style}
              role="radio"
              label={t(`style.${style}`)}
              aria-checked={isSelected}
              onPress={() => onChange(style)}
              style={styles.option}
            >
              <View style={styles.tile}>
                <Image source={isSelected ? sample.colored : sample.lineArt} alt="" style={styles.image} />
                {isSelected && <SelectionRing />}
              </View>
              <OptionLabel isSelected={isSelected} adjustsFontSizeToFit>
                {t(`style.${style}`)}
              </OptionLabel>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  options: { flexDirection: 'row', gap: 12 },
  option: { flex: 1, gap: 7 },
  tile: { aspectRatio: 1, borderRadius: theme.radii.card, backgroundColor: theme.colors.card, ...theme.shadows.card },
  image: { flex: 1, borderRadius: theme.radii.card },
});
