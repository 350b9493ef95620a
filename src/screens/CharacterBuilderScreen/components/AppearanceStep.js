import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DictationField } from '../../../components/DictationField';
import { OptionGrid, OptionTile } from '../../../components/OptionTile';
import { ACCESSORIES } from '../../../constants/avatars';
import { MAX_DETAILS_LENGTH } from '../../../constants/characters';
import { AvatarCloseUp } from './Avatar';

/** The accessories and the description, which comes first for the user's own idea, where it is required. */
export function AppearanceStep({ control, species }) {
  const { t } = useTranslation('characters');
  const { value: accessories, onChange } = useController({ control, name: 'accessories' }).field;

  function toggleAccessory(key) {
    const otherSlots = accessories.filter((otherKey) => ACCESSORIES[otherKey].slot !== ACCESSORIES[key].slot);
    onChange(accessories.includes(key) ? otherSlots : [...otherSlots, key]);
  }

  const descriptionField = (
    <DictationField
      control={control}
      name="details"
      label={t('description.label')}
      placeholder={t('description.placeholder', { context: species })}
      maxLength={MAX_DETAILS_LENGTH}
      inputStyle={styles.input}
    />
  );
  return (
    <>
      {species === 'custom' && descriptionField}
      <OptionGrid>
        {Object.keys(ACCESSORIES).map((key) => (
          <OptionTile
            key={key}
            role="checkbox"
            name={t(`accessories.${key}`)}
            isSelected={accessories.includes(key)}
            onPress={() => toggleAccessory(key)}
          >
            <AvatarCloseUp species={species} accessories={[key]} />
          </OptionTile>
        ))}
      </OptionGrid>
      {species !== 'custom' && descriptionField}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 28 } });
