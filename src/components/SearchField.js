import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { theme } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A search input with a clear button. `label` is also its placeholder. */
export function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={theme.maxFontScale}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" variant="plain" label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: 16,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.minTouchSize,
    padding: 0,
    fontFamily: theme.fonts.body,
    fontSize: 16,
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
