import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { StoredImage } from '../../../components/StoredImage';
import { theme } from '../../../constants/theme';

/** The photo at `path`, which has not become a page yet. */
export function DraftCard({ path, onResume, onDiscard }) {
  const { t } = useTranslation('photo');

  return (
    <Card style={styles.card}>
      <StoredImage path={path} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{t('source.draft.title')}</AppText>
        <Chip label={t('source.draft.resume')} icon="arrow-forward" onPress={onResume} />
      </View>
      <IconButton icon="trash-outline" variant="plain" label={t('source.draft.discard')} onPress={onDiscard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: 64, height: 64, borderRadius: theme.radii.tile },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
