import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { LinkRow, SettingsSection } from './SettingsSection';

/** Links to the Terms and the Privacy page, and the app's version. */
export function AboutSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const navigation = useNavigation();
  const openDocument = (documentName) => navigation.navigate('Legal', { document: documentName });
  const version = <AppText color="textSecondary">{Constants.expoConfig?.version}</AppText>;
  return (
    <SettingsSection title={t('title')}>
      <LinkRow icon="document-text-outline" title={t('terms')} onPress={() => openDocument('terms')} />
      <LinkRow icon="shield-checkmark-outline" title={t('privacy')} onPress={() => openDocument('privacy')} />
      <ListRow icon="information-circle-outline" title={t('version')} accessory={version} />
    </SettingsSection>
  );
}
