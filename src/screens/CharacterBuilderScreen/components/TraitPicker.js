import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { TextInputDialog } from '../../../components/dialogs/TextInputDialog';
import { TraitChip } from '../../../components/TraitChip';
import { MAX_TRAIT_LENGTH, SUGGESTED_TRAITS } from '../../../constants/characters';
import { MAX_TRAIT_COUNT } from '../../../constants/limits';
import { toggleItem } from '../../../constants/toggleItem';
import { createTitle } from '../../../constants/validation';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';

/** The form's `traits`: suggested ones and the user's own, up to `MAX_TRAIT_COUNT`. */
export function TraitPicker({ control }) {
  const { t } = useTranslation('characters');
  const openDialog = useDialog();
  const showToast = useToast();
  const { value: traits, onChange } = useController({ control, name: 'traits' }).field;
  const suggestions = Object.keys(SUGGESTED_TRAITS).map((key) => t(`traits.suggestions.${key}`));
  const options = [...new Set([...suggestions, ...traits])];
  const counts = { traitCount: traits.length, maxTraitCount: MAX_TRAIT_COUNT };

  function checkTraitLimit() {
    if (traits.length >= MAX_TRAIT_COUNT) showToast(t('traits.limit', counts), { isError: true });
    return traits.length < MAX_TRAIT_COUNT;
  }

  function toggleTrait(trait) {
    if (traits.includes(trait) || checkTraitLimit()) onChange(toggleItem(traits, trait));
  }

  async function addCustomTrait() {
    if (!checkTraitLimit()) return;
    const text = await openDialog(TextInputDialog, {
      title: t('traits.addTitle'),
      label: t('traits.label'),
      placeholder: t('traits.placeholder'),
      maxLength: MAX_TRAIT_LENGTH,
    });
    if (!text) return;
    const trait = options.find((option) => option.toLowerCase() === text.toLowerCase()) ?? createTitle(text);
    if (!traits.includes(trait)) onChange([...traits, trait]);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.options}>
        {options.map((trait) => (
          <TraitChip key={trait} trait={trait} isSelected={traits.includes(trait)} onPress={() => toggleTrait(trait)} />
        ))}
        <Chip
          label={t('traits.add')}
          accessibilityLabel={t('traits.addTitle')}
          icon="add"
          onPress={addCustomTrait}
          style={styles.addChip}
        />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('traits.count', counts)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 10 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  addChip: { flexGrow: 1, minWidth: '30%', minHeight: 52, paddingHorizontal: 6 },
});
