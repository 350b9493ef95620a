import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

const BENEFITS = ['dailyLimit', 'photo', 'template', 'printables', 'highResolution'];
const PRINTABLE_FEATURES = ['sticker', 'card', 'book'];

/** The benefits of Pro, led by the one that unlocks `feature`. */
export function BenefitList({ feature }) {
  const { t } = useTranslation('paywall');
  const isCompact = useIsCompactWindow();
  const variant = isCompact ? 'caption' : 'body';
  const isLeading = (benefit) => benefit === (PRINTABLE_FEATURES.includes(feature) ? 'printables' : feature);
  const benefits = [...BENEFITS.filter(isLeading), ...BENEFITS.filter((benefit) => !isLeading(benefit))];

  return (
    <View style={[styles.list, isCompact && styles.compactList]}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" size={isCompact ? 17 : 20} color="success" />
          <AppText testID="benefit" variant={isLeading(benefit) ? `${variant}Bold` : variant} style={styles.text}>
            {t(`benefits.${benefit}`, { context: feature })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: 6 },
  compactList: { gap: 1 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
