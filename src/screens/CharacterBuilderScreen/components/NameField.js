import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '../../../components/TextField';
import { MAX_CHARACTER_NAME_LENGTH } from '../../../constants/limits';
import { theme } from '../../../constants/theme';

/** The form's `name`. */
export function NameField({ control }) {
  const { t } = useTranslation('characters');
  return (
    <TextField
      control={control}
      name="name"
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      maxLength={MAX_CHARACTER_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { fontFamily: theme.fonts.heading, fontSize: 22, minHeight: 56 } });
