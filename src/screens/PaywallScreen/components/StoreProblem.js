import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/EmptyState';

const STATUS_ILLUSTRATIONS = { offline: 'offline', unavailable: 'storeUnavailable' };

/** Explains why no plans are shown. `status` is `offline` or `unavailable`. */
export function StoreProblem({ status }) {
  const { t } = useTranslation('paywall');

  return (
    <Card style={styles.card}>
      <Illustration name={STATUS_ILLUSTRATIONS[status]} heightRatio={0.14} />
      <View style={styles.text}>
        <AppText variant="heading">{t(`${status}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`${status}.message`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 16, flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 4 },
});
