import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SUGGESTED_TRAITS } from '../constants/characters';
import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon } from './Icon';

const CUSTOM_TRAIT_APPEARANCE = { icon: 'star', tint: 'green' };

/** A trait with its icon and tint. With `onPress` it is a checkbox. */
export function TraitChip({ trait, isSelected, onPress }) {
  const { t } = useTranslation('characters');
  const traitKey = Object.keys(SUGGESTED_TRAITS).find((key) => t(`traits.suggestions.${key}`) === trait);
  const { icon, tint } = SUGGESTED_TRAITS[traitKey] ?? CUSTOM_TRAIT_APPEARANCE;
  const tintStyle = { backgroundColor: theme.tints[tint] };

  if (onPress) {
    const style = [styles.option, !isSelected && tintStyle];
    return <Chip role="checkbox" label={trait} icon={icon} isSelected={isSelected} onPress={onPress} style={style} />;
  }
  return (
    <View style={[styles.tag, tintStyle]}>
      <Icon name={icon} size={15} />
      <AppText variant="label">{trait}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: '30%', minHeight: 52, paddingHorizontal: 6 },
  tag: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: theme.radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
