import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { OptionGrid, OptionTile } from '../../../components/OptionTile';
import { SPECIES_IMAGES } from '../../../constants/avatars';
import { useIsPro } from '../../../hooks/useIsPro';
import { useProGate } from '../../../hooks/useProGate';
import { AvatarCloseUp } from './Avatar';

/** The choice of a species, the user's own idea or, with Pro, a photo. */
export function SpeciesStep({ control }) {
  const { t } = useTranslation('characters');
  const isPro = useIsPro();
  const requirePro = useProGate();
  const { value, onChange } = useController({ control, name: 'species' }).field;

  async function selectPhoto() {
    if (await requirePro('photo')) onChange('photo');
  }

  return (
    <View role="radiogroup" style={styles.options}>
      <OptionGrid>
        {Object.keys(SPECIES_IMAGES).map((species) => (
          <OptionTile
            key={species}
            role="radio"
            name={t(`species.${species}`)}
            isSelected={species === value}
            onPress={() => onChange(species)}
          >
            <AvatarCloseUp species={species} />
          </OptionTile>
        ))}
      </OptionGrid>
      <View style={styles.chips}>
        <Chip
          label={t('species.custom')}
          icon="bulb"
          isSelected={value === 'custom'}
          onPress={() => onChange('custom')}
          style={styles.chip}
        />
        <Chip
          label={t('species.photo')}
          accessibilityLabel={isPro ? undefined : t('common:proFeature', { name: t('species.photo') })}
          icon={isPro ? 'camera' : 'lock-closed'}
          isSelected={value === 'photo'}
          onPress={selectPhoto}
          style={styles.chip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 16 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1, minHeight: 48, paddingHorizontal: 8 },
});
