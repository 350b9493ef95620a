import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { theme } from '../../../constants/theme';
import { CODE_LENGTH } from '../useSignInState';

const DIGIT_TINTS = Object.values(theme.tints);

/** Six digit boxes under one invisible input, so that the system's paste and autofill work. */
export function CodeField({ code, isInvalid, isDisabled, onChange }) {
  const { t } = useTranslation('account');
  return (
    <View style={isDisabled && styles.disabled}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < code.length && [styles.filled, { backgroundColor: DIGIT_TINTS[index % DIGIT_TINTS.length] }],
              index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="subtitle">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={onChange}
        readOnly={isDisabled}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 58,
    borderWidth: 2,
    borderColor: theme.colors.borderStrong,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { borderColor: theme.colors.text },
  active: { borderColor: theme.colors.text, borderWidth: 3 },
  invalid: { borderColor: theme.colors.accent },
  disabled: { opacity: 0.4 },
  // iOS sends no touches to a view with an opacity below 0.01, and then shows no paste menu.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.015, color: theme.colors.card },
});
