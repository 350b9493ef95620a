import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { theme } from '../constants/theme';
import { countCharacters } from '../constants/validation';
import { AppText } from './AppText';
import { IsInSheetContext } from './Sheet';

/**
 * A react-hook-form text input with its label and error, whose message is a translation key. `maxLength` shows a counter
 * and does not truncate, so pasted text is never lost. `accessory` is placed at the end of the counter's row.
 */
export function TextField({ control, name, label, isLabelHidden, maxLength, accessory, inputStyle, ...inputProps }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const characterCount = countCharacters(value);
  const isCounterShown = maxLength !== undefined && (inputProps.multiline || characterCount > 0);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[styles.box, !inputProps.multiline && styles.row, isFocused && styles.focused, error && styles.invalid]}
      >
        <Input
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={theme.colors.textSecondary}
          maxFontSizeMultiplier={theme.maxFontScale}
          style={[styles.input, inputProps.multiline ? styles.multilineInput : styles.singleLineInput, inputStyle]}
          {...inputProps}
        />
        <View style={styles.footer}>
          {isCounterShown && (
            <AppText variant="caption" color={characterCount > maxLength ? 'accent' : 'textSecondary'}>
              {t('characterCount', { characterCount, maxLength })}
            </AppText>
          )}
          {accessory}
        </View>
      </View>
      {error && (
        <AppText role="alert" variant="captionBold" color="accent">
          {t(error.message, { maxLength })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 2,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 0 },
  focused: { borderColor: theme.colors.text },
  invalid: { borderColor: theme.colors.accent },
  input: {
    fontFamily: theme.fonts.body,
    fontSize: 17,
    color: theme.colors.text,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 50 },
  multilineInput: { minHeight: 72, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: 8 },
});
