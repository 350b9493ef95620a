import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUsage } from '../../../api/useUsage';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PictureFrame } from '../../../components/PictureFrame';
import { PressableScale } from '../../../components/PressableScale';
import { UsageLabel } from '../../../components/UsageLabel';
import { SAMPLE_ART } from '../../../constants/illustrations';
import { FREE_DAILY_LIMIT } from '../../../constants/limits';
import { theme } from '../../../constants/theme';
import { useIsPro } from '../../../hooks/useIsPro';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';

function RemainingCount() {
  const { remainingCount } = useUsage();
  const iconCount = useIsPro() ? 1 : FREE_DAILY_LIMIT;
  return (
    <View style={styles.usage}>
      {Array.from({ length: iconCount }, (_, index) => (
        <Icon key={index} name="sparkles" size={14} color="accent" style={index >= remainingCount && styles.usedIcon} />
      ))}
      <UsageLabel variant="captionBold" color="text" align="left" style={styles.usageLabel} />
    </View>
  );
}

function SamplePictures() {
  const { width } = useWindowDimensions();
  const isWide = useIsWideWindow();
  if (!isWide) {
    return (
      <PictureFrame
        source={SAMPLE_ART.dragon.colored}
        size={width < 360 ? 84 : 106}
        rotationDegrees={7}
        style={styles.picture}
      />
    );
  }
  return (
    <>
      <PictureFrame source={SAMPLE_ART.whale.lineArt} size={124} rotationDegrees={-8} style={styles.picture} />
      <PictureFrame source={SAMPLE_ART.fox.colored} size={136} rotationDegrees={-1} style={styles.picture} />
      <PictureFrame source={SAMPLE_ART.dragon.colored} size={136} rotationDegrees={7} style={styles.picture} />
    </>
  );
}

/** The card at the top of Home: the count left today and a field that opens the Prompt screen. */
export function PromptCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <LinearGradient colors={[theme.tints.coral, theme.tints.yellow]} start={[0.2, 0]} end={[1, 1]} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.text}>
          <AppText variant="subtitle">{t('question')}</AppText>
          <RemainingCount />
        </View>
        <SamplePictures />
      </View>
      <PressableScale label={t('promptLabel')} onPress={() => navigation.navigate('Prompt')} style={styles.field}>
        <AppText color="textSecondary" numberOfLines={1} style={styles.placeholder}>
          {t('promptPlaceholder')}
        </AppText>
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color="textInverse" />
        </View>
      </PressableScale>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: theme.radii.sheet, gap: 12 },
  top: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingRight: 8, gap: 6 },
  picture: { marginTop: -10, marginBottom: -16, marginRight: -8 },
  usage: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  usedIcon: { opacity: 0.22 },
  usageLabel: { flexShrink: 1, marginLeft: 2 },
  field: {
    padding: 4,
    paddingLeft: 18,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  placeholder: { flex: 1 },
  arrow: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
  },
});
