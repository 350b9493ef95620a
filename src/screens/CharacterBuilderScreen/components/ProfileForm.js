import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CharacterStack } from '../../../components/CharacterStack';
import { DictationField } from '../../../components/DictationField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_DESCRIPTION_LENGTH } from '../../../constants/characters';
import { theme } from '../../../constants/theme';
import { useProfileForm } from '../useProfileForm';
import { NameField } from './NameField';
import { TraitPicker } from './TraitPicker';

/** Edits an existing character. */
export function ProfileForm({ character }) {
  const { t } = useTranslation('characters');
  const { control, saveAndClose } = useProfileForm(character);
  const portrait = <CharacterStack characters={[character]} size={theme.minTouchSize} />;
  return (
    <Screen
      header={<ScreenHeader title={t('editor.title')} accessory={portrait} />}
      footer={<Button label={t('common:save')} onPress={saveAndClose} />}
    >
      <NameField control={control} />
      <DictationField
        control={control}
        name="description"
        label={t('description.label')}
        placeholder={t('description.placeholder_custom')}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <View style={styles.traits}>
        <AppText variant="label">{t('traits.title')}</AppText>
        <TraitPicker control={control} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ traits: { gap: 6 } });
