import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CharacterStack } from '../../../components/CharacterStack';
import { DictationField } from '../../../components/DictationField';
import { ListRow } from '../../../components/ListRow';
import { ProBadge } from '../../../components/ProBadge';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_DESCRIPTION_LENGTH } from '../../../constants/characters';
import { theme } from '../../../constants/theme';
import { useIsPro } from '../../../hooks/useIsPro';
import { useProfileForm } from '../useProfileForm';
import { NameField } from './NameField';
import { TraitPicker } from './TraitPicker';

/** Edits an existing character, and draws it again. */
export function ProfileForm({ character }) {
  const { t } = useTranslation('characters');
  const isPro = useIsPro();
  const { control, redrawSheet, redrawFromPhoto, saveAndClose } = useProfileForm(character);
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
      <Card>
        <ListRow
          icon="sparkles"
          tint="violet"
          title={t('editor.redraw')}
          description={t('editor.redrawHint')}
          onPress={redrawSheet}
        />
        <ListRow
          icon="camera"
          tint="blue"
          title={t('editor.redrawFromPhoto')}
          description={t('editor.redrawFromPhotoHint')}
          accessory={!isPro && <ProBadge />}
          onPress={redrawFromPhoto}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ traits: { gap: 6 } });
