import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { ColoredSwitch } from '../../../components/ColoredSwitch';
import { NameField } from './NameField';

/** The name, with suggestions for a child who cannot type yet. The photo flow has its own color switch. */
export function NameStep({ control, species }) {
  const { t } = useTranslation('characters');
  const { onChange: setName } = useController({ control, name: 'name' }).field;
  const { value: isColored, onChange: setIsColored } = useController({ control, name: 'isColored' }).field;
  return (
    <View style={styles.step}>
      <NameField control={control} />
      <ChipRow>
        {t('name.suggestions', { returnObjects: true }).map((name) => (
          <Chip key={name} label={name} onPress={() => setName(name)} />
        ))}
      </ChipRow>
      {species !== 'photo' && <ColoredSwitch value={isColored} onChange={setIsColored} />}
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: 10 } });
