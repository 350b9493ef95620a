import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PHOTO_TIP_EXAMPLES } from '../../../constants/illustrations';
import { theme } from '../../../constants/theme';

/** One good and three poor example photos. */
export function PhotoTips() {
  const { t } = useTranslation('photo');

  return (
    <Card style={styles.card}>
      <AppText variant="bodyBold">{t('tips.title')}</AppText>
      <View style={styles.examples}>
        {Object.entries(PHOTO_TIP_EXAMPLES).map(([name, source]) => {
          const isGood = name === 'good';
          return (
            <View key={name} style={styles.example}>
              <Image source={source} alt="" style={styles.image} />
              <View style={[styles.badge, isGood && styles.goodBadge]}>
                <Icon name={isGood ? 'checkmark' : 'close'} size={14} color="textInverse" />
              </View>
              <AppText variant="captionBold" color={isGood ? 'success' : 'textSecondary'} align="center">
                {t(`tips.${name}`)}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('tips.advice')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
  examples: { flexDirection: 'row', gap: 10 },
  example: { flex: 1, gap: 6 },
  image: { width: '100%', aspectRatio: 1, borderRadius: theme.radii.tile },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  goodBadge: { backgroundColor: theme.colors.success },
});
