import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

/** The dock's content after Done. */
export function ResultDock({ title, onExport, onResume }) {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const openLibrary = () => navigation.popTo('Tabs', { screen: 'Library', params: { tab: 'finished' } });
  return (
    <View style={styles.content}>
      <View aria-live="polite" style={styles.text}>
        <AppText variant="subtitle" align="center">
          {t('finished.title')}
        </AppText>
        <AppText color="textSecondary" align="center" numberOfLines={3}>
          {t('finished.message', { title })}
        </AppText>
      </View>
      <View style={styles.row}>
        <Button label={t('finished.resume')} variant="secondary" onPress={onResume} style={styles.rowButton} />
        <Button label={t('finished.openLibrary')} variant="secondary" onPress={openLibrary} style={styles.rowButton} />
      </View>
      <Button label={t('export')} icon="share-outline" onPress={onExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 6, gap: 8 },
  text: { marginBottom: 6, gap: 2 },
  row: { flexDirection: 'row', gap: 8 },
  rowButton: { flex: 1, paddingHorizontal: 8 },
});
