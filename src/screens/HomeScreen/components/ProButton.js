import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { theme } from '../../../constants/theme';
import { useIsPro } from '../../../hooks/useIsPro';

/** Opens the Paywall, which shows a subscriber their status. */
export function ProButton() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Chip
      label={t('common:pro')}
      accessibilityLabel={t('getPro')}
      icon={useIsPro() ? 'checkmark-circle' : 'star'}
      onPress={() => navigation.navigate('Paywall', { feature: 'general' })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: theme.colors.pro } });
