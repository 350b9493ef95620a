import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectionMark } from '../../../components/SelectionMark';
import { PHOTO_MODE_EXAMPLES } from '../../../constants/illustrations';
import { theme } from '../../../constants/theme';

const ARROW_SIZE = 20;

function ModeOption({ conversionMode, isSelected, onPress }) {
  const { t } = useTranslation('photo');
  const { before, after } = PHOTO_MODE_EXAMPLES[conversionMode];
  const name = t(`modes.${conversionMode}.name`);
  const description = t(`modes.${conversionMode}.description`);

  return (
    <PressableScale
      role="radio"
      label={name}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.example}>
        <Image source={before} alt="" style={styles.image} />
        <View style={styles.arrow}>
          <Icon name="arrow-forward" size={13} />
        </View>
        <Image source={after} alt="" style={[styles.image, styles.page]} />
      </View>
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="bodyBold" style={styles.text}>
            {name}
          </AppText>
          <SelectionMark isSelected={isSelected} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </PressableScale>
  );
}

/** The three conversion modes, each with a before-and-after picture. */
export function ModePicker({ value, onChange }) {
  const { t } = useTranslation('photo');

  return (
    <View role="radiogroup" style={styles.section}>
      <SectionHeader title={t('modes.title')} />
      {Object.keys(PHOTO_MODE_EXAMPLES).map((conversionMode) => (
        <ModeOption
          key={conversionMode}
          conversionMode={conversionMode}
          isSelected={conversionMode === value}
          onPress={() => onChange(conversionMode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  option: {
    padding: 8,
    borderWidth: 2,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selectedOption: { borderColor: theme.colors.text },
  example: { width: '42%', maxWidth: 220, flexDirection: 'row', alignItems: 'center' },
  image: { flex: 1, aspectRatio: 1, borderRadius: theme.radii.tile - 4 },
  page: { borderWidth: 1, borderColor: theme.colors.border },
  arrow: {
    zIndex: 1,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    marginHorizontal: 2 - ARROW_SIZE / 2,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.pro,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
});
